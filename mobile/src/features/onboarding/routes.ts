import { TIERS } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { PinProposalsScreen } from './screens/PinProposalsScreen';
import { ProposePinScreen } from './screens/ProposePinScreen';
import { ReadinessGapsScreen } from './screens/ReadinessGapsScreen';
import { ReadinessScreen } from './screens/ReadinessScreen';
import { SignInSlipsScreen } from './screens/SignInSlipsScreen';

export const onboardingRoutes: RouteDefinition[] = [
  { name: 'Readiness', path: 'manage/readiness', component: ReadinessScreen, roles: ['admin'] },
  {
    name: 'ReadinessGaps',
    path: 'manage/readiness/:check',
    component: ReadinessGapsScreen,
    roles: ['admin'],
  },
  { name: 'SignInSlips', path: 'manage/slips', component: SignInSlipsScreen, roles: ['admin'] },
  {
    name: 'PinProposals',
    path: 'manage/pin-proposals',
    component: PinProposalsScreen,
    roles: ['admin'],
  },
  { name: 'ProposePin', path: 'propose-pin', component: ProposePinScreen, roles: TIERS },
];
