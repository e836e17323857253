import { MAX_REOPEN_REASON_LENGTH, type ReportRegion } from '@tapak/core/api/reports';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, postToast } from '../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../shared/hooks';
import { useReopenReportMutation } from '../services/reportEndpoints';

interface ReopenDialogProps {
  region: ReportRegion;
  month: IsoMonth;
  onClose(): void;
}

export function ReopenDialog({ region, month, onClose }: ReopenDialogProps): ReactElement {
  const { t } = useTranslation('reports');
  const monthName = useFormatters().formatMonth(month);
  const { formatRegionName } = useRegionLabels();
  const [reopenReport] = useReopenReportMutation();

  async function submitReason(reason: string): Promise<void> {
    await reopenReport({ regionId: region.id, month, reason }).unwrap();
    postToast(t('reopen.done', { month: monthName }));
  }

  return (
    <ConfirmDialog
      title={t('reopen.title', { month: monthName })}
      message={t('reopen.message', { region: formatRegionName(region.type, region.name) })}
      confirmLabel={t('reopen.action')}
      comment={{ label: t('reopen.reason'), required: true, maxLength: MAX_REOPEN_REASON_LENGTH }}
      onConfirm={submitReason}
      onClose={onClose}
    />
  );
}
