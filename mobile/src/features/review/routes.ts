import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const reviewRoutes: RouteDefinition[] = [
  {
    name: 'VillageSelfies',
    path: 'review/selfies/:villageId',
    component: PendingScreen,
    roles: SUPERVISOR_ROLES,
  },
];
