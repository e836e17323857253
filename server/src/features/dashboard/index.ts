import type { Feature } from '../../feature';

export const dashboardFeature: Feature = { routes: [] };
