import { useNavigation } from '@react-navigation/native';
import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, MessageView, Panel } from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../../store/hooks';
import { useRegionColumns } from '../../hooks/useRegionColumns';

/** A region's children in the server's order: those that need attention first. */
export function RegionRankingPanel({ overview }: { overview: RegionOverview }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<StackNavigation>();
  const { terms, role } = useCurrentUser();
  const { villageNoun } = useRegionLabels();
  const { formatMonth } = useFormatters();
  const { region, regions, month } = overview;
  const columns = useRegionColumns(month);

  if (regions.length === 0) {
    const setUpAction = {
      label: t('regions.setUp'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Manage' }, { pop: true }),
    };
    return (
      <Panel>
        <MessageView
          icon="home-group"
          title={t('regions.emptyTitle', { villageNoun })}
          message={t('regions.emptyMessage', { villageNoun })}
          action={role === 'admin' ? setUpAction : undefined}
        />
      </Panel>
    );
  }
  return (
    <Panel
      title={region.type === 'regency' ? terms.subdistrict : terms.village}
      trailing={formatMonth(month, 'medium')}
    >
      <DataTable
        items={regions}
        columns={columns}
        getKey={(child) => child.id}
        onPressRow={(child) => navigation.push('RegionDashboard', { regionId: child.id, month })}
      />
    </Panel>
  );
}
