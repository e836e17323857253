import type { Schedule } from '@tapak/core/api/schedules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlexRow, StatusPill } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';

export function SchedulePills({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation('setup');
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  const { defaultFrom, effectiveFrom, versions } = schedule;
  const nextVersion = versions.filter((version) => version.effectiveFrom > today).at(-1);
  if (!defaultFrom && !nextVersion) return null;
  return (
    <FlexRow wrap gap="xs">
      {defaultFrom && (
        <StatusPill
          tone="success"
          label={
            defaultFrom > today
              ? t('schedule.defaultFrom', { date: formatDate(defaultFrom, 'short') })
              : t('schedule.default')
          }
        />
      )}
      {nextVersion && (
        <StatusPill
          tone="primary"
          label={t(effectiveFrom > today ? 'schedule.startsOn' : 'schedule.changesOn', {
            date: formatDate(nextVersion.effectiveFrom, 'short'),
          })}
        />
      )}
    </FlexRow>
  );
}
