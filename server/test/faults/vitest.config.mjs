import { defineConfig } from 'vitest/config';

// These tests start and kill built servers, so they are slow and run apart from `npm test`.
export default defineConfig({
  test: {
    include: ['server/test/faults/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 180_000, interval: 20 } },
  },
});
