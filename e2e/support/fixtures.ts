import { expect, test as base } from '@playwright/test';
import { createTestRegency, type TestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer, type TestServer } from '@tapak/dev/testing/test-server';
import { installStandIns, type StandInOptions, type StandIns } from './stand-ins';

interface OpenOptions extends StandInOptions {
  /** A screen's address, such as `/history`. */
  path?: string;
}

type SignedInUser = { token: string } | null;

interface TestFixtures {
  /** A new regency for this test. See `createTestRegency`. */
  regency: TestRegency;
  /** Opens the dev entry, signed in as `user`, or signed out for null. */
  openApp(user: SignedInUser, options?: OpenOptions): Promise<StandIns>;
  openConsole(user: SignedInUser, path?: string): Promise<void>;
  /** Fails any test during which the page logs an error. */
  pageErrors: string[];
}

// Chromium logs this for every refusal and every request made offline, which tests cause on purpose.
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource/;

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  regency: async ({ server }, provide) => provide(await createTestRegency(server)),
  openApp: ({ page, server }, provide) =>
    provide(async (user, { path = '/', ...settings } = {}) => {
      const standIns = await installStandIns(page, { token: user?.token, ...settings });
      await page.goto(`${server.url}/dev/app${path}`);
      return standIns;
    }),
  openConsole: ({ page, server }, provide) =>
    provide(async (user, path = '/') => {
      await installStandIns(page, { token: user?.token });
      await page.goto(`${server.url}/app${path}`);
    }),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
          errors.push(message.text());
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
