import { addDays, getLocalDate, getWeekday } from '@tapak/core/time';
import { startTestServer, type TestServer } from '@tapak/dev/testing/test-server';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { test as base, expect } from './support/fixtures';
import { enterDialogValue, fillFields, pressButton, selectOption } from './support/forms';
import { completeFirstSignIn, submitSignIn } from './support/sign-in';
import { installStandIns } from './support/stand-ins';
import { captureSelfie, submitTap } from './support/tap-capture';

const CLI_PATH = fileURLToPath(new URL('../server/src/cli.ts', import.meta.url));

const test = base.extend<{ emptyServer: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  emptyServer: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },
});

async function runCreateAdmin(databaseUrl) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', CLI_PATH, 'create-admin', '--regency', 'Lamongan', '--name', 'Ratna Dewi'],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return {
    employeeId: /Employee ID: +(\S+)/.exec(stdout)[1],
    password: /Temporary password: (\S+)/.exec(stdout)[1],
  };
}

async function signInFirstTime(page, url, { employeeId, password }) {
  await installStandIns(page);
  await page.goto(url);
  await submitSignIn(page, employeeId, password);
  await completeFirstSignIn(page, password);
}

async function openManageScreen(page, name) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await pressButton(page, name);
}

async function submitAndExpectRow(page, buttonName, expectedText) {
  await pressButton(page, buttonName);
  await expect(
    page.getByText(expectedText, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

test('a regency is set up in the console, from create-admin to a late tap', async ({
  page,
  emptyServer: server,
}) => {
  test.slow();
  // create-admin dates its temporary password by the real clock, so the server stays near that.
  const realToday = getLocalDate(Date.now(), 'Asia/Jakarta');
  const nextMonday = addDays(realToday, 8 - getWeekday(realToday));
  server.setTime(`${nextMonday} 07:00`);
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInFirstTime(page, `${server.url}/app/`, await runCreateAdmin(server.databaseUrl));

  await test.step('sub-district', async () => {
    await openManageScreen(page, 'Sub-districts');
    await pressButton(page, 'Add sub-district');
    await fillFields(page, { Name: 'Sukorame', 'Kemendagri code': '352401' });
    await submitAndExpectRow(page, 'Save', '35.24.01');
  });

  await test.step('village', async () => {
    await openManageScreen(page, 'Villages');
    await pressButton(page, 'Add village');
    await fillFields(page, { Name: 'Sembung' });
    await selectOption(page, 'Sub-district: Choose', 'Sukorame');
    await submitAndExpectRow(page, 'Save', 'No pin');
  });

  await test.step('office', async () => {
    await openManageScreen(page, 'Offices');
    await pressButton(page, 'Sembung');
    await fillFields(page, { Coordinates: '-7.336706, 112.083135', Radius: '80' });
    await submitAndExpectRow(page, 'Save', '80 m · WIB');
    await expect(page.getByRole('button', { name: 'Sembung' })).toContainText('Not started');
  });

  await test.step('schedule', async () => {
    await openManageScreen(page, 'Schedules');
    await pressButton(page, 'Add schedule');
    await selectOption(page, 'Choose a region', 'Whole regency');
    await submitAndExpectRow(page, 'Apply to 1 village', 'Default');
  });

  await test.step('deduction rule', async () => {
    await openManageScreen(page, 'Deduction Rules');
    await pressButton(page, 'Add rule');
    await fillFields(page, {
      'Each late': '0.5',
      'Each early': '0.25',
      'Each day absent': '2',
      'Monthly cap': '10',
    });
    await submitAndExpectRow(page, 'Save', '10%');
  });

  const official = await test.step('user', async () => {
    await openManageScreen(page, 'Users');
    await pressButton(page, 'New user');
    await fillFields(page, { 'Full name': 'Siti Aminah', Position: 'Kaur Keuangan' });
    await selectOption(page, 'Village: Choose', 'Sembung');
    await pressButton(page, 'Create account');
    return {
      employeeId: await page.getByTestId('issued-employee-id').innerText(),
      password: await page.getByTestId('temporary-password').innerText(),
    };
  });

  await test.step('start date', async () => {
    await pressButton(page, 'Done');
    await openManageScreen(page, 'Offices');
    await pressButton(page, 'Sembung');
    await pressButton(page, 'Start date');
    await enterDialogValue(page, nextMonday);
    await submitAndExpectRow(page, 'Save', 'Active');
  });

  server.setTime(`${nextMonday} 08:25`);
  await page.setViewportSize({ width: 390, height: 844 });
  await signInFirstTime(page, `${server.url}/dev/app/`, official);
  await captureSelfie(page, 'Tap In');
  await submitTap(page);

  await expect(page.getByText('In', { exact: true })).toBeVisible();
  const days = await server.db.query('SELECT status, late_min FROM daily_records WHERE date = $1', [
    nextMonday,
  ]);
  expect(days).toEqual([{ status: 'late', lateMin: 15 }]);
});
