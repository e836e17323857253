import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The root's tsconfig files cover every workspace.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI without network access. `options.env` adds to this process's environment. */
export function spawnExpo(args: string[], options: SpawnOptions): ChildProcess {
  return spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
      env: { ...process.env, ...EXPO_ENV, ...options.env },
    },
  );
}
