import { LANGUAGES } from '@tapak/core/language';
import { checkEqual, type CheckResult } from './check-result';
import type { BuildEnv } from './commands';
import { isLinked, type NativeProject } from './native-project';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listUsageKeys(entries: object): string[] {
  return Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY)
    .toSorted();
}

function checkPermissionTexts({ config }: NativeProject, language: string): CheckResult {
  const locale = config.locales?.[language];
  const usageKeys = typeof locale === 'object' ? listUsageKeys(locale.ios) : [];
  return checkEqual(`explains each permission in "${language}"`, usageKeys, EXPECTED_USAGE_KEYS);
}

export function checkIos(project: NativeProject, env: BuildEnv): CheckResult[] {
  const { infoPlist, entitlements } = project;

  return [
    checkEqual(
      'has only the permission texts that it needs',
      listUsageKeys(infoPlist),
      EXPECTED_USAGE_KEYS,
    ),
    ...LANGUAGES.map((language) => checkPermissionTexts(project, language)),
    checkEqual(
      'refuses cleartext HTTP beyond the local network',
      infoPlist.NSAppTransportSecurity,
      {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    ),
    checkEqual('has no background mode', infoPlist.UIBackgroundModes, undefined),
    checkEqual('has no push entitlement', entitlements['aps-environment'], undefined),
    checkEqual(
      'links the simulated-location detector',
      isLinked(project, 'ios', 'react-native-turbo-mock-location-detector'),
      true,
    ),
    checkEqual(
      'has the Maps key only if it is set',
      infoPlist.GMSApiKey ?? '',
      env.GOOGLE_MAPS_IOS_KEY,
    ),
    checkEqual(
      'links Crashlytics only if it is configured',
      isLinked(project, 'ios', '@react-native-firebase/crashlytics'),
      env.FIREBASE_IOS_FILE !== '',
    ),
    checkEqual('tells the app which services it has', project.config.extra?.ios, {
      hasMaps: env.GOOGLE_MAPS_IOS_KEY !== '',
      hasCrashReports: env.FIREBASE_IOS_FILE !== '',
    }),
  ];
}
