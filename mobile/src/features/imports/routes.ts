import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { ImportScreen } from './screens/ImportScreen';

export const importRoutes: RouteDefinition[] = [
  { name: 'Import', path: 'manage/import', getComponent: () => ImportScreen, roles: ['admin'] },
];
