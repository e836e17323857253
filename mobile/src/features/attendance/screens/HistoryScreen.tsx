import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../shared/components';
import { useMonthParam } from '../../../shared/hooks';
import type { ScreenProps, TabScreenProps } from '../../../shared/navigation/routeTypes';
import { MonthHistoryView } from '../components/history/MonthHistoryView';
import { useGetMonthHistoryQuery } from '../services/attendanceEndpoints';

export function HistoryScreen({ route, navigation }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const month = useMonthParam(route.params?.month);
  const query = useGetMonthHistoryQuery({ month });
  return (
    <ScreenFrame title={t('tabs.History')} width="wide" onRefresh={query.refetch}>
      <MonthHistoryView
        query={query}
        month={month}
        onChangeMonth={(newMonth) => navigation.setParams({ month: newMonth })}
      />
    </ScreenFrame>
  );
}

export function PersonHistoryScreen({
  route,
  navigation,
}: ScreenProps<'PersonHistory'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const month = useMonthParam(route.params.month);
  const query = useGetMonthHistoryQuery({ month, userId });
  const person = query.data?.user;
  return (
    <ScreenFrame
      title={person?.fullName ?? t('tabs.History')}
      subtitle={person?.position}
      width="wide"
      onRefresh={query.refetch}
    >
      <MonthHistoryView
        query={query}
        month={month}
        userId={userId}
        onChangeMonth={(newMonth) => navigation.setParams({ month: newMonth })}
      />
    </ScreenFrame>
  );
}
