import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const setupRoutes: RouteDefinition[] = [
  { name: 'Subdistricts', path: 'manage/subdistricts', component: PendingScreen, roles: ['admin'] },
  { name: 'Villages', path: 'manage/villages', component: PendingScreen, roles: ['admin'] },
  { name: 'Offices', path: 'manage/offices', component: PendingScreen, roles: ['admin'] },
  {
    name: 'OfficeForm',
    path: 'manage/offices/:villageId',
    component: PendingScreen,
    roles: ['admin'],
  },
  { name: 'Schedules', path: 'manage/schedules', component: PendingScreen, roles: ['admin'] },
  {
    name: 'ScheduleForm',
    path: 'manage/schedules/edit',
    component: PendingScreen,
    roles: ['admin'],
  },
  { name: 'Holidays', path: 'manage/holidays', component: PendingScreen, roles: ['admin'] },
  {
    name: 'DeductionRules',
    path: 'manage/deduction-rules',
    component: PendingScreen,
    roles: ['admin'],
  },
  {
    name: 'Dispensations',
    path: 'manage/dispensations',
    component: PendingScreen,
    roles: ['admin'],
  },
  { name: 'RegencySettings', path: 'manage/settings', component: PendingScreen, roles: ['admin'] },
];
