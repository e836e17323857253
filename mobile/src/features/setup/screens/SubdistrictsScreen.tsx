import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteSearch } from '../../../shared/hooks';
import { NO_VALUE } from '../../../shared/i18n/formatters';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ImportButton } from '../../imports/components/ImportButton';
import { SettingsList } from '../components/SettingsList';
import { useListRegionsInfiniteQuery } from '../services/regionEndpoints';

export function SubdistrictsScreen({ navigation }: ScreenProps<'Subdistricts'>): ReactElement {
  const { t } = useTranslation('setup');
  const search = useRouteSearch();
  const query = useListRegionsInfiniteQuery({ type: 'subdistrict', search: search.debouncedText });
  return (
    <SettingsList
      title={t('menu.Subdistricts.title')}
      addAction={{
        label: t('region.add.subdistrict'),
        onPress: () => navigation.navigate('RegionForm', { type: 'subdistrict' }),
      }}
      headerActions={<ImportButton kind="regions" />}
      search={search}
      searchLabel={t('region.search')}
      query={query}
      getCard={({ name, code, villageCount }) => ({
        icon: 'map-outline',
        title: name,
        subtitle: [t('villageCount', { count: villageCount }), code].filter(Boolean).join(' · '),
      })}
      columns={[
        {
          key: 'name',
          title: t('field.name'),
          flex: 2,
          renderCell: (region) => region.name,
        },
        { key: 'code', title: t('region.code'), renderCell: (region) => region.code ?? NO_VALUE },
        {
          key: 'signer',
          title: t('region.signer'),
          flex: 2,
          renderCell: (region) => region.signerName ?? NO_VALUE,
        },
        {
          key: 'villages',
          title: t('menu.Villages.title'),
          align: 'right',
          renderCell: (region) => region.villageCount,
        },
      ]}
      onPressItem={(region) => navigation.navigate('RegionForm', { regionId: region.id })}
      empty={{
        icon: 'map-outline',
        title: t('region.empty.subdistrict'),
        message: t('region.empty.message'),
      }}
    />
  );
}
