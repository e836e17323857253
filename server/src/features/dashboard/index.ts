import type { Feature } from '../../feature';
import { dashboardRoutes } from './routes';

export const dashboardFeature: Feature = { routes: dashboardRoutes };
