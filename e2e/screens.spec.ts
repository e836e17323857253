import { SCREEN_TABLE } from '../dev/app/testing/screenTable';
import { expect, test } from './support/fixtures';
import { findScreenFaults, navigateInApp, waitForScreen } from './support/screen-checks';
import { seedScreenRecords } from './support/screen-records';

const DISPLAYS = [
  { locale: 'id-ID', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { locale: 'en-US', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

for (const display of DISPLAYS) {
  test.describe(`${display.locale}, ${display.colorScheme}, ${display.viewport.width} px`, () => {
    test.use(display);

    test('every screen is accessible, translated and within the window', async ({
      page,
      server,
      openApp,
      pageErrors,
    }) => {
      test.slow();
      const { viewers, ids } = await seedScreenRecords(server);
      page.on('response', (response) => {
        if (response.status() >= 400) pageErrors.push(`${response.status()} ${response.url()}`);
      });

      let currentViewer;
      for (const [name, [viewer, pathPattern]] of Object.entries(SCREEN_TABLE)) {
        const path = pathPattern.replace(/:(\w+)/g, (_match, idName) => ids[idName]);
        const url = `${server.url}/dev/app${path}`;
        await test.step(name, async () => {
          if (viewer === currentViewer) await navigateInApp(page, url);
          else await openApp(viewers[viewer], { path });
          currentViewer = viewer;
          await waitForScreen(page);

          // The app reports a missing translation as a page error.
          expect
            .soft([...(await findScreenFaults(page)), ...pageErrors.splice(0)], name)
            .toEqual([]);
          expect.soft(page.url(), name).toBe(url);
        });
      }
    });
  });
}

test('a screen opened by its address selects its tab in the side rail', async ({
  page,
  regency,
  openApp,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await openApp(regency.admin, { path: `/people/${regency.official.id}` });

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Manage');
});
