import { fetchDay } from '@tapak/dev/testing/taps';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 40;

test.use({ viewport: { width: 1280, height: 800 } });

async function focusByTab(page, role, name) {
  const control = page.getByRole(role, { name });
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} Tab presses did not reach the ${role} named "${name}"`);
}

async function activateByKeyboard(page, role, name) {
  await focusByTab(page, role, name);
  await page.keyboard.press('Enter');
}

test('a dispensation is granted by keyboard alone', async ({
  page,
  server,
  regency,
  openConsole,
}) => {
  await server.advanceTo('2027-02-01 17:00');
  await openConsole(regency.admin);

  await activateByKeyboard(page, 'tab', 'Manage');
  await activateByKeyboard(page, 'button', 'Dispensations');
  await activateByKeyboard(page, 'button', 'New dispensation');
  await activateByKeyboard(page, 'button', 'Region:');
  await activateByKeyboard(page, 'radio', 'Sukamaju');
  await focusByTab(page, 'textbox', 'Reason');
  await page.keyboard.type('Menara BTS roboh');
  await activateByKeyboard(page, 'button', 'Grant dispensation');

  await expect(page.getByRole('button', { name: 'Menara BTS roboh' })).toBeVisible();
  expect((await fetchDay(regency.official, '2027-02-01')).status).toBe('present');
});

test("a list's search survives opening a record, a reload and Back", async ({
  page,
  regency,
  openConsole,
}) => {
  const searchField = page.getByLabel('Name, ID or village', { exact: true });
  await openConsole(regency.admin, '/manage/users');
  await searchField.fill('siti');
  await expect(page).toHaveURL(/search=siti/);
  await page.getByRole('button', { name: regency.official.fullName }).click();
  await expect(page).toHaveURL(/people/);

  await page.reload();
  await expect(page.getByRole('heading', { name: regency.official.fullName })).toBeVisible();
  await page.goBack();

  await expect(searchField).toHaveValue('siti');
});

test('a cleared filter stays cleared after a reload', async ({ page, regency, openConsole }) => {
  await openConsole(regency.admin, '/manage/users?role=head');
  await page.getByRole('button', { name: 'Clear Role' }).click();
  await expect(page).not.toHaveURL(/head/);

  await page.reload();

  await expect(page.getByRole('button', { name: regency.official.fullName })).toBeVisible();
});

test('one press copies the employee ID and the temporary password', async ({
  page,
  context,
  regency,
  openConsole,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConsole(regency.secretary, `/people/${regency.official.id}`);
  await page.getByRole('button', { name: 'Reset password' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  const password = await page.getByTestId('temporary-password').innerText();

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `Employee ID: ${regency.official.employeeId}\nTemporary password: ${password}\n`,
  );
});
