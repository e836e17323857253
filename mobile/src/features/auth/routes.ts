import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { PrivacyIntroductionScreen, PrivacyNoticeScreen } from './screens/PrivacyScreens';
import { SignInScreen } from './screens/SignInScreen';

export const signInRoute: RouteDefinition = {
  name: 'SignIn',
  path: 'sign-in',
  component: SignInScreen,
};

export const firstPasswordRoute: RouteDefinition = {
  name: 'FirstPassword',
  path: 'welcome/password',
  component: ChangePasswordScreen,
};

export const privacyIntroductionRoute: RouteDefinition = {
  name: 'PrivacyIntroduction',
  path: 'welcome/privacy',
  component: PrivacyIntroductionScreen,
};

export const accountRoutes: RouteDefinition[] = [
  { name: 'ChangePassword', path: 'profile/password', component: ChangePasswordScreen },
  { name: 'PrivacyNotice', path: 'profile/privacy', component: PrivacyNoticeScreen },
];
