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

/** Lets the next request to `urlPattern` reach the server, and discards its response. */
export async function dropNextResponse(page: Page, urlPattern: string): Promise<void> {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

export async function confirmApproval(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
}

/** Opens the Approvals tab's oldest application of `applicantName` and approves it. */
export async function approveFromQueue(page: Page, applicantName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByRole('button', { name: applicantName }).first().click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await confirmApproval(page);
  await expect(page.getByText('Application approved')).toBeVisible();
}
