import type { Feature } from '../../feature';
import { notificationRoutes } from './routes';

export const notificationsFeature: Feature = { routes: notificationRoutes };
