import type { Feature } from '../../feature';
import { pinRoutes } from './pins/routes';
import { readinessRoutes } from './readiness/routes';
import { slipRoutes } from './slips/routes';

export const onboardingFeature: Feature = {
  routes: [...slipRoutes, ...pinRoutes, ...readinessRoutes],
};
