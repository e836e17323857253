import {
  hasRole,
  SUPERVISOR_ROLES,
  TIERS,
  VILLAGE_ROLES,
  type Role,
} from '@tapak/core/rules/scope';
import type { CurrentUser } from '@tapak/core/api/auth';
import type { ComponentType } from 'react';
import { ApprovalsScreen } from '../../features/applications/screens/ApprovalsScreen';
import { LeaveListScreen } from '../../features/applications/screens/LeaveListScreen';
import { HistoryScreen } from '../../features/attendance/screens/HistoryScreen';
import { TodayScreen } from '../../features/attendance/screens/TodayScreen';
import { DashboardScreen } from '../../features/dashboard/screens/DashboardScreen';
import { AccountScreen } from '../../features/profile/screens/AccountScreen';
import { ReportsScreen } from '../../features/reports/screens/ReportsScreen';
import { ReviewScreen } from '../../features/review/screens/ReviewScreen';
import { ManageScreen } from '../../features/setup/screens/ManageScreen';
import type { IconName } from '../../shared/components';
import type { TabName, TabScreenProps } from '../../shared/navigation/routeTypes';

export type TabDefinition = {
  [Name in TabName]: {
    name: Name;
    getComponent(): ComponentType<TabScreenProps<Name>>;
    icon: IconName;
    selectedIcon: IconName;
    roles?: readonly Role[];
    /** First path segments, besides the tab's own, of the screens that a browser opens over it. */
    pathSegments?: string[];
  };
}[TabName];

const DESK_ROLES: readonly Role[] = ['monitor', 'admin'];

/** In display order. A user's first tab opens after sign-in. */
export const TAB_DEFINITIONS: TabDefinition[] = [
  {
    name: 'Home',
    getComponent: () => TodayScreen,
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
    roles: VILLAGE_ROLES,
  },
  {
    name: 'History',
    getComponent: () => HistoryScreen,
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
    roles: VILLAGE_ROLES,
    pathSegments: ['corrections'],
  },
  {
    name: 'Leave',
    getComponent: () => LeaveListScreen,
    icon: 'file-document-edit-outline',
    selectedIcon: 'file-document-edit',
    roles: VILLAGE_ROLES,
  },
  {
    name: 'Approvals',
    getComponent: () => ApprovalsScreen,
    icon: 'check-decagram-outline',
    selectedIcon: 'check-decagram',
    roles: TIERS,
  },
  {
    name: 'Dashboard',
    getComponent: () => DashboardScreen,
    icon: 'chart-box-outline',
    selectedIcon: 'chart-box',
    roles: SUPERVISOR_ROLES,
    pathSegments: ['matrix', 'regions'],
  },
  {
    name: 'Review',
    getComponent: () => ReviewScreen,
    icon: 'shield-check-outline',
    selectedIcon: 'shield-check',
    roles: DESK_ROLES,
  },
  {
    name: 'Reports',
    getComponent: () => ReportsScreen,
    icon: 'file-chart-outline',
    selectedIcon: 'file-chart',
    roles: DESK_ROLES,
    pathSegments: ['export', 'final-reports', 'region-reports', 'village-reports'],
  },
  {
    name: 'Manage',
    getComponent: () => ManageScreen,
    icon: 'cog-outline',
    selectedIcon: 'cog',
    roles: ['admin'],
    pathSegments: ['acting-approvers', 'directory', 'people'],
  },
  {
    name: 'Profile',
    getComponent: () => AccountScreen,
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
];

/** The tabs or routes of the roles that `user` holds or acts in. */
export function filterByRole<Entry extends { roles?: readonly Role[] }>(
  entries: Entry[],
  user: CurrentUser,
): Entry[] {
  return entries.filter(({ roles }) => !roles || hasRole(user, roles));
}
