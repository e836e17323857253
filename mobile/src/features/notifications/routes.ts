import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { InboxScreen } from './screens/InboxScreen';

export const notificationRoutes: RouteDefinition[] = [
  { name: 'Inbox', path: 'inbox', getComponent: () => InboxScreen },
];
