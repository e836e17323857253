import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The hosted services that one platform's build was configured for. */
export interface OptionalServices {
  hasMaps: boolean;
  hasCrashReports: boolean;
}

/** The `extra` field of app.config.ts, which validates it at build time. */
export interface EmbeddedSettings {
  apiUrl: string;
  android: OptionalServices;
  ios: OptionalServices;
}

export interface DeviceSettings extends OptionalServices {
  apiUrl: string;
}

export function readDeviceSettings(): DeviceSettings {
  const { apiUrl, android, ios } = Constants.expoConfig?.extra as EmbeddedSettings;
  return { apiUrl, ...(Platform.OS === 'ios' ? ios : android) };
}
