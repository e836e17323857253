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
