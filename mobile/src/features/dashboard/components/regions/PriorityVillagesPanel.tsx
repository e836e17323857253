import { useNavigation } from '@react-navigation/native';
import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Panel } from '../../../../shared/components';
import { useRegionLabels } from '../../../../shared/hooks';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { AttentionPill } from './RegionPills';

export function PriorityVillagesPanel({ overview }: { overview: RegionOverview }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<StackNavigation>();
  const { formatRegionName } = useRegionLabels();
  const { region, month, priorityVillages } = overview;
  return (
    <Panel
      divided
      title={t('attention.title')}
      trailing={t('regions.villageCount', { count: region.attentionVillageCount })}
    >
      {priorityVillages.map((village) => (
        <MenuRow
          key={village.id}
          title={village.name}
          subtitle={village.parentName && formatRegionName('subdistrict', village.parentName)}
          trailing={<AttentionPill region={village} />}
          onPress={() => navigation.push('RegionDashboard', { regionId: village.id, month })}
        />
      ))}
    </Panel>
  );
}
