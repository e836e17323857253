import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const peopleRoutes: RouteDefinition[] = [
  { name: 'Users', path: 'manage/users', component: PendingScreen, roles: ['admin'] },
  { name: 'UserForm', path: 'manage/users/edit', component: PendingScreen, roles: ['admin'] },
  { name: 'Directory', path: 'directory', component: PendingScreen },
  { name: 'PersonDetail', path: 'people/:userId', component: PendingScreen },
  { name: 'AuditTrail', path: 'manage/audit-trail', component: PendingScreen, roles: ['admin'] },
];
