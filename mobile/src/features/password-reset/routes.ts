import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetCodeScreen } from './screens/ResetCodeScreen';

export const passwordResetRoutes: RouteDefinition[] = [
  { name: 'ForgotPassword', path: 'forgot-password', component: ForgotPasswordScreen },
  { name: 'ResetCode', path: 'forgot-password/:identifier/code', component: ResetCodeScreen },
];
