import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ExportScreen } from './screens/ExportScreen';
import { FinalReportScreen } from './screens/FinalReportScreen';
import { RegionReportsScreen } from './screens/ReportsScreen';
import { VillageReportScreen } from './screens/VillageReportScreen';

export const reportRoutes: RouteDefinition[] = [
  { name: 'Export', path: 'export', getComponent: () => ExportScreen, roles: SUPERVISOR_ROLES },
  {
    name: 'RegionReports',
    path: 'region-reports/:regionId',
    getComponent: () => RegionReportsScreen,
    roles: ['monitor', 'admin'],
  },
  {
    name: 'VillageReport',
    path: 'village-reports/:villageId',
    getComponent: () => VillageReportScreen,
    roles: SUPERVISOR_ROLES,
  },
  // The server's verification page links to this path.
  {
    name: 'FinalReport',
    path: 'final-reports/:id',
    getComponent: () => FinalReportScreen,
    roles: SUPERVISOR_ROLES,
  },
];
