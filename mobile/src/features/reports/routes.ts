import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const reportRoutes: RouteDefinition[] = [
  { name: 'Export', path: 'export', component: PendingScreen, roles: SUPERVISOR_ROLES },
];
