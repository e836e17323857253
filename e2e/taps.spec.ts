import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import { expect, test } from './support/fixtures';
import { captureSelfie, submitTap } from './support/tap-capture';

const DATE = '2027-02-01';

async function countRows(server, table, user) {
  const rows = await server.db.query(`SELECT id FROM ${table} WHERE user_id = $1`, [user.id]);
  return rows.length;
}

test('acceptance 1: tap in on time', async ({ page, server, regency, openApp }) => {
  server.setTime(`${DATE} 08:05`);
  await openApp(regency.official);

  await captureSelfie(page, 'Tap In');
  await expect(page.getByText('On time')).toBeVisible();
  await submitTap(page);

  await expect(page.getByText('In', { exact: true })).toBeVisible();
  expect(await fetchDay(regency.official, DATE)).toMatchObject({
    status: 'present',
    inTap: { lateMin: 0, flags: [] },
  });
});

test('acceptance 2: late tap', async ({ page, server, regency, openApp }) => {
  server.setTime(`${DATE} 08:25`);
  await openApp(regency.official);

  await captureSelfie(page, 'Tap In');
  await expect(page.getByText('Late 15 min')).toBeVisible();
  await submitTap(page);
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: 'Mon, 1 Feb' })).toContainText('Late');
  expect(await fetchDay(regency.official, DATE)).toMatchObject({ status: 'late', lateMin: 15 });
});

test('acceptance 3: outside the radius', async ({ page, server, regency, openApp }) => {
  server.setTime(`${DATE} 08:00`);
  await openApp(regency.official, { position: 'away' });

  await page.getByRole('button', { name: 'Tap In' }).click();

  await expect(page.getByText('You are 250 m from the office; allowed 100 m')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue to selfie' })).toBeHidden();
  expect(await countRows(server, 'taps', regency.official)).toBe(0);
});

test('acceptance 4: mock location', async ({ page, server, regency, openApp }) => {
  server.setTime(`${DATE} 08:00`);
  await openApp(regency.official, { position: 'mocked' });

  await page.getByRole('button', { name: 'Tap In' }).click();

  await expect(page.getByText('Fake location detected')).toBeVisible();
  await expect.poll(() => countRows(server, 'security_events', regency.official)).toBe(1);
  expect(await countRows(server, 'taps', regency.official)).toBe(0);
});

test('acceptance 5: offline tap', async ({ page, context, server, regency, openApp }) => {
  server.setTime(`${DATE} 08:00`);
  await openApp(regency.official);
  const tapInButton = page.getByRole('button', { name: 'Tap In' });
  await tapInButton.waitFor();
  await context.setOffline(true);

  await tapInButton.click();

  await expect(page.getByText('No connection, attendance not recorded')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('GPS accuracy')).toBeVisible();
  expect(await countRows(server, 'taps', regency.official)).toBe(0);
});

test('an early tap-out is stored only after a second choice', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  server.setTime(`${DATE} 08:00`);
  await sendTap(server, regency.official, 'in');
  server.setTime(`${DATE} 15:30`);
  await openApp(regency.official);
  await captureSelfie(page, 'Tap Out');

  await submitTap(page);
  await expect(page.getByRole('dialog')).toContainText('Your shift ends in 30 min');
  expect(await countRows(server, 'taps', regency.official)).toBe(1);
  await page.getByRole('button', { name: 'Tap out early' }).click();

  await expect(page.getByText('Out', { exact: true })).toBeVisible();
  expect(await fetchDay(regency.official, DATE)).toMatchObject({ status: 'early', earlyMin: 30 });
});

test('a tap whose reply is lost is shown as recorded', async ({
  page,
  server,
  regency,
  openApp,
}) => {
  server.setTime(`${DATE} 08:00`);
  await openApp(regency.official);
  await captureSelfie(page, 'Tap In');
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId }) =>
    session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' }),
  );
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/taps', requestStage: 'Response' }],
  });

  await submitTap(page);

  await expect(page.getByText('In', { exact: true })).toBeVisible();
  expect(await countRows(server, 'taps', regency.official)).toBe(1);
});
