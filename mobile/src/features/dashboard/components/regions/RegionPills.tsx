import type { RegionSummary } from '@tapak/core/api/dashboard';
import { LOW_ATTENDANCE_PCT } from '@tapak/core/rules/attention';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../../shared/components';
import { useOfficeToday } from '../../../../shared/hooks';

export function AttentionPill({ region }: { region: RegionSummary }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { attentionReason, attentionVillageCount } = region;
  if (!attentionReason) return null;
  if (region.type !== 'village') {
    return (
      <StatusPill
        tone="warning"
        label={t('attention.villages', { count: attentionVillageCount })}
      />
    );
  }
  return (
    <StatusPill
      tone={attentionReason === 'low_attendance' ? 'warning' : 'danger'}
      label={t(`attention.${attentionReason}`, { limit: LOW_ATTENDANCE_PCT })}
    />
  );
}

/** How far an ended month is finalised. The current month cannot be final, so it gets no pill. */
export function FinalisationPill({
  region,
  month,
}: {
  region: RegionSummary;
  month: IsoMonth;
}): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const currentMonth = getMonth(useOfficeToday());
  const { startedVillageCount, finalVillageCount } = region;
  if (startedVillageCount === 0) return <StatusPill label={t('notStarted')} />;
  if (month >= currentMonth) return null;

  const isFinal = finalVillageCount >= startedVillageCount;
  const villageLabel = isFinal ? t('report.final') : t('report.draft');
  return (
    <StatusPill
      tone={isFinal ? 'success' : 'neutral'}
      icon={isFinal ? 'check-decagram' : 'file-edit-outline'}
      label={
        region.type === 'village'
          ? villageLabel
          : t('report.progress', { finalVillageCount, startedVillageCount })
      }
    />
  );
}
