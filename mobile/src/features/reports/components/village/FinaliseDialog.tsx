import type { VillageReport } from '@tapak/core/api/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, postToast } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useFinaliseReportMutation } from '../../services/reportEndpoints';

interface FinaliseDialogProps {
  report: VillageReport;
  onClose(): void;
}

export function FinaliseDialog({ report, onClose }: FinaliseDialogProps): ReactElement {
  const { t } = useTranslation('reports');
  const { region, month, uncheckedCount, recentUnexcusedDays } = report;
  const monthName = useFormatters().formatMonth(month);
  const [finaliseReport] = useFinaliseReportMutation();
  // A refresh behind the dialog must not replace the figures that the Head has reviewed.
  const [contentDigest] = useState(report.contentDigest);
  const names = new Set(recentUnexcusedDays.map((day) => day.fullName));

  async function submitConfirmation(): Promise<void> {
    await finaliseReport({ villageId: region.id, month, contentDigest }).unwrap();
    postToast(t('finalise.done', { month: monthName }));
  }

  return (
    <ConfirmDialog
      title={t('finalise.title', { month: monthName })}
      message={t('finalise.message')}
      confirmLabel={t('finalise.action')}
      onConfirm={submitConfirmation}
      onClose={onClose}
    >
      {uncheckedCount > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('village.unchecked', { count: uncheckedCount })}
          message={t('village.uncheckedHint')}
        />
      )}
      {names.size > 0 && (
        <Notice
          tone="warning"
          title={t('finalise.recentWarning', { count: recentUnexcusedDays.length })}
          message={[...names].join(' · ')}
        />
      )}
    </ConfirmDialog>
  );
}
