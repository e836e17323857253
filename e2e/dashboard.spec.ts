import { seedRegion } from '@tapak/dev/sample/builders';
import { seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestVillage } from '@tapak/dev/testing/test-regency';
import { expect, test } from './support/fixtures';

test('Acceptance check 9: monthly figures', async ({ page, server, regency, openApp }) => {
  const { head, secretary } = regency;
  const leave = await secretary
    .post('/leave')
    .field({
      type: 'permission',
      startDate: '2027-02-10',
      endDate: '2027-02-10',
      reason: 'A wedding in the family',
    })
    .expect(200);
  await head.post(`/leave/${leave.body.id}/decision`, { decision: 'approved' }).expect(200);
  await seedAttendance(server, secretary, '2027-02-28', {
    '2027-02-02': { in: '08:25' },
    '2027-02-03': { in: '08:25' },
    '2027-02-04': { in: '08:25' },
    '2027-02-15': null,
    '2027-02-16': null,
  });
  await server.advanceTo('2027-03-01 08:00');

  await openApp(head, { path: '/dashboard' });
  await page.getByRole('radio', { name: /^February 2027/ }).click();

  await expect(page.getByRole('button', { name: secretary.fullName })).toHaveText(
    /90\.0%\s*5\.5%$/,
  );
});

test('Acceptance check 11: Monitor scope', async ({ page, server, regency, openApp }) => {
  await createTestVillage(server, regency.subdistrictId, { name: 'Mekarsari' });
  const otherSubdistrictId = await server.transact((tx) =>
    seedRegion(tx, { type: 'subdistrict', name: 'Karangrejo', parentId: regency.regencyId }),
  );
  await createTestVillage(server, otherSubdistrictId, { name: 'Sidomulyo' });
  const anyVillageName = /Mekarsari|Sukamaju|Sidomulyo/;
  const expectedNames = [/Mekarsari/, /Sukamaju/];

  await openApp(regency.monitor);
  await expect(page.getByRole('button', { name: anyVillageName })).toHaveText(expectedNames);

  await page.getByRole('button', { name: 'Choose a village' }).click();
  await expect(page.getByRole('radio', { name: anyVillageName })).toHaveText(expectedNames);

  await page.getByRole('radio', { name: 'Mekarsari' }).click();
  await expect(page.getByRole('heading', { name: 'Desa Mekarsari' })).toBeVisible();
});

test("the console opens down from the regency to a late person's day", async ({
  page,
  server,
  regency,
  openConsole,
}) => {
  server.setTime('2027-02-01 08:25');
  await sendTap(server, regency.official, 'in').expect(200);
  await page.setViewportSize({ width: 1280, height: 800 });

  await openConsole(regency.admin);
  await page.getByRole('button', { name: /^Tanjung/ }).click();
  await page.getByRole('button', { name: /^Sukamaju/ }).click();
  await expect(page.getByRole('heading', { name: 'Desa Sukamaju' })).toBeVisible();
  await page.getByRole('button', { name: 'Late: 1' }).click();
  await page.getByRole('button', { name: /08:25 · \+15 min/ }).click();

  await expect(page.getByRole('button', { name: 'Review tap' })).toBeVisible();
});

for (const width of [320, 390]) {
  test(`a column heading sorts the officials at ${width} px`, async ({
    page,
    server,
    regency,
    openApp,
  }) => {
    await seedAttendance(server, regency.official, '2027-02-01');
    await server.advanceTo('2027-02-02 07:00');
    await page.setViewportSize({ width, height: 800 });
    await openApp(regency.head, { path: '/dashboard' });

    await page.getByRole('button', { name: 'Sort by Deduction' }).click();

    await expect(page.getByRole('button', { name: /%$/ }).first()).toContainText(
      regency.official.fullName,
    );
  });
}

test('a bad month is named, and the running month is shown', async ({ page, regency, openApp }) => {
  await openApp(regency.head, { path: '/dashboard?month=2027-13' });

  await expect(page.getByText('does not exist, so January 2027 is shown')).toBeVisible();
});

test('a month with no data says so', async ({ page, regency, openApp }) => {
  await openApp(regency.head, { path: '/dashboard?month=2026-05' });

  await expect(page.getByText('No attendance for May 2026')).toBeVisible();
});

test('a region out of scope says so', async ({ page, regency, openApp }) => {
  await openApp(regency.monitor, { path: `/regions/${regency.regencyId}` });

  await expect(page.getByText('This region is not available to you')).toBeVisible();
});

test.describe('in Indonesian', () => {
  test.use({ locale: 'id-ID' });

  test("a village has the regency's own word", async ({ page, server, regency, openApp }) => {
    await server.db.query(
      `UPDATE regency_settings SET terms = terms || '{"village": "Gampong"}' WHERE regency_id = $1`,
      [regency.regencyId],
    );

    await openApp(regency.monitor);

    await expect(page.getByRole('button', { name: 'Pilih gampong' })).toBeVisible();
  });
});
