// `npm run check:phone`: checks all of a phone build that needs no Android or Apple SDK.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroid } from './android';
import { checkBundle } from './bundle';
import type { CheckResult } from './check-result';
import { type BuildEnv, PLATFORMS } from './commands';
import { checkIos } from './ios';
import { inspectNativeProject } from './native-project';

/** The empty values override the shell's variables and mobile/.env. */
const MINIMAL_ENV: BuildEnv = {
  TAPAK_API_URL: 'https://tapak.example',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
  FIREBASE_ANDROID_FILE: '',
  FIREBASE_IOS_FILE: '',
};

async function createFullEnv(directory: string): Promise<BuildEnv> {
  const androidFile = path.join(directory, 'google-services.json');
  const iosFile = path.join(directory, 'GoogleService-Info.plist');
  await writeFile(androidFile, '{}');
  await writeFile(iosFile, '<plist version="1.0"><dict></dict></plist>');
  return {
    ...MINIMAL_ENV,
    GOOGLE_MAPS_ANDROID_KEY: 'example-android-key',
    GOOGLE_MAPS_IOS_KEY: 'example-ios-key',
    FIREBASE_ANDROID_FILE: androidFile,
    FIREBASE_IOS_FILE: iosFile,
  };
}

function reportResults(title: string, results: CheckResult[]): void {
  console.log(title);
  for (const { description, failure } of results) {
    console.log(failure ? `  FAIL ${description}: ${failure}` : `  ok   ${description}`);
    if (failure) process.exitCode = 1;
  }
}

async function checkNativeProjects(variantName: string, env: BuildEnv): Promise<void> {
  const project = await inspectNativeProject(env);
  reportResults(`android project, ${variantName}`, await checkAndroid(project, env));
  reportResults(`ios project, ${variantName}`, checkIos(project, env));
}

async function checkPhoneBuilds(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tapak-phone-check-'));
  try {
    await checkNativeProjects('without Maps and Firebase', MINIMAL_ENV);
    await checkNativeProjects('with Maps and Firebase', await createFullEnv(temporaryDirectory));
    for (const platform of PLATFORMS) {
      const outputDirectory = path.join(temporaryDirectory, platform);
      reportResults(
        `${platform} bundle`,
        await checkBundle(platform, MINIMAL_ENV, outputDirectory),
      );
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

void checkPhoneBuilds();
