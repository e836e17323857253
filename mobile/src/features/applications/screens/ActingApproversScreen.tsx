import { useNavigation } from '@react-navigation/native';
import { TIERS } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Panel, QueryView, ScreenFrame } from '../../../shared/components';
import { useRegionLabels } from '../../../shared/hooks';
import type { ScreenProps, StackNavigation } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { RegionField } from '../../setup/components/RegionField';
import { BlockedApplicationList } from '../components/acting/BlockedApplicationList';
import { PostPanel } from '../components/acting/PostPanel';
import { useGetVillageTermsQuery } from '../services/actingEndpoints';

function VillagePosts({ villageId }: { villageId: string }): ReactElement {
  const { t } = useTranslation('applications');
  const { formatRegionName } = useRegionLabels();
  const query = useGetVillageTermsQuery(villageId);
  return (
    <ScreenFrame
      title={t('acting.title')}
      subtitle={query.currentData && formatRegionName('village', query.currentData.villageName)}
      onRefresh={query.refetch}
    >
      <Notice message={t('acting.explanation')} />
      <QueryView query={query} skeletonHeights={[180, 180]}>
        {(village) => TIERS.map((tier) => <PostPanel key={tier} village={village} tier={tier} />)}
      </QueryView>
    </ScreenFrame>
  );
}

/** For the Administrator: any village, and first those in which an application is blocked. */
function VillageChoice(): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const openVillage = (villageId: string): void =>
    navigation.push('ActingApprovers', { villageId });
  return (
    <ScreenFrame title={t('acting.title')} scroll={false}>
      <BlockedApplicationList
        onSelectVillage={openVillage}
        header={
          <Panel>
            <RegionField
              type="village"
              label={t('common:regionType.village')}
              value={null}
              onChange={openVillage}
            />
          </Panel>
        }
      />
    </ScreenFrame>
  );
}

export function ActingApproversScreen({ route }: ScreenProps<'ActingApprovers'>): ReactElement {
  const villageId = useCurrentUser().villageId ?? route.params?.villageId;
  return villageId ? <VillagePosts villageId={villageId} /> : <VillageChoice />;
}
