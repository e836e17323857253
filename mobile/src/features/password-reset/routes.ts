import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetCodeScreen } from './screens/ResetCodeScreen';

export const passwordResetRoutes: RouteDefinition[] = [
  { name: 'ForgotPassword', path: 'forgot-password', getComponent: () => ForgotPasswordScreen },
  {
    name: 'ResetCode',
    path: 'forgot-password/:identifier/code',
    getComponent: () => ResetCodeScreen,
  },
];
