import type { DeductionRates } from '@tapak/core/rules/recap';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';

export const RATE_FIELDS = [
  'latePctPerEvent',
  'earlyPctPerEvent',
  'absentPctPerDay',
  'maxPctPerMonth',
] as const;

/** Returns a function that formats `rates` with one line for each rate. */
export function useRatesFormatter(): (rates: DeductionRates) => string {
  const { t } = useTranslation('setup');
  const { formatRate } = useFormatters();
  return (rates) =>
    RATE_FIELDS.map((field) => `${t(`rule.shortLabel.${field}`)} ${formatRate(rates[field])}`).join(
      '\n',
    );
}
