import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Role } from '@tapak/core/rules/scope';
import type { IsoMonth } from '@tapak/core/time';
import type { ComponentType } from 'react';
import type { ApplicationParams } from './params/applications';
import type { AttendanceParams } from './params/attendance';
import type { AuthParams } from './params/auth';
import type { DashboardParams } from './params/dashboard';
import type { ImportParams } from './params/imports';
import type { NotificationParams } from './params/notifications';
import type { OnboardingParams } from './params/onboarding';
import type { PasswordResetParams } from './params/password-reset';
import type { PeopleParams } from './params/people';
import type { ReportParams } from './params/reports';
import type { ReviewParams } from './params/review';
import type { SetupParams } from './params/setup';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export type TabParams = {
  Home: undefined;
  History: { month?: IsoMonth } | undefined;
  Leave: undefined;
  Approvals: undefined;
  Dashboard: { month?: IsoMonth } | undefined;
  Review: undefined;
  Reports: { month?: IsoMonth } | undefined;
  Manage: undefined;
  Profile: undefined;
};
export type TabName = keyof TabParams;

/** Parameters are strings only, because they also appear in browser addresses. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & ApplicationParams &
  AttendanceParams &
  AuthParams &
  DashboardParams &
  ImportParams &
  NotificationParams &
  OnboardingParams &
  PasswordResetParams &
  PeopleParams &
  ReportParams &
  ReviewParams &
  SetupParams;
export type RouteName = keyof StackParams;

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;
export type TabScreenProps<Name extends TabName> = BottomTabScreenProps<TabParams, Name>;

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    /** The browser path. `:name` takes a parameter; other parameters go in the query string. */
    path: string;
    /** A function, so that the screen's modules are evaluated only when it first opens. */
    getComponent(): ComponentType<ScreenProps<Name>>;
    /** The roles, held or acted, for which the route exists. Without it, all of them. */
    roles?: readonly Role[];
  };
}[RouteName];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation types `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
