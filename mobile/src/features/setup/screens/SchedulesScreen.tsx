import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FlexColumn, TwoLineCell } from '../../../shared/components';
import { useFormatters, useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { SchedulePills } from '../components/schedules/SchedulePills';
import { SettingsList } from '../components/SettingsList';
import { formatScheduleTerms } from '../services/formatHours';
import { useGetRegionQuery } from '../services/regionEndpoints';
import { useListSchedulesInfiniteQuery } from '../services/scheduleEndpoints';

export function SchedulesScreen({ route, navigation }: ScreenProps<'Schedules'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const formatters = useFormatters();
  const { formatRegion, formatSubdistrict } = useRegionLabels();
  const villageId = route.params?.villageId;
  const village = useGetRegionQuery(villageId ?? skipToken).currentData;
  const search = useRouteSearch();
  const query = useListSchedulesInfiniteQuery({ villageId, search: search.debouncedText });
  return (
    <SettingsList
      title={t('menu.Schedules.title')}
      subtitle={village && formatRegion(village)}
      addAction={{
        label: t('schedule.add'),
        onPress: () => navigation.navigate('ScheduleForm', { villageId }),
      }}
      search={search}
      searchLabel={t('searchNameOrRegion')}
      query={query}
      getCard={(schedule) => ({
        title: `${schedule.villageName}, ${schedule.subdistrictName}`,
        subtitle: schedule.name,
        children: (
          <FlexColumn gap="sm">
            <AppText variant="small">{formatScheduleTerms(schedule, formatters)}</AppText>
            <SchedulePills schedule={schedule} />
          </FlexColumn>
        ),
      })}
      columns={[
        {
          key: 'village',
          title: t('common:regionType.village'),
          flex: 1.5,
          renderCell: (schedule) => (
            <TwoLineCell
              title={schedule.villageName}
              subtitle={formatSubdistrict(schedule.subdistrictName)}
            />
          ),
        },
        { key: 'name', title: t('schedule.title'), renderCell: (schedule) => schedule.name },
        {
          key: 'hours',
          title: t('field.hours'),
          flex: 1.5,
          renderCell: (schedule) => formatScheduleTerms(schedule, formatters),
        },
        {
          key: 'grace',
          title: t('schedule.graceShort'),
          width: 80,
          renderCell: (schedule) => formatters.formatDuration(schedule.graceMin),
        },
        {
          key: 'status',
          title: t('field.status'),
          flex: 1.5,
          renderCell: (schedule) => <SchedulePills schedule={schedule} />,
        },
      ]}
      onPressItem={(schedule) => navigation.navigate('ScheduleForm', { scheduleId: schedule.id })}
      empty={{
        icon: 'clock-outline',
        title: t('schedule.emptyTitle'),
        message: t('schedule.emptyMessage'),
      }}
    />
  );
}
