import { TIERS, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ActingApproversScreen } from './screens/ActingApproversScreen';
import { ActingTermFormScreen } from './screens/ActingTermFormScreen';
import { ApplicationDetailScreen } from './screens/ApplicationDetailScreen';
import { CorrectionFormScreen } from './screens/CorrectionFormScreen';
import { LeaveFormScreen } from './screens/LeaveFormScreen';

const NAMING_ROLES = [...TIERS, 'admin'] as const;

export const applicationRoutes: RouteDefinition[] = [
  {
    name: 'LeaveForm',
    path: 'leave/new',
    getComponent: () => LeaveFormScreen,
    roles: VILLAGE_ROLES,
  },
  {
    name: 'CorrectionForm',
    path: 'corrections/new/:date',
    getComponent: () => CorrectionFormScreen,
    roles: VILLAGE_ROLES,
  },
  {
    name: 'ApplicationDetail',
    path: 'applications/:id',
    getComponent: () => ApplicationDetailScreen,
  },
  {
    name: 'ActingApprovers',
    path: 'acting-approvers',
    getComponent: () => ActingApproversScreen,
    roles: NAMING_ROLES,
  },
  {
    name: 'ActingTermForm',
    path: 'acting-approvers/:villageId/:tier(secretary|head)',
    getComponent: () => ActingTermFormScreen,
    roles: NAMING_ROLES,
  },
];
