import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const dashboardRoutes: RouteDefinition[] = [
  {
    name: 'RegionDashboard',
    path: 'regions/:regionId',
    component: PendingScreen,
    roles: SUPERVISOR_ROLES,
  },
];
