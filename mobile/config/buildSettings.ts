export interface PlatformSettings {
  mapsApiKey: string | undefined;
  firebaseConfigPath: string | undefined;
}

export interface BuildSettings {
  apiUrl: string;
  applicationId: string;
  buildNumber: number;
  android: PlatformSettings;
  ios: PlatformSettings;
}

/** Valid both as an Android package name and as an iOS bundle identifier. */
const APPLICATION_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/;

function parseApiUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `TAPAK_API_URL must be an https origin such as https://tapak.example.go.id; got "${text}".`,
    );
  }
  return url.origin;
}

function parseApplicationId(text: string): string {
  if (!APPLICATION_ID_PATTERN.test(text)) {
    throw new Error(
      `TAPAK_APP_ID must be a lowercase reverse domain such as id.go.example.tapak; got "${text}".`,
    );
  }
  return text;
}

function parseBuildNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`TAPAK_BUILD_NUMBER must be an integer from 1 to 999999999; got "${text}".`);
  }
  return Number(text);
}

/** Reads the variables of docs/phone-builds.md. An empty variable counts as unset. */
export function parseBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  return {
    apiUrl: parseApiUrl(env.TAPAK_API_URL ?? ''),
    applicationId: parseApplicationId(env.TAPAK_APP_ID || 'id.tapak.desa'),
    buildNumber: parseBuildNumber(env.TAPAK_BUILD_NUMBER || '1'),
    android: {
      mapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY || undefined,
      firebaseConfigPath: env.FIREBASE_ANDROID_FILE || undefined,
    },
    ios: {
      mapsApiKey: env.GOOGLE_MAPS_IOS_KEY || undefined,
      firebaseConfigPath: env.FIREBASE_IOS_FILE || undefined,
    },
  };
}
