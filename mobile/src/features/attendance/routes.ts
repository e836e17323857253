import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const attendanceRoutes: RouteDefinition[] = [
  { name: 'PersonHistory', path: 'people/:userId/history', component: PendingScreen },
  { name: 'DayDetail', path: 'days/:date', component: PendingScreen },
];
