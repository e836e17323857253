import type { DateRange } from '@tapak/core/rules/facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { useOfficeToday } from '../../../shared/hooks';

const PERIOD_TONES = {
  upcoming: 'primary',
  current: 'success',
  past: 'neutral',
  withdrawn: 'danger',
} as const;

export type Period = keyof typeof PERIOD_TONES;

export function PeriodPill({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('setup');
  return <StatusPill tone={PERIOD_TONES[period]} label={t(`period.${period}`)} />;
}

/** `range` is null for a setting that was withdrawn before it applied. */
export function DateRangePill({ range }: { range: DateRange | null }): ReactElement {
  const today = useOfficeToday();
  if (!range) return <PeriodPill period="withdrawn" />;
  if (range.startDate > today) return <PeriodPill period="upcoming" />;
  return <PeriodPill period={range.endDate < today ? 'past' : 'current'} />;
}
