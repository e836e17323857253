import { seedAttendance } from '@tapak/dev/testing/taps';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

test('acceptance 12: empty start', async ({ page, server, regency, openApp }) => {
  server.setTime('2027-02-10 09:00');
  const newUser = await createTestUser(server, 'official', regency.villageId);
  await openApp(null);
  await submitSignIn(page, newUser.employeeId, newUser.password);

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('No attendance yet')).toBeVisible();
});

test.describe('after a month with three late days and two absences', () => {
  test.beforeEach(async ({ server, regency }) => {
    await seedAttendance(server, regency.official, '2027-02-26', {
      '2027-02-02': { in: '08:25' },
      '2027-02-03': { in: '08:25' },
      '2027-02-04': { in: '08:25' },
      '2027-02-08': null,
      '2027-02-09': null,
    });
    await server.advanceTo('2027-03-01 07:00');
  });

  test('History shows the sum behind the deduction', async ({ page, regency, openApp }) => {
    await openApp(regency.official, { path: '/history' });

    await page.getByRole('button', { name: 'Previous month' }).click();

    await expect(page.getByRole('group', { name: 'Attendance: 90.0%' })).toBeVisible();
    await expect(page.getByText('3 late × 0.5 + 2 absent × 2 = 5.5%')).toBeVisible();
  });

  test('the month and its thumbnails take less than 100 KB', async ({ page, regency, openApp }) => {
    const byteCounts = [];
    page.on('requestfinished', async (request) => {
      if (!/^\/(history|media)/.test(new URL(request.url()).pathname)) return;
      const { responseHeadersSize, responseBodySize } = await request.sizes();
      byteCounts.push(responseHeadersSize + responseBodySize);
    });

    await openApp(regency.official, { path: '/history?month=2027-02' });

    const thumbnailCount = 18;
    await expect.poll(() => byteCounts.length).toBe(1 + thumbnailCount);
    expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(100 * 1024);
  });

  test('a double tap enlarges an open selfie', async ({ page, regency, openApp }) => {
    await openApp(regency.official, { path: '/history/days/2027-02-02' });
    await page.getByRole('button', { name: 'View the Tap In selfie' }).click();
    const viewer = page.getByRole('dialog');

    await viewer.dblclick();

    const getSelfieWidth = async () => (await viewer.getByRole('img').boundingBox())?.width;
    await expect.poll(getSelfieWidth).toBeGreaterThan(2 * page.viewportSize().width);
  });

  test('the address of a day survives a reload, and Back returns to its month', async ({
    page,
    regency,
    openApp,
  }) => {
    await openApp(regency.official, { path: '/history?month=2027-02' });
    await page.getByRole('button', { name: 'Tue, 2 Feb' }).click();
    await expect(page).toHaveURL(/days\/2027-02-02$/);

    await page.reload();
    await expect(page.getByText('08:25 WIB')).toBeVisible();
    await page.goBack();

    await expect(page.getByRole('button', { name: 'Tue, 2 Feb' })).toBeVisible();
  });
});
