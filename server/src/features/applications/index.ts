import type { Feature } from '../../feature';

export const applicationsFeature: Feature = { routes: [] };
