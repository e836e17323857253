import { PendingScreen } from '../../shared/navigation/PendingScreen';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';

export const notificationRoutes: RouteDefinition[] = [
  { name: 'Inbox', path: 'inbox', component: PendingScreen },
];
