// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { parseBuildSettings, type PlatformSettings } from './config/buildSettings';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  IOS_PERMISSION_TEXTS,
} from './config/permissions';
import { version } from './package.json';
import type { EmbeddedSettings, OptionalServices } from './src/device/embeddedSettings';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/shared/theme/palette';

const settings = parseBuildSettings(process.env);

function toOptionalServices(platform: PlatformSettings): OptionalServices {
  return {
    hasMaps: platform.mapsApiKey !== undefined,
    hasCrashReports: platform.firebaseConfigPath !== undefined,
  };
}

const extra: EmbeddedSettings = {
  apiUrl: settings.apiUrl,
  android: toOptionalServices(settings.android),
  ios: toOptionalServices(settings.ios),
};

const plugins: ExpoConfig['plugins'] = [
  ['./plugins/withAccentColor.ts', { light: LIGHT_PALETTE.primary, dark: DARK_PALETTE.primary }],
  './plugins/withLauncherQuery.ts',
  './plugins/withoutRemotePush.ts',
  [
    'expo-build-properties',
    {
      android: { usesCleartextTraffic: false },
      ios: extra.ios.hasCrashReports
        ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
        : {},
    },
  ],
  [
    'expo-camera',
    { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  // Otherwise a phone set to Arabic mirrors the layout around Indonesian text.
  ['expo-localization', { supportsRTL: false }],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PALETTE.primary }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#0B2A52',
      dark: { image: './assets/splash-icon.png', backgroundColor: '#0A1830' },
    },
  ],
  [
    'react-native-maps',
    {
      androidGoogleMapsApiKey: settings.android.mapsApiKey,
      iosGoogleMapsApiKey: settings.ios.mapsApiKey,
    },
  ],
  '@react-native-vector-icons/material-design-icons',
  './plugins/withCrashlytics.ts',
];

const config: ExpoConfig = {
  name: 'Tapak',
  slug: 'tapak',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_PALETTE.primary,
  icon: './assets/icon.png',
  locales: { id: { ios: IOS_PERMISSION_TEXTS.id }, en: { ios: IOS_PERMISSION_TEXTS.en } },
  android: {
    package: settings.applicationId,
    versionCode: settings.buildNumber,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    googleServicesFile: settings.android.firebaseConfigPath,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  ios: {
    bundleIdentifier: settings.applicationId,
    buildNumber: String(settings.buildNumber),
    googleServicesFile: settings.ios.firebaseConfigPath,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.id,
      CFBundleDevelopmentRegion: 'id',
      CFBundleAllowMixedLocalizations: true,
      // A development build loads its bundle from Metro on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins,
  extra,
};

export default config;
