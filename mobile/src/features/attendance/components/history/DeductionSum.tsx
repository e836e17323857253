import { computeDeductionPct, type DayCounts, type DeductionRates } from '@tapak/core/rules/recap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

const TERMS = [
  { key: 'late', countField: 'lateCount', rateField: 'latePctPerEvent' },
  { key: 'early', countField: 'earlyCount', rateField: 'earlyPctPerEvent' },
  { key: 'absent', countField: 'absentDays', rateField: 'absentPctPerDay' },
] as const;

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

interface DeductionSumProps {
  counts: Pick<DayCounts, (typeof TERMS)[number]['countField']>;
  rates: DeductionRates | null;
}

/** The arithmetic behind a deduction, such as "3 late × 0.5 + 2 absent × 2 = 5.5%". */
export function DeductionSum({ counts, rates }: DeductionSumProps): ReactElement | null {
  const { t } = useTranslation('attendance');
  const { formatNumber, formatPercent } = useFormatters();
  const terms = TERMS.filter(({ countField }) => counts[countField] > 0);
  if (terms.length === 0) return null;
  if (!rates) return <Notice tone="neutral" message={t('figures.noRule')} />;

  const sum = terms
    .map(({ key, countField, rateField }) =>
      t(`figures.term.${key}`, {
        eventCount: counts[countField],
        rate: formatNumber(rates[rateField]),
      }),
    )
    .map(preventWrapping)
    .join(' + ');
  const uncappedPct = computeDeductionPct(counts, { ...rates, maxPctPerMonth: Infinity });
  const equation = `${sum} ${preventWrapping(`= ${formatPercent(uncappedPct)}`)}`;
  const message =
    uncappedPct > computeDeductionPct(counts, rates)
      ? t('figures.capped', { equation, cap: formatPercent(rates.maxPctPerMonth) })
      : equation;
  return <Notice tone="neutral" icon="calculator-variant-outline" message={message} />;
}
