import { idSchema } from '@tapak/core/api/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import { NO_VALUE } from '../../../shared/i18n/formatters';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ImportButton } from '../../imports/components/ImportButton';
import { OfficeStatusPill } from '../components/offices/OfficeStatusPill';
import { RegionField } from '../components/RegionField';
import { SettingsList } from '../components/SettingsList';
import { useListRegionsInfiniteQuery } from '../services/regionEndpoints';

export function VillagesScreen({ route, navigation }: ScreenProps<'Villages'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatSubdistrict } = useRegionLabels();
  const parentId = idSchema.safeParse(route.params?.subdistrictId).data;
  const search = useRouteSearch();
  const query = useListRegionsInfiniteQuery({
    type: 'village',
    parentId,
    search: search.debouncedText,
  });
  return (
    <SettingsList
      title={t('menu.Villages.title')}
      addAction={{
        label: t('region.add.village'),
        onPress: () => navigation.navigate('RegionForm', { type: 'village', parentId }),
      }}
      headerActions={<ImportButton kind="regions" />}
      search={search}
      searchLabel={t('region.search')}
      filters={
        <RegionField
          type="subdistrict"
          label={t('common:regionType.subdistrict')}
          placeholder={t('common:all')}
          value={parentId ?? null}
          onChange={(subdistrictId) => navigation.setParams({ subdistrictId })}
          onClear={() => navigation.setParams({ subdistrictId: undefined })}
        />
      }
      query={query}
      getCard={({ name, code, parentName }) => ({
        icon: 'home-group',
        title: name,
        subtitle: [formatSubdistrict(parentName), code].filter(Boolean).join('\n'),
      })}
      columns={[
        {
          key: 'name',
          title: t('field.name'),
          renderCell: (village) => village.name,
        },
        {
          key: 'subdistrict',
          title: t('common:regionType.subdistrict'),
          renderCell: (village) => village.parentName,
        },
        { key: 'code', title: t('region.code'), renderCell: (village) => village.code ?? NO_VALUE },
        {
          key: 'status',
          title: t('field.status'),
          width: 130,
          renderCell: (village) => <OfficeStatusPill office={village.office} />,
        },
      ]}
      onPressItem={(village) => navigation.navigate('RegionForm', { regionId: village.id })}
      empty={{
        icon: 'home-group',
        title: t('region.empty.village'),
        message: t('region.empty.message'),
      }}
    />
  );
}
