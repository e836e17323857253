import type { RegionOverview, RegionSummary } from '@tapak/core/api/dashboard';
import { getLastDate, type IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Divider,
  FlexColumn,
  FlexRow,
  MonthPicker,
  Panel,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { FinalisationPill } from '../regions/RegionPills';
import { MonthBars } from './MonthBars';
import { MonthTotals } from './MonthTotals';

interface MonthPanelProps {
  overview: RegionOverview;
  selectedMonth: IsoMonth;
  onChangeMonth(month: IsoMonth): void;
}

export function MonthPanel({
  overview,
  selectedMonth,
  onChangeMonth,
}: MonthPanelProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDate, formatPercent } = useFormatters();
  const { region, month, trend } = overview;
  const isLoading = month !== selectedMonth;

  function describePeriod({ workDays, throughDate }: RegionSummary): string {
    if (workDays === 0 || throughDate === null) return t('month.noFigures');
    if (throughDate === getLastDate(month)) return t('month.complete');
    return t('month.upTo', { date: formatDate(throughDate, 'short') });
  }

  return (
    <Panel style={styles.grow}>
      <MonthPicker month={selectedMonth} onChange={onChangeMonth} />
      <FlexColumn aria-busy={isLoading} style={[styles.grow, isLoading && styles.loading]}>
        <FlexRow wrap>
          {region.attendancePct !== null && (
            <AppText variant="display">{formatPercent(region.attendancePct)}</AppText>
          )}
          <View style={styles.period}>
            <AppText variant="small" weight="semibold">
              {t('month.title')}
            </AppText>
            <AppText variant="caption" color="secondary">
              {describePeriod(region)}
            </AppText>
          </View>
        </FlexRow>
        {trend.some((point) => point.attendancePct !== null) && (
          <MonthBars points={trend} selectedMonth={selectedMonth} onSelect={onChangeMonth} />
        )}
        <Divider />
        <MonthTotals region={region} />
        <FinalisationPill region={region} month={month} />
      </FlexColumn>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  loading: { opacity: 0.4 },
  period: { flexGrow: 1, flexBasis: 120 },
});
