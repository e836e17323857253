import { VILLAGE_ROLES } from '@tapak/core/rules/scope';
import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const applicationRoutes: RouteDefinition[] = [
  { name: 'LeaveForm', path: 'leave/new', component: PendingScreen, roles: VILLAGE_ROLES },
  {
    name: 'CorrectionForm',
    path: 'corrections/new/:date',
    component: PendingScreen,
    roles: VILLAGE_ROLES,
  },
  { name: 'ApplicationDetail', path: 'applications/:id', component: PendingScreen },
  {
    name: 'ActingApprovers',
    path: 'acting-approvers',
    component: PendingScreen,
    roles: ['secretary', 'head', 'admin'],
  },
];
