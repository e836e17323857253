import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

test('a wrong password shows "Incorrect credentials"', async ({ page, regency, openApp }) => {
  await openApp(null);

  await submitSignIn(page, regency.official.employeeId, 'not the password');

  await expect(page.getByRole('alert')).toContainText('Incorrect credentials');
});

test('an address opened while signed out opens after sign-in', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(null, { path: '/schedule' });

  await submitSignIn(page, regency.official.employeeId, regency.official.password);

  await expect(page.getByRole('heading', { name: 'This week’s schedule' })).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, regency, openApp }) => {
  await openApp(regency.official, { path: '/profile' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await regency.official.get('/me')).status).toBe(401);
});

test('a form asks before it discards typed text', async ({ page, regency, openApp }) => {
  await openApp(regency.official, { path: '/profile/password' });
  const passwordInput = page.getByRole('textbox', { name: 'New password' });
  await passwordInput.fill('half typed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(passwordInput).toHaveValue('half typed');
});

test('a saved password change returns to Profile without asking', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.official, { path: '/profile' });
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(regency.official.password);
  await page.getByRole('textbox', { name: 'New password' }).fill('kopi pagi di balai');
  await page.getByRole('textbox', { name: 'Type it again' }).fill('kopi pagi di balai');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('a form asks before a reload discards typed text', async ({ page, regency, openApp }) => {
  await openApp(regency.official, { path: '/profile/password' });
  const passwordInput = page.getByRole('textbox', { name: 'New password' });
  await passwordInput.pressSequentially('half');
  const dialogPromise = page.waitForEvent('dialog');

  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialogPromise).dismiss();

  await expect(passwordInput).toHaveValue('half');
});

test("the browser's Back works before the session is verified", async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.official);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page).toHaveURL(/history$/);
  const heldRoutes = [];
  await page.route('**/me', (route) => heldRoutes.push(route));
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();

  await page.goBack();
  await heldRoutes[0].continue();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});
