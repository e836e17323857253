import { useNavigation } from '@react-navigation/native';
import type { Region } from '@tapak/core/api/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, MenuRow, Panel } from '../../../shared/components';

/** Links from a sub-district or village to the records that belong to it. */
export function RegionLinks({ region }: { region: Region }): ReactElement | null {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  if (region.type === 'regency') return null;
  if (region.type === 'subdistrict') {
    return (
      <ListCard
        icon="home-group"
        title={t('villageCount', { count: region.villageCount })}
        onPress={() => navigation.navigate('Villages', { subdistrictId: region.id })}
      />
    );
  }
  const params = { villageId: region.id };
  return (
    <Panel divided>
      <MenuRow
        icon="office-building-marker-outline"
        title={t('office.title')}
        subtitle={region.office ? null : t('office.status.missing')}
        onPress={() => navigation.navigate('OfficeForm', params)}
      />
      <MenuRow
        icon="clock-outline"
        title={t('menu.Schedules.title')}
        onPress={() => navigation.navigate('Schedules', params)}
      />
      <MenuRow
        icon="account-multiple-outline"
        title={t('menu.Users.title')}
        onPress={() => navigation.navigate('Users', params)}
      />
    </Panel>
  );
}
