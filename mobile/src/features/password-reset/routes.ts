import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const passwordResetRoutes: RouteDefinition[] = [
  { name: 'ForgotPassword', path: 'forgot-password', component: PendingScreen },
];
