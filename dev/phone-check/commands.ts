import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { spawnExpo } from '../expo-cli';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];
export type BuildEnv = Record<string, string>;

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

async function readOutput(child: ChildProcess): Promise<string> {
  const [output, [exitCode]] = await Promise.all([
    child.stdout ? text(child.stdout) : '',
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}\n${output}`);
  }
  return output;
}

/** Runs the Expo CLI on the phone app, and resolves to its standard output. */
export function runExpo(args: string[], env: BuildEnv): Promise<string> {
  return readOutput(
    spawnExpo(args, { cwd: MOBILE_DIRECTORY, env, stdio: ['ignore', 'pipe', 'inherit'] }),
  );
}

/** Runs the autolinking command that Gradle and CocoaPods run, and resolves to its JSON output. */
export async function runAutolinking<Output>(
  command: 'resolve' | 'react-native-config',
  platform: Platform,
  env: BuildEnv,
): Promise<Output> {
  const args = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
  const child = spawn(process.execPath, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return JSON.parse(await readOutput(child)) as Output;
}
