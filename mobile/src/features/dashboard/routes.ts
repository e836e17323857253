import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { TODAY_CATEGORIES } from '@tapak/core/rules/today-counts';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { RegionDashboardScreen } from './screens/DashboardScreen';
import { DayMatrixScreen } from './screens/DayMatrixScreen';
import { TodayNamesScreen } from './screens/TodayNamesScreen';

export const dashboardRoutes: RouteDefinition[] = [
  {
    name: 'RegionDashboard',
    path: 'regions/:regionId',
    getComponent: () => RegionDashboardScreen,
    roles: SUPERVISOR_ROLES,
  },
  {
    name: 'TodayNames',
    path: `regions/:regionId/today/:category(${TODAY_CATEGORIES.join('|')})`,
    getComponent: () => TodayNamesScreen,
    roles: SUPERVISOR_ROLES,
  },
  {
    name: 'DayMatrix',
    path: 'matrix/:villageId',
    getComponent: () => DayMatrixScreen,
    roles: SUPERVISOR_ROLES,
  },
];
