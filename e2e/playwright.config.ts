import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '@tapak/dev/testing/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A zone far from Indonesia exposes any use of the device's own zone.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
