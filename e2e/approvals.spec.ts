import {
  approveAtBothTiers,
  createLeave,
  fetchApplication,
  fetchQueueIds,
  sendDecision,
} from '@tapak/dev/testing/applications';
import { fetchDay, fetchHistory, sendTap } from '@tapak/dev/testing/taps';
import {
  approveFromQueue,
  confirmApproval,
  dropNextResponse,
  pickDate,
} from './support/applications';
import { expect, test } from './support/fixtures';

test('acceptance 7: two-tier approval', async ({ page, regency, openApp }) => {
  const { official, secretary, head } = regency;
  const { id } = await createLeave(official);

  for (const approver of [secretary, head]) {
    await openApp(approver);
    await expect(page.getByRole('tab', { name: 'Approvals' })).toContainText('1');
    await approveFromQueue(page, official.fullName);
  }

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  expect((await fetchApplication(official, id)).status).toBe('approved');
  expect((await official.get('/notifications')).body.items).toHaveLength(2);
});

test('acceptance 8: rejection comment', async ({ page, regency, openApp }) => {
  const { official, secretary, head } = regency;
  const { id } = await createLeave(official);
  await sendDecision(secretary, id);
  await openApp(head, { path: `/applications/${id}` });
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Reject' }).click();
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(dialog.getByText('This is required')).toBeVisible();
  expect((await fetchApplication(official, id)).status).toBe('pending_head');

  await dialog.getByRole('textbox', { name: 'Comment' }).fill('Audit week');
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Rejected by the Head')).toBeVisible();
  expect((await fetchApplication(official, id)).status).toBe('rejected');
});

test('a decision leads to the next application in the queue', async ({
  page,
  regency,
  openApp,
}) => {
  const { official, secretary } = regency;
  await createLeave(official);
  const second = await createLeave(official, { startDate: '2027-02-15', endDate: '2027-02-15' });
  await openApp(secretary);
  await approveFromQueue(page, official.fullName);

  await page.getByRole('button', { name: 'Next application (1)' }).click();

  await expect(page).toHaveURL(new RegExp(second.id));
});

test.describe('a decision that fails', () => {
  let leave;
  test.beforeEach(async ({ page, regency, openApp }) => {
    leave = await createLeave(regency.official);
    await openApp(regency.secretary, { path: `/applications/${leave.id}` });
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
  });

  test('is reported as saved when a retry finds that only its response was lost', async ({
    page,
  }) => {
    await dropNextResponse(page, '**/decision');
    await page.route(`**/leave/${leave.id}`, (route) => route.abort());
    await confirmApproval(page);
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');
    await page.unrouteAll();

    await confirmApproval(page);

    await expect(page.getByText('Application approved')).toBeVisible();
  });

  test('shows the cancellation that was stored first', async ({ page, regency }) => {
    await regency.official.post(`/leave/${leave.id}/cancel`).expect(200);

    await confirmApproval(page);

    await expect(page.getByText('Your change was not saved')).toBeVisible();
    await expect(page.getByText('Cancelled by the applicant')).toBeVisible();
  });
});

test('a correction of a forgotten out-tap lowers the deduction and leaves the tap unchanged', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  const { official, secretary, head } = regency;
  server.setTime('2027-02-01 08:00');
  await sendTap(server, official, 'in').expect(200);
  await server.advanceTo('2027-02-02 07:30');
  const { inTap } = await fetchDay(official, '2027-02-01');
  expect((await fetchHistory(official)).recap.deductionPct).toBe(0.5);

  await openApp(official, { path: '/history' });
  await page.getByRole('button', { name: 'Mon, 1 Feb' }).click();
  await page.getByRole('button', { name: 'Ask for a correction' }).click();
  await expect(page.getByText('your departure counts as on time')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('I forgot to tap out');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Waiting for the Secretary')).toBeVisible();
  for (const approver of [secretary, head]) {
    await openApp(approver);
    await approveFromQueue(page, official.fullName);
  }

  expect((await fetchHistory(official)).recap.deductionPct).toBe(0);
  expect(await fetchDay(official, '2027-02-01')).toMatchObject({
    excused: 'out',
    inTap,
    outTap: null,
  });
});

test('the applicant cancels the pending application that Home counts', async ({
  page,
  regency,
  openApp,
}) => {
  await createLeave(regency.official);
  await openApp(regency.official);

  await page.getByRole('button', { name: '1 application pending' }).click();
  await page.getByRole('button', { name: 'Cancel application' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Cancelled by the applicant')).toBeVisible();
});

test('the Head ends approved leave early', async ({ page, server, regency, openApp }) => {
  const { id } = await createLeave(regency.official, { endDate: '2027-02-12' });
  await approveAtBothTiers(regency, id);
  server.setTime('2027-02-09 10:00');
  await openApp(regency.head, { path: '/approvals' });

  await page.getByRole('radio', { name: 'On leave' }).click();
  await page.getByRole('button', { name: regency.official.fullName }).click();
  await page.getByRole('button', { name: 'End leave early' }).click();
  await pickDate(page, 'Back at work on', '2027-02-11');
  await page.getByRole('button', { name: 'End leave', exact: true }).click();

  await expect(page.getByText('Back at work on 11 Feb 2027')).toBeVisible();
});

test('the Administrator names an acting Head for a blocked application', async ({
  page,
  regency,
  openApp,
}) => {
  const { admin, official, secretary, head } = regency;
  const { id } = await createLeave(secretary);
  await admin.post(`/admin/users/${head.id}/deactivate`, {}).expect(200);
  await openApp(admin, { path: '/acting-approvers' });

  await page.getByRole('button', { name: 'Sukamaju' }).click();
  await expect(page.getByText('1 application has nobody to decide it')).toBeVisible();
  await page.getByRole('button', { name: 'Name an acting approver: Village Head' }).click();
  await page.getByRole('button', { name: 'Official' }).click();
  await page.getByRole('radio', { name: official.fullName }).click();
  await pickDate(page, 'End date', '2027-02-28');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(`Named by ${admin.fullName}`)).toBeVisible();
  expect(await fetchQueueIds(official)).toEqual([id]);
});
