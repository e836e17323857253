import { useNavigation } from '@react-navigation/native';
import type { Recap } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { MonthTiles } from '../MonthTiles';

export function CurrentMonthPanel({ recap }: { recap: Recap }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate, formatPercent } = useFormatters();
  const navigation = useNavigation();
  if (recap.throughDate === null) {
    return (
      <Panel title={t('today.thisMonth')}>
        <AppText variant="small" color="secondary">
          {t('figures.pending')}
        </AppText>
      </Panel>
    );
  }
  const summary = `${t('figures.through', { date: formatDate(recap.throughDate, 'short') })} · ${formatPercent(recap.attendancePct)}`;
  return (
    <Panel title={t('today.thisMonth')} trailing={summary}>
      <MonthTiles
        counts={recap}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'History', params: { month: recap.month } })
        }
      />
    </Panel>
  );
}
