import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const importRoutes: RouteDefinition[] = [
  { name: 'Import', path: 'manage/import', component: PendingScreen, roles: ['admin'] },
];
