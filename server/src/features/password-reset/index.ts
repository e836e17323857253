import type { Feature } from '../../feature';

export const passwordResetFeature: Feature = { routes: [] };
