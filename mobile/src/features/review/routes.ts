import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { MockAttemptsScreen } from './screens/MockAttemptsScreen';
import { RegionReviewScreen } from './screens/ReviewScreen';
import { TapEvidenceScreen } from './screens/TapEvidenceScreen';
import { VillageSelfiesScreen } from './screens/VillageSelfiesScreen';

export const reviewRoutes: RouteDefinition[] = [
  {
    name: 'RegionReview',
    path: 'regions/:regionId/review',
    getComponent: () => RegionReviewScreen,
    roles: SUPERVISOR_ROLES,
  },
  {
    name: 'VillageSelfies',
    path: 'review/selfies/:villageId',
    getComponent: () => VillageSelfiesScreen,
    roles: SUPERVISOR_ROLES,
  },
  {
    name: 'TapEvidence',
    path: 'review/taps/:tapId',
    getComponent: () => TapEvidenceScreen,
    roles: SUPERVISOR_ROLES,
  },
  {
    name: 'MockAttempts',
    path: 'review/fake-locations/:userId',
    getComponent: () => MockAttemptsScreen,
    roles: SUPERVISOR_ROLES,
  },
];
