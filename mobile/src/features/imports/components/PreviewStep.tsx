import type { ImportResult } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FailureNotice,
  MenuRow,
  Notice,
  Panel,
  ScreenFrame,
  Skeleton,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RegionField } from '../../setup/components/RegionField';
import type { ImportUpload } from '../services/importEndpoints';
import { EntryList } from './EntryList';
import { OutcomeTiles } from './OutcomeTiles';
import { ProblemList } from './ProblemList';

interface PreviewStepProps {
  upload: ImportUpload;
  /** Undefined while the file is being read, and after that has failed. */
  result: ImportResult | undefined;
  previewError: unknown;
  commitError: unknown;
  isCommitting: boolean;
  onPreview(upload: ImportUpload): void;
  onCommit(): void;
  onChooseFile(): void;
  onBack(): void;
}

function PreviewAction({
  result,
  commitError,
  isCommitting,
  onCommit,
  onChooseFile,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const count = result?.problemCount === 0 ? result.created + result.updated : 0;
  if (count === 0) {
    const label = t(
      result?.problemCount && !result.needsVillage ? 'chooseCorrectedFile' : 'changeFile',
    );
    return <Button variant="tonal" icon="tray-arrow-up" label={label} onPress={onChooseFile} />;
  }
  return (
    <>
      <FailureNotice error={commitError} />
      <Button
        icon="check"
        label={t('confirm', { count, total: formatNumber(count) })}
        loading={isCommitting}
        onPress={onCommit}
      />
    </>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { upload, result, previewError, onPreview, onBack } = props;
  const { t } = useTranslation('imports');
  const { formatFileSize } = useFormatters();
  const isReading = !result && !previewError;
  const isValid = result?.problemCount === 0;

  return (
    <ScreenFrame
      title={t('previewTitle')}
      subtitle={t(`kind.${upload.kind}.title`)}
      onBack={onBack}
      footer={<PreviewAction {...props} />}
    >
      <Panel>
        <MenuRow
          icon="file-table-outline"
          title={upload.file.name}
          subtitle={isReading ? t('reading') : formatFileSize(upload.file.byteCount)}
          style={styles.file}
        />
        {(result?.needsVillage || upload.villageId !== null) && (
          <RegionField
            type="village"
            label={t('village')}
            value={upload.villageId}
            onChange={(villageId) => onPreview({ ...upload, villageId })}
          />
        )}
        {isValid && <OutcomeTiles result={result} />}
      </Panel>
      <FailureNotice error={previewError} onRetry={() => onPreview(upload)} />
      {isReading && <Skeleton heights={[72, 240]} />}
      {result && !isValid && <ProblemList result={result} />}
      {isValid && result.created + result.updated === 0 && (
        <Notice tone="success" title={t('nothingToImport')} message={t('nothingToImportHint')} />
      )}
      {result && result.notices.length > 0 && <Notice message={result.notices.join('\n')} />}
      {isValid && <EntryList result={result} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ file: { paddingVertical: 0 } });
