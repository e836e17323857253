import { fileURLToPath } from 'node:url';

// `src/` and the bundles in `dist/` are siblings, so these paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));
export const BUILT_WORKER_URL = new URL('../dist/worker.js', import.meta.url);
