import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../shared/components';
import { useFormatters, usePreviousMonth, useRefetchOnScreenFocus } from '../../../shared/hooks';
import { useUncheckedCount } from '../../review/hooks/useUncheckedCount';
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
  const uncheckedCount = useUncheckedCount(villageId, month);

  const state = query.currentData?.villages[0]?.state;
  if (state === 'not_started' || query.isLoading) return null;
  const needsReview = state !== 'final' && uncheckedCount > 0;
  return (
    <ListCard
      icon="file-sign"
      title={t('village.cardTitle', { month: formatMonth(month) })}
      subtitle={needsReview ? t('village.unchecked', { count: uncheckedCount }) : undefined}
      trailing={state && <ReportStatePill state={state} />}
      onPress={() => navigation.navigate('VillageReport', { villageId, month })}
    />
  );
}
