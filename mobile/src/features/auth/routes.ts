import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { PrivacyIntroductionScreen, PrivacyNoticeScreen } from './screens/PrivacyScreens';
import { SignInScreen } from './screens/SignInScreen';

export const signInRoute: RouteDefinition = {
  name: 'SignIn',
  path: 'sign-in',
  getComponent: () => SignInScreen,
};

export const firstPasswordRoute: RouteDefinition = {
  name: 'FirstPassword',
  path: 'welcome/password',
  getComponent: () => ChangePasswordScreen,
};

export const privacyIntroductionRoute: RouteDefinition = {
  name: 'PrivacyIntroduction',
  path: 'welcome/privacy',
  getComponent: () => PrivacyIntroductionScreen,
};

export const accountRoutes: RouteDefinition[] = [
  { name: 'ChangePassword', path: 'profile/password', getComponent: () => ChangePasswordScreen },
  { name: 'PrivacyNotice', path: 'profile/privacy', getComponent: () => PrivacyNoticeScreen },
];
