import type { DateRange } from '@tapak/core/rules/facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';

export function PeriodPill({
  range,
  isWithdrawn,
}: {
  range: DateRange;
  isWithdrawn: boolean;
}): ReactElement {
  const { t } = useTranslation('setup');
  const today = useToday();
  if (isWithdrawn) return <StatusPill tone="danger" label={t('period.withdrawn')} />;
  if (range.startDate > today) return <StatusPill tone="primary" label={t('period.upcoming')} />;
  if (range.endDate < today) return <StatusPill label={t('period.past')} />;
  return <StatusPill tone="success" label={t('period.current')} />;
}
