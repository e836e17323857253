import { createLeave, sendDecision } from '@tapak/dev/testing/applications';
import { createOfficialWithEmail, receiveResetCode } from '@tapak/dev/testing/notifications';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

test('a decision shows a toast that opens the application', async ({ page, regency, openApp }) => {
  const leave = await createLeave(regency.official);
  const firstGatewayPoll = page.waitForResponse('**/notifications');
  const firstSummary = page.waitForResponse('**/notifications/summary');
  await openApp(regency.official);
  await Promise.all([firstGatewayPoll, firstSummary]);

  await sendDecision(regency.secretary, leave.id).expect(200);
  await page.getByRole('status').filter({ hasText: 'Approved by the Secretary' }).click();

  await expect(page).toHaveURL(new RegExp(leave.id));
});

test.describe('an inbox with two absences', () => {
  test.beforeEach(async ({ page, server, regency, openApp }) => {
    await server.advanceTo('2027-02-03 07:00');
    await openApp(regency.official);
    await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  });

  test('a swipe marks one as read without opening it', async ({ page }) => {
    const card = await page.getByRole('button', { name: /Monday, 1 February/ }).boundingBox();

    await page.mouse.move(card.x + card.width - 20, card.y + 20);
    await page.mouse.down();
    await page.mouse.move(card.x + card.width - 140, card.y + 20, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByText('1 unread')).toBeVisible();
  });

  test('"Mark all read" clears the badge', async ({ page }) => {
    await page.getByRole('button', { name: 'Mark all read' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  });

  test('an absence leads to a correction for its day', async ({ page }) => {
    await page.getByRole('button', { name: 'Ask for a correction', exact: true }).first().click();

    await expect(page).toHaveURL(/correction.*2027-02-02.*part=day/);
  });
});

test('turning the toggle off cancels the reminders', async ({ page, regency, openApp }) => {
  const standIns = await openApp(regency.official, { path: '/profile' });
  await expect.poll(standIns.getReminders).toHaveLength(20);

  await page.getByRole('switch', { name: 'Notifications' }).click();

  await expect.poll(standIns.getReminders).toEqual([]);
});

test('a user signs in after a reset with a mailed code', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  const { email } = await createOfficialWithEmail(server, regency.villageId);
  const newPassword = 'kopi pagi di balai';
  await openApp(null);

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'Employee ID or e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await receiveResetCode(server, email));
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await page.getByRole('textbox', { name: 'Type it again' }).fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();
  await submitSignIn(page, email, newPassword);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
