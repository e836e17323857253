import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { checkEqual, type CheckResult } from './check-result';
import { type BuildEnv, type Platform, runExpo } from './commands';

/** Source map paths start at the repository's root. */
const PHONE_ENTRY = '/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|web|server|e2e|bench)\/|\/react-native-web\//;

async function listBundledSources(outputDirectory: string): Promise<string[]> {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sources: string[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const json = await readFile(path.join(outputDirectory, fileName), 'utf8');
    sources.push(...(JSON.parse(json) as { sources: string[] }).sources);
  }
  return sources;
}

/** Exports the release bundle to `outputDirectory`, and checks its source map's file list. */
export async function checkBundle(
  platform: Platform,
  env: BuildEnv,
  outputDirectory: string,
): Promise<CheckResult[]> {
  // Hermes's bytecode compiler has no build for Linux on Arm.
  const flags = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  await runExpo(['export', '--platform', platform, ...flags], env);
  const sources = await listBundledSources(outputDirectory);

  return [
    checkEqual('contains the phone entry', sources.includes(PHONE_ENTRY), true),
    checkEqual(
      `has nothing from dev/, web/ or server/ among its ${sources.length} files`,
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    ),
  ];
}
