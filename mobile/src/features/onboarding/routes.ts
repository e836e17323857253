import { TIERS } from '@tapak/core/rules/scope';
import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const onboardingRoutes: RouteDefinition[] = [
  { name: 'Readiness', path: 'manage/readiness', component: PendingScreen, roles: ['admin'] },
  { name: 'SignInSlips', path: 'manage/slips', component: PendingScreen, roles: ['admin'] },
  {
    name: 'PinProposals',
    path: 'manage/pin-proposals',
    component: PendingScreen,
    roles: ['admin'],
  },
  { name: 'ProposePin', path: 'propose-pin', component: PendingScreen, roles: TIERS },
];
