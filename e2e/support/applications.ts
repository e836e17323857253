import { expect, type Page } from '@playwright/test';
import type { TestFile } from '@tapak/dev/testing/applications';

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  await page.locator('input[type=date]').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function attachPdfs(page: Page, files: TestFile[]): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Files' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: 'application/pdf', buffer: bytes })),
  );
}

/** Opens the Approvals tab's only application and approves it. */
export async function approveFromQueue(page: Page, applicantName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByRole('button', { name: applicantName }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Application approved')).toBeVisible();
}
