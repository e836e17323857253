import { existsSync } from 'node:fs';
import path from 'node:path';
import { type ExpoConfig, getConfig } from 'expo/config';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');

// The development build was made with these settings, so they tell whether it has a Maps key.
const envPath = path.join(MOBILE_DIRECTORY, '.env');
if (existsSync(envPath)) process.loadEnvFile(envPath);

const { name, slug, platforms, userInterfaceStyle, extra } = getConfig(MOBILE_DIRECTORY).exp;

const config: ExpoConfig = {
  name,
  slug,
  platforms,
  userInterfaceStyle,
  extra: { ...extra, apiUrl: process.env.TAPAK_DEV_API_URL || 'http://localhost:4000' },
};

export default config;
