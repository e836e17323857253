import { EXPORT_MIME_TYPES, type ExportFormat, type FinalReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  DetailRow,
  Divider,
  FilePreview,
  Panel,
} from '../../../shared/components';
import { useFormatters, usePrivateFile } from '../../../shared/hooks';
import { ChangeList } from './ChangeList';
import { RevisionStatusPill } from './ReportStatePill';

export function FinalReportDetails({ report }: { report: FinalReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const { openFile, pendingUrl, previewedFile, closePreview } = usePrivateFile();
  const { revision, files } = report;

  function openOriginal(format: ExportFormat): Promise<void> {
    const { url, fileName } = files[format];
    return openFile({ url, name: fileName, mimeType: EXPORT_MIME_TYPES[format] });
  }

  return (
    <>
      <Panel
        title={revision === 0 ? t('firstEdition') : t('revision', { revision })}
        trailing={<RevisionStatusPill status={report.status} />}
      >
        <View>
          <DetailRow label={t('final.number')} value={report.number} />
          <Divider />
          <DetailRow label={t('final.finalisedAt')} value={formatDateTime(report.finalisedAt)} />
          <Divider />
          <DetailRow label={report.signerTitle} value={report.signerName} />
        </View>
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('final.openXlsx')}
            loading={pendingUrl === files.xlsx.url}
            onPress={() => openOriginal('xlsx')}
          />
          <Button
            label={t('final.openPdf')}
            loading={pendingUrl === files.pdf.url}
            onPress={() => openOriginal('pdf')}
          />
        </ButtonRow>
      </Panel>
      {revision > 0 && <ChangeList title={t('final.changes')} changes={report.changes} />}
      <FilePreview file={previewedFile} onClose={closePreview} />
    </>
  );
}
