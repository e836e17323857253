// Exports the desk console to web/dist, which the server serves at /app.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

const { status } = spawnSync(process.execPath, [expoCliPath, 'export', '--platform', 'web'], {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

process.exitCode = status ?? 1;
