import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../shared/components';
import { useFormatters, useRefetchOnScreenFocus } from '../../../shared/hooks';
import { usePreviousMonth } from '../hooks/usePreviousMonth';
import { useGetReportProgressQuery } from '../services/reportEndpoints';
import { ReportStatePill } from './ReportStatePill';

/** Links to last month's report. Nothing is rendered for a village that had not started by then. */
export function MonthReportCard({ villageId }: { villageId: string }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const month = usePreviousMonth();
  const query = useGetReportProgressQuery({ regionId: villageId, month });
  useRefetchOnScreenFocus(query);

  const state = query.currentData?.villages[0]?.state;
  if (state === 'not_started' || query.isLoading) return null;
  return (
    <ListCard
      icon="file-sign"
      title={t('village.cardTitle', { month: formatMonth(month) })}
      trailing={state && <ReportStatePill state={state} />}
      onPress={() => navigation.navigate('VillageReport', { villageId, month })}
    />
  );
}
