import type { Office } from '@tapak/core/api/attendance';
import { formatCoordinateText, roundCoordinates } from '@tapak/core/coordinate-text';
import { TIME_ZONES } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, TwoLineCell } from '../../../shared/components';
import { useFormatters, useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import { NO_VALUE } from '../../../shared/i18n/formatters';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ImportButton } from '../../imports/components/ImportButton';
import { OfficeStatusPill } from '../components/offices/OfficeStatusPill';
import { SettingsList } from '../components/SettingsList';
import { useListRegionsInfiniteQuery } from '../services/regionEndpoints';

const FILTERS = ['all', 'missing', 'not_started'] as const;

/** Lists villages rather than offices, so that a village with no office can be given one. */
export function OfficesScreen({ route, navigation }: ScreenProps<'Offices'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatDistance } = useFormatters();
  const { formatSubdistrict } = useRegionLabels();
  const search = useRouteSearch();
  const filter = FILTERS.find((value) => value === route.params?.filter) ?? 'all';
  const query = useListRegionsInfiniteQuery({
    type: 'village',
    office: filter === 'all' ? undefined : filter,
    search: search.debouncedText,
  });

  function formatRadiusAndZone({ radiusM, timezone }: Office): string {
    return `${formatDistance(radiusM)} · ${TIME_ZONES[timezone].abbreviation}`;
  }

  return (
    <SettingsList
      title={t('menu.Offices.title')}
      headerActions={<ImportButton kind="offices" />}
      search={search}
      searchLabel={t('searchRegion')}
      filters={
        <FilterChips
          label={t('field.status')}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
          options={FILTERS.map((value) => ({
            value,
            label: t(value === 'all' ? 'common:all' : `office.status.${value}`),
          }))}
        />
      }
      query={query}
      getCard={({ name, parentName, office }) => ({
        title: name,
        subtitle: [formatSubdistrict(parentName), office && formatRadiusAndZone(office)]
          .filter(Boolean)
          .join('\n'),
        trailing: <OfficeStatusPill office={office} />,
      })}
      columns={[
        {
          key: 'village',
          title: t('common:regionType.village'),
          flex: 1.5,
          renderCell: ({ name, parentName }) => (
            <TwoLineCell title={name} subtitle={formatSubdistrict(parentName)} />
          ),
        },
        {
          key: 'pin',
          title: t('office.coordinates'),
          flex: 1.3,
          renderCell: ({ office }) =>
            office ? formatCoordinateText(roundCoordinates(office)) : NO_VALUE,
        },
        {
          key: 'radius',
          title: t('office.radiusAndZone'),
          renderCell: ({ office }) => (office ? formatRadiusAndZone(office) : NO_VALUE),
        },
        {
          key: 'status',
          title: t('field.status'),
          width: 130,
          renderCell: ({ office }) => <OfficeStatusPill office={office} />,
        },
      ]}
      onPressItem={(village) => navigation.navigate('OfficeForm', { villageId: village.id })}
      empty={
        filter === 'all'
          ? {
              icon: 'office-building-marker-outline',
              title: t('region.empty.village'),
              message: t('office.emptyMessage'),
              action: {
                label: t('region.add.village'),
                onPress: () => navigation.navigate('RegionForm', { type: 'village' }),
              },
            }
          : { icon: 'check-circle-outline', tone: 'success', title: t(`office.noneLeft.${filter}`) }
      }
    />
  );
}
