import { PERSONNEL_EDITOR_ROLES } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { AuditTrailScreen } from './screens/AuditTrailScreen';
import { PersonnelFormScreen } from './screens/PersonnelFormScreen';
import { PersonScreen } from './screens/PersonScreen';
import { PostingFormScreen } from './screens/PostingFormScreen';
import { StaffListScreen } from './screens/StaffListScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UserListScreen } from './screens/UserListScreen';

export const peopleRoutes: RouteDefinition[] = [
  { name: 'Users', path: 'manage/users', getComponent: () => UserListScreen, roles: ['admin'] },
  {
    name: 'UserForm',
    path: 'manage/users/edit',
    getComponent: () => UserFormScreen,
    roles: ['admin'],
  },
  {
    name: 'PostingForm',
    path: 'manage/users/:userId/posting',
    getComponent: () => PostingFormScreen,
    roles: ['admin'],
  },
  {
    name: 'AuditTrail',
    path: 'manage/audit-trail',
    getComponent: () => AuditTrailScreen,
    roles: ['admin'],
  },
  { name: 'Directory', path: 'directory', getComponent: () => StaffListScreen },
  { name: 'PersonDetail', path: 'people/:userId', getComponent: () => PersonScreen },
  {
    name: 'PersonnelForm',
    path: 'people/:userId/edit',
    getComponent: () => PersonnelFormScreen,
    roles: PERSONNEL_EDITOR_ROLES,
  },
];
