import { expect, test } from './support/fixtures';

test('a date dialog over a sheet takes the keyboard, and returns it to its field', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.admin, { path: `/people/${regency.official.id}` });
  await page.getByRole('button', { name: 'Deactivate' }).click();
  const dateField = page.getByRole('button', { name: /^Last .*: / });
  await dateField.press('Enter');
  await expect(page.locator('input[type=date]')).toBeFocused();

  await page.keyboard.press('Enter');

  await expect(dateField).toBeFocused();
});

test('an arrow key selects the next option of a radio group, and wraps around', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.official, { path: '/leave/new' });

  await page.getByRole('radio', { name: 'Permission' }).press('ArrowLeft');

  const lastOption = page.getByRole('radio', { name: 'Official Duty' });
  await expect(lastOption).toBeChecked();
  await expect(lastOption).toBeFocused();
});

test('an arrow key in a sheet of options moves the focus without choosing', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.head, { path: `/acting-approvers/${regency.villageId}/head` });
  await page.getByRole('button', { name: 'Official: Choose' }).click();
  const options = page.getByRole('dialog').getByRole('radio');

  await options.first().press('ArrowDown');

  await expect(options.nth(1)).toBeFocused();
  await expect(options.nth(1)).not.toBeChecked();
});

test('Tab stops once at each control of a form', async ({ page, regency, openApp }) => {
  await openApp(regency.official, { path: '/leave/new' });

  await page.getByRole('button', { name: 'Back' }).press('Tab');
  await expect(page.getByRole('radio', { name: 'Permission' })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Start date' })).toBeFocused();
});

test('the keyboard scrolls a screen that holds only text', async ({ page, regency, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(regency.official, { path: '/profile/privacy' });

  await page.getByRole('button', { name: 'Back' }).press('Tab');
  await page.keyboard.press('End');

  await expect(page.getByRole('heading', { name: 'Outside services' })).toBeInViewport();
});
