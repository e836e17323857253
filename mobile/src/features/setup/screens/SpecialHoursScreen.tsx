import type { SpecialHours } from '@tapak/core/api/schedules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, TwoLineCell } from '../../../shared/components';
import { useFormatters, useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { DateRangePill } from '../components/PeriodPill';
import { SpecialHoursSheet } from '../components/schedules/SpecialHoursSheet';
import { SettingsList } from '../components/SettingsList';
import { formatWeeklyHours } from '../services/formatHours';
import { getAppliedRange } from '../services/getAppliedRange';
import { useListSpecialHoursInfiniteQuery } from '../services/specialHoursEndpoints';

function renderStatus(hours: SpecialHours): ReactElement {
  return <DateRangePill range={getAppliedRange(hours)} />;
}

export function SpecialHoursScreen({ navigation }: ScreenProps<'SpecialHours'>): ReactElement {
  const { t } = useTranslation('setup');
  const formatters = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const search = useRouteSearch();
  const query = useListSpecialHoursInfiniteQuery({ search: search.debouncedText });
  const [selectedHours, setSelectedHours] = useState<SpecialHours | null>(null);

  function formatDates(hours: SpecialHours): string {
    const { startDate, endDate } = getAppliedRange(hours) ?? hours;
    return formatters.formatDateRange(startDate, endDate);
  }

  return (
    <>
      <SettingsList<SpecialHours>
        title={t('menu.SpecialHours.title')}
        addAction={{
          label: t('specialHours.add'),
          onPress: () => navigation.navigate('SpecialHoursForm'),
        }}
        search={search}
        searchLabel={t('searchNameOrRegion')}
        query={query}
        getCard={(hours) => ({
          title: hours.name,
          subtitle: `${formatDates(hours)}\n${formatSettingRegion(hours)}`,
          children: <AppText variant="small">{formatWeeklyHours(hours, formatters)}</AppText>,
          trailing: renderStatus(hours),
        })}
        columns={[
          {
            key: 'name',
            title: t('field.name'),
            renderCell: (hours) => (
              <TwoLineCell title={hours.name} subtitle={formatSettingRegion(hours)} />
            ),
          },
          { key: 'dates', title: t('field.dates'), renderCell: formatDates },
          {
            key: 'hours',
            title: t('field.hours'),
            renderCell: (hours) => formatWeeklyHours(hours, formatters),
          },
          { key: 'status', title: t('field.status'), width: 130, renderCell: renderStatus },
        ]}
        onPressItem={setSelectedHours}
        empty={{
          icon: 'clock-star-four-points-outline',
          title: t('specialHours.emptyTitle'),
          message: t('specialHours.emptyMessage'),
        }}
      />
      {selectedHours && (
        <SpecialHoursSheet hours={selectedHours} onClose={() => setSelectedHours(null)} />
      )}
    </>
  );
}
