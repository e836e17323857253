import type { Holiday } from '@tapak/core/api/holidays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../shared/components';
import {
  useFormatters,
  useRegionLabels,
  useRouteSearch,
  useOfficeToday,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ImportButton } from '../../imports/components/ImportButton';
import { DateRangePill } from '../components/PeriodPill';
import { SettingsList } from '../components/SettingsList';
import { useListHolidaysInfiniteQuery } from '../services/holidayEndpoints';

const FILTERS = ['fromThisYear', 'upcoming', 'all'] as const;

function renderStatus({ date, withdrawnAt }: Holiday): ReactElement {
  return <DateRangePill range={withdrawnAt ? null : { startDate: date, endDate: date }} />;
}

export function HolidaysScreen({ route, navigation }: ScreenProps<'Holidays'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatDate } = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const today = useOfficeToday();
  const year = today.slice(0, 4);
  const startDates = { fromThisYear: `${year}-01-01`, upcoming: today, all: undefined };
  const filter = FILTERS.find((value) => value === route.params?.filter) ?? 'fromThisYear';
  const search = useRouteSearch();
  const query = useListHolidaysInfiniteQuery({
    startDate: startDates[filter],
    search: search.debouncedText,
  });
  return (
    <SettingsList<Holiday>
      title={t('menu.Holidays.title')}
      addAction={{ label: t('holiday.add'), onPress: () => navigation.navigate('HolidayForm') }}
      headerActions={<ImportButton kind="holidays" />}
      search={search}
      searchLabel={t('searchNameOrRegion')}
      filters={
        <FilterChips
          label={t('field.dates')}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
          options={[
            { value: 'fromThisYear', label: t('holiday.since', { year }) },
            { value: 'upcoming', label: t('period.upcoming') },
            { value: 'all', label: t('common:all') },
          ]}
        />
      }
      query={query}
      getCard={(holiday) => ({
        icon: 'calendar-star-outline',
        tone: holiday.date < today || holiday.withdrawnAt ? 'neutral' : 'primary',
        title: holiday.name,
        subtitle: `${formatDate(holiday.date, 'full')}\n${formatSettingRegion(holiday)}`,
        trailing: holiday.withdrawnAt && renderStatus(holiday),
      })}
      columns={[
        {
          key: 'name',
          title: t('field.name'),
          flex: 1.5,
          renderCell: (holiday) => holiday.name,
        },
        {
          key: 'date',
          title: t('field.date'),
          renderCell: (holiday) => formatDate(holiday.date, 'full'),
        },
        { key: 'region', title: t('field.region'), renderCell: formatSettingRegion },
        { key: 'status', title: t('field.status'), width: 130, renderCell: renderStatus },
      ]}
      onPressItem={(holiday) => navigation.navigate('HolidayForm', { holidayId: holiday.id })}
      empty={{
        icon: 'calendar-star-outline',
        title: t('holiday.emptyTitle'),
        message: t('holiday.emptyMessage'),
      }}
    />
  );
}
