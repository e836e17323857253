import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/{database,openapi,sample,server}/**/*.test.ts'],
          globalSetup: 'dev/testing/template-database.ts',
        },
      },
    ],
    exclude: ['**/node_modules/**', 'server/test/faults/**'],
    // No test replaces a module, so the files of one worker can share their imports.
    isolate: false,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone on the other side of the date line exposes any use of the process's own zone.
    env: { TZ: 'America/Los_Angeles' },
  },
});
