import { computeDeductionPct, type DeductionRates } from '@tapak/core/rules/recap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Divider, FlexRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { NO_VALUE } from '../../../../shared/i18n/formatters';

const EXAMPLE_COUNTS = { lateCount: 3, earlyCount: 2, absentDays: 1 };
const EXAMPLE_LINES = [
  { rateField: 'latePctPerEvent', eventCount: EXAMPLE_COUNTS.lateCount },
  { rateField: 'earlyPctPerEvent', eventCount: EXAMPLE_COUNTS.earlyCount },
  { rateField: 'absentPctPerDay', eventCount: EXAMPLE_COUNTS.absentDays },
] as const;

function isExampleCapped(rates: DeductionRates): boolean {
  const uncappedPct = computeDeductionPct(EXAMPLE_COUNTS, { ...rates, maxPctPerMonth: Infinity });
  return uncappedPct > computeDeductionPct(EXAMPLE_COUNTS, rates);
}

/** `rates` is null while any of them is invalid. */
export function WorkedExample({ rates }: { rates: DeductionRates | null }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatPercent, formatRate } = useFormatters();
  return (
    <Panel title={t('rule.example.title')}>
      <AppText variant="small" color="secondary">
        {t(rates ? 'rule.example.month' : 'rule.example.invalid')}
      </AppText>
      {EXAMPLE_LINES.map(({ rateField, eventCount }) => (
        <FlexRow key={rateField}>
          <AppText variant="small" style={styles.label}>
            {t(`rule.shortLabel.${rateField}`)}
          </AppText>
          <AppText variant="small" weight="semibold">
            {`${eventCount} × ${rates ? formatRate(rates[rateField]) : NO_VALUE}`}
          </AppText>
        </FlexRow>
      ))}
      <Divider />
      <FlexRow aria-live="polite">
        <AppText weight="semibold" style={styles.label}>
          {t(rates && isExampleCapped(rates) ? 'rule.example.capped' : 'rule.example.deduction')}
        </AppText>
        <AppText variant="title" color="primary">
          {formatPercent(rates && computeDeductionPct(EXAMPLE_COUNTS, rates))}
        </AppText>
      </FlexRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
