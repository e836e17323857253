import type { Page } from '@playwright/test';

export async function submitSignIn(
  page: Page,
  identifier: string,
  password: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Employee ID or e-mail' }).fill(identifier);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Passes the two screens that follow a first sign-in: a new password and the privacy notice. */
export async function completeFirstSignIn(page: Page, temporaryPassword: string): Promise<void> {
  const newPassword = 'kopi pagi di balai';
  await page.getByRole('textbox', { name: 'Temporary password' }).fill(temporaryPassword);
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await page.getByRole('textbox', { name: 'Type it again' }).fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
}
