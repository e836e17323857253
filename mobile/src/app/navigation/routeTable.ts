import {
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import type { CurrentUser } from '@tapak/core/api/auth';
import { dateSchema, monthSchema } from '@tapak/core/api/fields';
import { z } from 'zod';
import { applicationRoutes } from '../../features/applications/routes';
import { attendanceRoutes } from '../../features/attendance/routes';
import {
  accountRoutes,
  firstPasswordRoute,
  privacyIntroductionRoute,
  signInRoute,
} from '../../features/auth/routes';
import { dashboardRoutes } from '../../features/dashboard/routes';
import { importRoutes } from '../../features/imports/routes';
import { notificationRoutes } from '../../features/notifications/routes';
import { onboardingRoutes } from '../../features/onboarding/routes';
import { passwordResetRoutes } from '../../features/password-reset/routes';
import { peopleRoutes } from '../../features/people/routes';
import { reportRoutes } from '../../features/reports/routes';
import { reviewRoutes } from '../../features/review/routes';
import { setupRoutes } from '../../features/setup/routes';
import type { RouteDefinition, StackParams } from '../../shared/navigation/routeTypes';
import { RoleTabs } from './RoleTabs';
import { filterByRole, TAB_DEFINITIONS } from './tabs';

const SIGNED_OUT_ROUTES = [signInRoute, ...passwordResetRoutes];

const FEATURE_ROUTES = [
  ...accountRoutes,
  ...applicationRoutes,
  ...attendanceRoutes,
  ...dashboardRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...peopleRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...setupRoutes,
];

/** Screens compute with these parameters. An address with a malformed one opens the first tab. */
const addressParamsSchema = z.object({ date: dateSchema, month: monthSchema }).partial().optional();

/** These screens report a malformed month themselves. */
const SELF_VALIDATING_ROUTES = ['Dashboard', 'RegionDashboard'];

function hasUsableParams(route: InitialState['routes'][number]): boolean {
  const { name, params } = findFocusedRoute({ routes: [route] }) ?? route;
  return SELF_VALIDATING_ROUTES.includes(name) || addressParamsSchema.safeParse(params).success;
}

/** The routes that exist for `user`. The first one is the root of the stack. */
export function listRoutes(user: CurrentUser | null): RouteDefinition[] {
  if (!user) return SIGNED_OUT_ROUTES;
  if (user.mustChangePassword) return [firstPasswordRoute];
  if (!user.privacyAcknowledged) return [privacyIntroductionRoute];
  return [
    { name: 'Tabs', path: '', getComponent: () => RoleTabs },
    ...filterByRole(FEATURE_ROUTES, user),
  ];
}

/** Sign In, or the tabs with the tab selected that owns the route's first path segment. */
function findRootRoute(routeName: string): InitialState['routes'][number] {
  if (SIGNED_OUT_ROUTES.some(({ name }) => name === routeName)) return { name: 'SignIn' };
  const segment = FEATURE_ROUTES.find(({ name }) => name === routeName)?.path.split('/')[0] ?? '';
  const tab = TAB_DEFINITIONS.find(
    ({ name, pathSegments }) => name.toLowerCase() === segment || pathSegments?.includes(segment),
  );
  return { name: 'Tabs', state: tab && { routes: [{ name: tab.name }] } };
}

/** Gives every route a browser address under `basePath`. */
export function createLinking(basePath: string): LinkingOptions<StackParams> {
  const routes = [
    ...SIGNED_OUT_ROUTES,
    firstPasswordRoute,
    privacyIntroductionRoute,
    ...FEATURE_ROUTES,
  ];
  return {
    prefixes: [],
    // A screen that is opened by its address gets its root beneath it, so that Back leads there.
    getStateFromPath(path, options) {
      const route = getStateFromPath(path, options)?.routes[0];
      if (!route || !hasUsableParams(route)) return undefined;
      const rootRoute = findRootRoute(route.name);
      return { routes: route.name === rootRoute.name ? [route] : [rootRoute, route] };
    },
    config: {
      path: basePath.slice(1) || undefined,
      screens: {
        Tabs: {
          screens: Object.fromEntries(
            TAB_DEFINITIONS.map(({ name }) => [name, name.toLowerCase()]),
          ),
        },
        ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
      },
    },
  };
}
