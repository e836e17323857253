import type { Page } from '@playwright/test';
import { createImportedRegency, readSlipPages, REGION_LINES } from '@tapak/dev/testing/imports';
import { createEmptyRegency } from '@tapak/dev/testing/test-regency';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { expect, test } from './support/fixtures';
import { completeFirstSignIn, submitSignIn } from './support/sign-in';
import { captureSelfie, submitTap } from './support/tap-capture';

const OFFICE_LINES = ['Kode Desa;Lintang;Bujur', '3390012002;-7,1203;112,4156'];
const STAFF_LINES = ['PERANGKAT DESA KARANG ANYAR;', 'Nama;Jabatan', 'Siti Aminah;Kaur Keuangan'];

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function chooseFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'daftar.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

async function chooseStartDate(page: Page, date: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Start date/ })
    .click();
  await page.locator('input[type=date]').fill(date);
  await page.locator('input[type=date]').press('Enter');
}

test('an empty regency reaches its first tap, and nobody is absent before the start date', async ({
  page,
  server,
  openApp,
}) => {
  test.slow();
  const { admin, regencyId } = await createEmptyRegency(server, '33.90');
  await openApp(admin, { path: '/manage/readiness' });

  await test.step('import regions, offices and staff', async () => {
    await pressButton(page, 'Import regions');
    await chooseFile(page, REGION_LINES);
    await pressButton(page, 'Import 5 records');
    await pressButton(page, 'Next: import offices');
    await chooseFile(page, OFFICE_LINES);
    await pressButton(page, 'Import 1 record');
    await pressButton(page, 'Next: import staff');
    await chooseFile(page, STAFF_LINES);
    await pressButton(page, 'Import 1 record');
    await expect(page.getByText('Import finished')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('set a schedule for all and a start date', async () => {
    await pressButton(page, 'Villages with no schedule');
    await pressButton(page, 'Set a schedule for all');
    await pressButton(page, 'Choose a region');
    await page.getByRole('radio', { name: 'Whole regency' }).click();
    await pressButton(page, 'Apply to 3 villages');
    await expect(page.getByText('Nothing is left to do here.')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Villages with no start date');
    await pressButton(page, 'Set the start date');
    await chooseStartDate(page, '2027-02-04');
    await pressButton(page, 'Save');
    await expect(page.getByText('Start date set for 1 village')).toBeVisible();
  });

  await test.step('print a slip and sign in with it', async () => {
    const standIns = await openApp(admin, { path: '/manage/slips' });
    await pressButton(page, 'Sub-district');
    await page.getByRole('radio', { name: 'Tanjung' }).click();
    await pressButton(page, 'Print 1 slip');
    await expect.poll(() => standIns.readSharedFiles()).toHaveLength(1);
    const [pdf] = await standIns.readSharedFiles();
    const [slip] = (await readSlipPages(pdf.bytes)).flat();

    await openApp(null);
    await submitSignIn(page, slip.employeeId, slip.password);
    await completeFirstSignIn(page, slip.password);
    await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  });

  await test.step('tap in on the start date, three work days later', async () => {
    await server.advanceTo('2027-02-04 07:55');
    await page.reload();
    await captureSelfie(page, 'Tap In');
    await submitTap(page);
    await expect(page.getByRole('button', { name: 'Tap Out' })).toBeVisible();
  });

  const countedDays = await server.db.query(
    `SELECT date, status FROM daily_records JOIN villages_in($1) USING (village_id) WHERE status <> 'off'`,
    [regencyId],
  );
  expect(countedDays).toEqual([{ date: '2027-02-04', status: 'present' }]);
});

test('a staff list that names no village asks for one', async ({ page, server, openApp }) => {
  const { admin } = await createImportedRegency(server);
  await openApp(admin, { path: '/manage/import?kind=staff' });
  await chooseFile(page, STAFF_LINES.slice(1));
  await pressButton(page, 'Village of this file');
  await page.getByRole('radio', { name: 'Karang Anyar' }).click();
  await expect(page.getByText('Kaur Keuangan · Karang Anyar, Tanjung')).toBeVisible();
});

test('a pin proposed at the office becomes the office once approved', async ({
  page,
  server,
  openApp,
}) => {
  const { admin, getRegionId } = await createImportedRegency(server);
  await openApp(await createTestUser(server, 'secretary', getRegionId('33.90.01.2002')));
  await pressButton(page, 'Propose the office pin');
  await pressButton(page, 'Propose this spot');
  await expect(page.getByText('waiting for the Administrator')).toBeVisible();

  await openApp(admin, { path: '/manage/pin-proposals' });
  await page.getByRole('checkbox', { name: 'Karang Anyar' }).click();
  await pressButton(page, 'Approve');
  await chooseStartDate(page, '2027-02-08');
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('No proposal is waiting')).toBeVisible();
  expect((await admin.get('/admin/offices')).body.items).toMatchObject([
    { startsOn: '2027-02-08' },
  ]);
});
