import type { Feature } from '../../feature';
import { reviewRoutes } from './routes';

export const reviewFeature: Feature = { routes: reviewRoutes };
