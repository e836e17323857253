import { fetchDay, TEST_JPEG } from '@tapak/dev/testing/taps';
import { expect, test } from './support/fixtures';
import { enterDialogValue, fillFields, pressButton, selectOption } from './support/forms';

test('the office form shows each problem beside its field', async ({ page, regency, openApp }) => {
  await openApp(regency.admin, { path: `/manage/offices/${regency.villageId}` });

  await fillFields(page, { Coordinates: '7.1203, 112.4156', Radius: '501' });
  await pressButton(page, 'Save');

  await expect(page.getByText('This point is outside Indonesia')).toBeVisible();
  await expect(page.getByText('Must be 500 or less')).toBeVisible();
});

test('a short Friday is saved as a version from tomorrow', async ({ page, regency, openApp }) => {
  await openApp(regency.admin, { path: '/manage/schedules' });
  await pressButton(page, 'Sukamaju');

  await selectOption(page, 'Day with other hours', 'Friday');
  await page
    .getByRole('group', { name: 'Friday' })
    .getByRole('button', { name: 'End time' })
    .click();
  await enterDialogValue(page, '11:00');
  await pressButton(page, 'Save');

  await expect(page.getByText('Changes 1 Feb')).toBeVisible();
  const [schedule] = (await regency.admin.get('/admin/schedules')).body.items;
  expect(schedule.versions[0].dayHours).toEqual({ 5: { startTime: '08:00', endTime: '11:00' } });
});

test('the worked example follows the typed rate', async ({ page, regency, openApp }) => {
  await openApp(regency.admin, { path: '/manage/deduction-rules' });
  await pressButton(page, 'Whole regency');
  await expect(page.getByText('4.5%', { exact: true })).toBeVisible();

  await fillFields(page, { 'Each late': '0,75' });

  await expect(page.getByText('5.25%', { exact: true })).toBeVisible();
});

test('a dispensation is previewed and then granted', async ({ page, server, regency, openApp }) => {
  await server.advanceTo('2027-02-03 09:00');
  await openApp(regency.admin, { path: '/manage/dispensations' });
  await pressButton(page, 'New dispensation');

  await selectOption(page, 'Region', 'Sukamaju');
  await pressButton(page, 'Start date');
  await enterDialogValue(page, '2027-02-02');
  await expect(page.getByText('3 of these days now show')).toBeVisible();
  await fillFields(page, { Reason: 'Menara seluler mati' });
  await pressButton(page, 'Grant dispensation');

  await expect(page.getByRole('button', { name: 'Menara seluler mati' })).toBeVisible();
  expect(await fetchDay(regency.official, '2027-02-02')).toMatchObject({ excused: 'day' });
});

test('withdrawing a dispensation names the final month that it leaves alone', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  const { admin, head, regencyId, villageId } = regency;
  const dates = { startDate: '2027-02-02', endDate: '2027-02-02' };
  await admin.post('/admin/dispensations', {
    ...dates,
    regionId: regencyId,
    part: 'day',
    reason: 'Banjir',
  });
  await server.advanceTo('2027-03-01 09:00');
  await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);
  await openApp(admin, { path: '/manage/dispensations' });

  await pressButton(page, '2 Feb 2027');
  await pressButton(page, 'Withdraw');
  await expect(page.getByText('Withdraw this dispensation?')).toBeVisible();
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('dialog')).toContainText(/February 2027 · 1 village.*Sukamaju/);
});

test('uploading a logo keeps what was typed in the settings form', async ({
  page,
  regency,
  openApp,
}) => {
  await openApp(regency.admin, { path: '/manage/settings' });
  await fillFields(page, { 'Word for village': 'Gampong', 'Package names': 'com.miui.cit\n' });

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a logo');
  await (
    await fileChooser
  ).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: TEST_JPEG });
  await expect(page.getByRole('button', { name: 'Remove the logo' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
  expect((await regency.admin.get('/admin/settings')).body).toMatchObject({
    logoFileName: 'logo.png',
    terms: { village: 'Gampong' },
    allowedMockApps: ['com.miui.cit'],
  });
});
