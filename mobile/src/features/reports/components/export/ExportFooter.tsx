import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_MIME_TYPES } from '@tapak/core/api/reports';
import type { LocalFile } from '../../../../ports';
import {
  AppText,
  Button,
  ButtonRow,
  FailureNotice,
  FilePreview,
  FlexColumn,
  LabelledProgress,
  MenuRow,
} from '../../../../shared/components';
import { usePorts, usePrivateFile } from '../../../../shared/hooks';
import type { ExportState } from '../../hooks/useFileExport';

function ReadyFile({ file }: { file: LocalFile }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { PdfPreview } = usePorts();
  const { previewFile, shareFile, previewedFile, closePreview } = usePrivateFile();
  const canPreview = PdfPreview !== null && file.mimeType === EXPORT_MIME_TYPES.pdf;
  return (
    <FlexColumn gap="xs" role="status">
      <MenuRow icon="check" tone="success" title={t('export.ready')} subtitle={file.name} />
      <ButtonRow>
        {canPreview && (
          <Button
            variant="tonal"
            icon="eye-outline"
            label={t('export.view')}
            onPress={() => previewFile(file)}
          />
        )}
        <Button
          icon="share-variant-outline"
          label={t(canPreview ? 'common:share' : 'export.share')}
          onPress={() => shareFile(file)}
        />
      </ButtonRow>
      <FilePreview file={previewedFile} onClose={closePreview} />
    </FlexColumn>
  );
}

function RenderProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <FlexColumn gap="sm">
      <LabelledProgress label={t('export.making')} fraction={fraction} />
      <AppText variant="small" color="secondary">
        {t('export.makingHint')}
      </AppText>
    </FlexColumn>
  );
}

interface ExportFooterProps {
  state: ExportState;
  label: string;
  disabled: boolean;
  onExport(): void;
}

/** The export button, then its progress, then the finished file. */
export function ExportFooter({
  state,
  label,
  disabled,
  onExport,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  switch (state.status) {
    case 'rendering':
      return <RenderProgress fraction={state.progress} />;
    case 'ready':
      return <ReadyFile file={state.file} />;
    case 'failed':
      return (
        <FlexColumn>
          <FailureNotice title={t('export.failed')} error={state.error} />
          <Button icon="refresh" label={t('common:retry')} onPress={onExport} />
        </FlexColumn>
      );
    default:
      return (
        <Button
          icon="tray-arrow-down"
          label={state.status === 'downloading' ? t('export.downloading') : label}
          loading={state.status !== 'idle'}
          disabled={disabled}
          onPress={onExport}
        />
      );
  }
}
