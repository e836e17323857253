import { createTestVillage } from '@tapak/dev/testing/test-regency';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { expect, test } from './support/fixtures';

async function chooseOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test.describe('at a desk', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test("a new user's temporary password is shown once and signs in", async ({
    page,
    server,
    regency,
    openConsole,
  }) => {
    await openConsole(regency.admin, '/manage/users');
    await page.getByRole('button', { name: 'New user' }).click();
    await page.getByRole('textbox', { name: 'Full name' }).fill('Wahyu Nugraha');
    await page.getByRole('textbox', { name: 'Position' }).fill('Kasi Pelayanan');
    await chooseOption(page, 'Village', 'Sukamaju');
    await page.getByRole('button', { name: 'Create account' }).click();
    const employeeId = await page.getByTestId('issued-employee-id').innerText();
    const password = await page.getByTestId('temporary-password').innerText();

    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByRole('heading', { name: 'Wahyu Nugraha' })).toBeVisible();
    await expect(page.getByText(password)).toHaveCount(0);
    await createApiClient(server).post('/auth/login', { employeeId, password }).expect(200);
  });

  test('a transfer is read back in words in the audit trail', async ({
    page,
    server,
    regency,
    openConsole,
  }) => {
    await createTestVillage(server, regency.subdistrictId, { name: 'Mekarsari' });
    await openConsole(regency.admin, `/people/${regency.official.id}`);
    await page.getByRole('button', { name: 'Transfer or change role' }).click();
    await chooseOption(page, 'Village', 'Mekarsari');
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await page.getByRole('button', { name: 'Audit trail' }).click();
    await page.getByRole('button', { name: 'Transferred' }).click();

    await expect(page.getByRole('dialog')).toContainText(
      /Before\s*Sukamaju \(Tanjung\)\s*After\s*Mekarsari \(Tanjung\)\s*Effective from\s*31 Jan 2027/,
    );
  });

  test('a deactivated account is reactivated from its record', async ({
    page,
    regency,
    openConsole,
  }) => {
    await openConsole(regency.admin, `/people/${regency.official.id}`);
    await page.getByRole('button', { name: 'Deactivate' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
    await page.getByRole('button', { name: 'Reactivate' }).click();
    await expect(page.getByRole('heading', { name: 'Reactivate' })).toBeVisible();

    await page.getByRole('button', { name: 'Reactivate' }).click();

    await expect(page.getByText('Active', { exact: true })).toBeVisible();
  });
});

test("a Secretary updates an Official's record from the directory", async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.secretary, { path: '/profile' });
  await page.getByRole('button', { name: 'Staff directory' }).click();
  await page.getByRole('button', { name: regency.official.fullName }).click();
  await page.getByRole('button', { name: 'Edit personnel record' }).click();
  await page.getByRole('textbox', { name: 'NIK' }).fill('3599 0145 0985 0001');

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('3599014509850001')).toBeVisible();
});

test('the audit trail ignores a malformed date in its address', async ({
  page,
  regency,
  openApp,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await openApp(regency.admin, { path: '/manage/audit-trail?startDate=abc&endDate=2020-01-31' });

  await expect(page.getByRole('button', { name: 'From: Choose' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'To: 31 Jan 2020' })).toBeVisible();
  await expect(page.getByText('Nothing matches your search')).toBeVisible();
});
