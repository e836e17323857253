// Exports the dev entry to dev/dist, which the dev server serves at /dev/app. Further arguments
// go to `expo export`: `--dev` keeps React's warnings.
import { spawnExpo } from './expo-cli';

const expoProcess = spawnExpo(
  ['export', '--platform', 'web', '--no-minify', ...process.argv.slice(2)],
  { cwd: import.meta.dirname, env: { TAPAK_DEV_BASE_PATH: '/dev/app' } },
);

expoProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
