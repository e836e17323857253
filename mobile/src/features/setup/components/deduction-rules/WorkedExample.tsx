import { computeDeductionPct, type DeductionRates } from '@tapak/core/rules/recap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Panel, Row } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { DeductionSum } from '../../../attendance/components/history/DeductionSum';

const EXAMPLE_COUNTS = { lateCount: 3, earlyCount: 2, absentDays: 1 };

/** Shows the same arithmetic that officials see in History. `rates` is null while one is invalid. */
export function WorkedExample({ rates }: { rates: DeductionRates | null }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatPercent } = useFormatters();
  return (
    <Panel title={t('rule.example.title')}>
      <AppText variant="small" color="secondary">
        {rates ? t('rule.example.month', EXAMPLE_COUNTS) : t('rule.example.invalid')}
      </AppText>
      {rates && <DeductionSum counts={EXAMPLE_COUNTS} rates={rates} />}
      <Row justify="space-between" aria-live="polite">
        <AppText weight="semibold">{t('rule.example.deduction')}</AppText>
        <AppText variant="title" color="primary">
          {formatPercent(rates && computeDeductionPct(EXAMPLE_COUNTS, rates))}
        </AppText>
      </Row>
    </Panel>
  );
}
