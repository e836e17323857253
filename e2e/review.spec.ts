import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import { expect, test } from './support/fixtures';

test('the Head compares the selfies of a shared phone and disallows one tap', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  const { head, secretary, official } = regency;
  const fields = { deviceId: `phone-of-${secretary.id}` };
  server.setTime('2027-02-01 08:00');
  await sendTap(server, secretary, 'in', { fields }).expect(200);
  await sendTap(server, official, 'in', { fields }).expect(200);
  await server.advanceTo('2027-02-02 07:00');

  await openApp(head, { path: '/dashboard' });
  await page.getByRole('button', { name: 'Review: 2 not checked' }).click();
  await page
    .getByRole('button', { name: official.fullName })
    .filter({ hasText: 'Shared phone' })
    .click();
  await expect(page.getByRole('button', { name: /^Selfie of/ })).toContainText([
    official.fullName,
    secretary.fullName,
  ]);

  await page.getByRole('button', { name: 'Disallow' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Another face');
  await page.getByRole('dialog').getByRole('button', { name: 'Disallow' }).click();

  await expect(page.getByRole('button', { name: 'Restore this tap' })).toBeVisible();
  expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'absent' });
});

test('the Secretary marks a mock attempt as checked', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  const { secretary, official, villageId } = regency;
  server.setTime('2027-02-01 08:00');
  await sendTap(server, official, 'in', { fields: { mocked: true } });

  await openApp(secretary, { path: `/regions/${villageId}/review` });
  await page.getByRole('radio', { name: 'Fake location (1)' }).click();
  await page.getByRole('button', { name: official.fullName }).click();
  await page.getByRole('button', { name: 'Mark checked' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The app has been removed');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(`Checked by ${secretary.fullName}`)).toBeVisible();
});
