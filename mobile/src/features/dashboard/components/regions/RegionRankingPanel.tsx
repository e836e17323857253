import { useNavigation } from '@react-navigation/native';
import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { useRegionColumns } from '../../hooks/useRegionColumns';

/** A region's children in the server's order: those that need attention first. */
export function RegionRankingPanel({ overview }: { overview: RegionOverview }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<StackNavigation>();
  const { formatMonth } = useFormatters();
  const { region, regions, month } = overview;
  const columns = useRegionColumns(month);

  return (
    <Panel
      title={t(region.type === 'regency' ? 'regions.subdistricts' : 'regions.villages')}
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
