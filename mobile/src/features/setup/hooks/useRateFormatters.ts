import type { DeductionRates } from '@tapak/core/rules/recap';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';

export const RATE_FIELDS = [
  'latePctPerEvent',
  'earlyPctPerEvent',
  'absentPctPerDay',
  'maxPctPerMonth',
] as const;

interface RateFormatters {
  /** Unlike `formatPercent`, keeps every decimal that a rate can have. */
  formatRate(rate: number): string;
  /** One line for each rate. */
  formatRates(rates: DeductionRates): string;
}

export function useRateFormatters(): RateFormatters {
  const { t } = useTranslation('setup');
  const { formatNumber } = useFormatters();
  const formatRate = (rate: number): string => `${formatNumber(rate)}%`;
  return {
    formatRate,
    formatRates: (rates) =>
      RATE_FIELDS.map(
        (field) => `${t(`rule.shortLabel.${field}`)} ${formatRate(rates[field])}`,
      ).join('\n'),
  };
}
