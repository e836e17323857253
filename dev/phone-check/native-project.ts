import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { type BuildEnv, type Platform, runAutolinking, runExpo } from './commands';

export interface LinkedLibrary {
  name: string;
  /** Empty on iOS. */
  gradleDirectories: string[];
}

/** What `expo prebuild` and autolinking would produce, computed without a native toolchain. */
export interface NativeProject {
  config: ExpoConfig;
  manifest: AndroidConfig.Manifest.AndroidManifest;
  infoPlist: InfoPlist;
  entitlements: Record<string, unknown>;
  libraries: Record<Platform, LinkedLibrary[]>;
}

interface Introspection extends ExpoConfig {
  _internal: {
    modResults: {
      android: Pick<NativeProject, 'manifest'>;
      ios: Pick<NativeProject, 'infoPlist' | 'entitlements'>;
    };
  };
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

async function listLinkedLibraries(platform: Platform, env: BuildEnv): Promise<LinkedLibrary[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking<ExpoModules>('resolve', platform, env),
    runAutolinking<ReactNativeModules>('react-native-config', platform, env),
  ]);
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      gradleDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      gradleDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}

export async function inspectNativeProject(env: BuildEnv): Promise<NativeProject> {
  const [configJson, android, ios] = await Promise.all([
    runExpo(['config', '--type', 'introspect', '--json'], env),
    listLinkedLibraries('android', env),
    listLinkedLibraries('ios', env),
  ]);
  const config = JSON.parse(configJson) as Introspection;
  const { modResults } = config._internal;
  return {
    config,
    manifest: modResults.android.manifest,
    infoPlist: modResults.ios.infoPlist,
    entitlements: modResults.ios.entitlements,
    libraries: { android, ios },
  };
}

export function isLinked(project: NativeProject, platform: Platform, name: string): boolean {
  return project.libraries[platform].some((library) => library.name === name);
}
