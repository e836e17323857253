import { existsSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_PERMISSIONS } from '@tapak/mobile/config/permissions';
import configPlugins from 'expo/config-plugins';
import { checkEqual, type CheckResult } from './check-result';
import type { BuildEnv } from './commands';
import { isLinked, type NativeProject } from './native-project';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

/** Merges the app's and the linked libraries' permissions. Maven dependencies are not included. */
async function listMergedPermissions(project: NativeProject): Promise<string[]> {
  const libraryManifests = await Promise.all(
    project.libraries.android
      .flatMap((library) => library.gradleDirectories)
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const declarations = [project.manifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);

  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
  }
  return [...names].toSorted();
}

export async function checkAndroid(project: NativeProject, env: BuildEnv): Promise<CheckResult[]> {
  const { manifest } = project;
  const application = getMainApplicationOrThrow(manifest).$;
  const queriesLauncherApps = manifest.manifest.queries
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.category ?? [])
    .some((category) => category.$['android:name'] === 'android.intent.category.LAUNCHER');

  return [
    checkEqual(
      'requests only the permissions in use',
      await listMergedPermissions(project),
      ANDROID_PERMISSIONS.toSorted(),
    ),
    checkEqual('refuses cleartext HTTP', application['android:usesCleartextTraffic'], 'false'),
    checkEqual('allows no backup', application['android:allowBackup'], 'false'),
    checkEqual(
      'excludes the token from device transfers',
      application['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    ),
    checkEqual(
      'does not start Firebase messaging',
      getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'),
      'false',
    ),
    checkEqual('links the mock-apps module', isLinked(project, 'android', 'mock-apps'), true),
    checkEqual('links the exact-alarms module', isLinked(project, 'android', 'exact-alarms'), true),
    checkEqual('can see launcher apps', queriesLauncherApps, true),
    checkEqual(
      'has the Maps key only if it is set',
      getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY') ?? '',
      env.GOOGLE_MAPS_ANDROID_KEY,
    ),
    checkEqual(
      'links Crashlytics only if it is configured',
      isLinked(project, 'android', '@react-native-firebase/crashlytics'),
      env.FIREBASE_ANDROID_FILE !== '',
    ),
    checkEqual('tells the app which services it has', project.config.extra?.android, {
      hasMaps: env.GOOGLE_MAPS_ANDROID_KEY !== '',
      hasCrashReports: env.FIREBASE_ANDROID_FILE !== '',
    }),
  ];
}
