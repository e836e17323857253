import { createPdfOfSize, RENAMED_EXECUTABLE, TEST_PDF } from '@tapak/dev/testing/applications';
import { attachPdfs, dropNextResponse, pickDate } from './support/applications';
import { expect, test } from './support/fixtures';

const REASON = 'Fever since last night';

async function fetchApplications(user) {
  return (await user.get('/leave')).body.items;
}

test.beforeEach(async ({ page, server, regency, openApp }) => {
  server.setTime('2027-02-01 07:00');
  await openApp(regency.official, { path: '/leave/new' });
  await page.getByRole('textbox', { name: 'Reason' }).fill(REASON);
});

test('acceptance 6: sick leave without attachment', async ({ page, regency }) => {
  await page.getByRole('radio', { name: 'Sick' }).click();
  await pickDate(page, 'End date', '2027-02-02');
  await expect(page.getByText('Covers 2 work days')).toBeVisible();

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(
    page.getByText('Sick leave longer than 1 day requires an attachment'),
  ).toBeInViewport();
  expect(await fetchApplications(regency.official)).toEqual([]);
});

test('attaching a file clears the error about the missing certificate', async ({ page }) => {
  const error = page.getByText('Sick leave longer than 1 day requires an attachment');
  await page.getByRole('radio', { name: 'Sick' }).click();
  await pickDate(page, 'End date', '2027-02-02');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(error).toBeVisible();

  await attachPdfs(page, [TEST_PDF]);

  await expect(error).toBeHidden();
});

test('a photographed attachment opens from the detail', async ({ page }) => {
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Waiting for the Secretary')).toBeVisible();

  await page.getByRole('button', { name: 'Photo.jpg' }).click();

  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
});

for (const [description, files, cause] of [
  ['a fourth attachment', Array(4).fill(TEST_PDF), 'Too many files: the limit is 3.'],
  ['5 MB plus one byte', [createPdfOfSize(5 * 1024 * 1024 + 1)], 'The file is larger than 5 MB.'],
] as const) {
  test(`${description} is refused, and the form keeps its text`, async ({ page }) => {
    await attachPdfs(page, [...files]);

    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue(REASON);
  });
}

test('a program renamed .pdf is refused, and the form keeps its text', async ({ page }) => {
  await attachPdfs(page, [RENAMED_EXECUTABLE]);
  await expect(page.getByText('surat.pdf')).toBeVisible();

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByRole('alert')).toContainText('“surat.pdf” is damaged or is not a JPEG');
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue(REASON);
});

test('a submit retried after a lost reply makes one application', async ({ page, regency }) => {
  await dropNextResponse(page, '**/leave');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByText('Waiting for the Secretary')).toBeVisible();
  expect(await fetchApplications(regency.official)).toHaveLength(1);
});

test('an upload in progress shows a progress bar', async ({ page }) => {
  await attachPdfs(page, [TEST_PDF]);
  await expect(page.getByText(TEST_PDF.name)).toBeVisible();
  // A route that is never fulfilled keeps the request pending.
  await page.route('**/leave', () => undefined);

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByRole('progressbar', { name: 'Uploading attachments' })).toBeVisible();
});
