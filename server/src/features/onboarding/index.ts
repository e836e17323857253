import type { Feature } from '../../feature';

export const onboardingFeature: Feature = { routes: [] };
