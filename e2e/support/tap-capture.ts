import type { Page } from '@playwright/test';

/** Goes from Home to the confirmation step of Tap Capture. */
export async function captureSelfie(page: Page, buttonName: 'Tap In' | 'Tap Out'): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Continue to selfie' }).click();
  await page.getByRole('button', { name: 'Take selfie' }).click();
}

export async function submitTap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Submit' }).click();
}
