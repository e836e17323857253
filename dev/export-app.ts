// Exports the dev entry to dev/dist, which the dev server serves at /dev/app. Further arguments
// go to `expo export`: `--dev` keeps React's warnings, and `--no-minify` the function names.
import consoleConfig from '@tapak/web/app.json';
import { spawnExpo } from './expo-cli';

// The base URL is part of Metro's cache key, so this export takes the console's.
const expoProcess = spawnExpo(['export', '--platform', 'web', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  env: { TAPAK_DEV_BASE_PATH: consoleConfig.expo.experiments.baseUrl },
});

expoProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
