import { TIERS } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { PinProposalsScreen } from './screens/PinProposalsScreen';
import { ProposePinScreen } from './screens/ProposePinScreen';
import { ReadinessGapsScreen } from './screens/ReadinessGapsScreen';
import { ReadinessScreen } from './screens/ReadinessScreen';
import { SignInSlipsScreen } from './screens/SignInSlipsScreen';

export const onboardingRoutes: RouteDefinition[] = [
  {
    name: 'Readiness',
    path: 'manage/readiness',
    getComponent: () => ReadinessScreen,
    roles: ['admin'],
  },
  {
    name: 'ReadinessGaps',
    path: 'manage/readiness/:check',
    getComponent: () => ReadinessGapsScreen,
    roles: ['admin'],
  },
  {
    name: 'SignInSlips',
    path: 'manage/slips',
    getComponent: () => SignInSlipsScreen,
    roles: ['admin'],
  },
  {
    name: 'PinProposals',
    path: 'manage/pin-proposals',
    getComponent: () => PinProposalsScreen,
    roles: ['admin'],
  },
  { name: 'ProposePin', path: 'propose-pin', getComponent: () => ProposePinScreen, roles: TIERS },
];
