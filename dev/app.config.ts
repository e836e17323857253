import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tapak (dev)',
  slug: 'tapak-dev',
  platforms: ['web'],
  web: { output: 'single', lang: 'id', favicon: '../mobile/assets/favicon.png' },
  // Set by export-app.ts. Metro serves the app at its root.
  experiments: { baseUrl: process.env.TAPAK_DEV_BASE_PATH ?? '' },
};

export default config;
