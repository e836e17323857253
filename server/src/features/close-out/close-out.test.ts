import { seedHoliday } from '@tapak/dev/sample/builders';
import { fetchDay, fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, expect, test } from 'vitest';
import { settleVillages } from '../../records/settlement/settle';

const server = await startTestServer();
afterAll(() => server.stop());

function listNotices(user) {
  return server.db.query('SELECT kind, date FROM notifications WHERE user_id = $1 ORDER BY date', [
    user.id,
  ]);
}

test.each(['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'])(
  'a day in %s closes at its own midnight',
  async (timezone) => {
    const { official } = await createTestRegency(server, { timezone });

    await server.advanceTo('2027-02-01 23:59', timezone);
    const before = await fetchDay(official, '2027-02-01');
    await server.advanceTo('2027-02-02 00:00', timezone);
    const after = await fetchDay(official, '2027-02-01');

    expect([before.status, after.status]).toEqual([null, 'absent']);
  },
);

test('an in-tap with no out-tap closes as one early event', async () => {
  const { official } = await createTestRegency(server);
  await seedAttendance(server, official, '2027-02-01', {
    '2027-02-01': { in: '08:25', out: null },
  });

  await server.advanceTo('2027-02-02 07:00');

  expect(await fetchDay(official, '2027-02-01')).toMatchObject({
    status: 'late_early',
    lateMin: 15,
    earlyMin: 455,
    outTap: null,
  });
});

test('one run catches up a month of missed nights', async () => {
  const { official } = await createTestRegency(server);

  await server.advanceTo('2027-03-01 00:00');

  const { recap } = await fetchHistory(official);
  expect(recap).toMatchObject({ absentDays: 20, attendancePct: 0, deductionPct: 10, version: 1 });
});

test('a tap made before the catch-up leaves no missed night out', async () => {
  const { official } = await createTestRegency(server);
  server.setTime('2027-02-10 08:00');
  await sendTap(server, official, 'in');

  await server.runPendingWork();

  expect((await fetchHistory(official)).recap).toMatchObject({
    absentDays: 7,
    throughDate: '2027-02-09',
    version: 0,
  });
});

test('concurrent and repeated runs tell a person once of each absence and missing out-tap', async () => {
  const { official } = await createTestRegency(server);
  await seedAttendance(server, official, '2027-02-01', { '2027-02-01': { out: null } });
  server.setTime('2027-02-03 00:00');

  await Promise.all([server.runPendingWork(), server.runPendingWork()]);
  await server.runPendingWork();

  expect(await listNotices(official)).toEqual([
    { kind: 'missing_out_tap', date: '2027-02-01' },
    { kind: 'absence', date: '2027-02-02' },
  ]);
});

test('a month is compiled only after its last overnight shift has closed', async () => {
  const schedule = { workDays: [7], startTime: '22:00', endTime: '06:00' };
  const { official } = await createTestRegency(server, { schedule });

  await server.advanceTo('2027-03-01 09:59');
  const before = await fetchHistory(official);
  await server.advanceTo('2027-03-01 10:00');
  const after = await fetchHistory(official);

  expect(before.recap).toMatchObject({ workDays: 3, version: 0 });
  expect(after.recap).toMatchObject({ workDays: 4, version: 1 });
});

test('a later change adds a version of the recap and keeps the old one', async () => {
  const { official, regencyId, villageId } = await createTestRegency(server);
  await server.advanceTo('2027-03-02 08:00');

  await seedHoliday(server.db, regencyId, '2027-02-10', 'Hari Jadi');
  await server.transact((tx) =>
    settleVillages(tx, [villageId], { startDate: '2027-02-10', endDate: '2027-02-10' }),
  );

  const versions = await server.db.query(
    `SELECT version, work_days FROM recap_versions WHERE user_id = $1 AND month = '2027-02' ORDER BY version`,
    [official.id],
  );
  expect(versions).toEqual([
    { version: 1, workDays: 20 },
    { version: 2, workDays: 19 },
  ]);
});

test('nobody is absent on the day on which their account was entered', async () => {
  const { villageId } = await createTestRegency(server);
  server.setTime('2027-02-03 06:00');
  const newcomer = await createTestUser(server, 'official', villageId, { startsOn: '2027-02-01' });

  await server.advanceTo('2027-02-05 00:00');

  const { days } = await fetchHistory(newcomer);
  expect(days.map((day) => day.status)).toEqual(['off', 'absent', null]);
});

test('a person with no start date who has never signed in is never absent', async () => {
  const { official } = await createTestRegency(server);
  await server.db.query('UPDATE users SET first_sign_in_at = NULL WHERE id = $1', [official.id]);

  await server.advanceTo('2027-02-10 00:00');

  expect((await fetchHistory(official)).recap).toMatchObject({ workDays: 0, attendancePct: null });
});

test('the open days of someone whose last day is backdated to the previous month close', async () => {
  const { admin, official } = await createTestRegency(server);
  await server.advanceTo('2027-03-02 10:00');
  await admin.post(`/admin/users/${official.id}/deactivate`, { lastDay: '2027-02-26' }).expect(200);

  await server.advanceTo('2027-03-05 10:00');

  const status = await admin.get('/admin/status').expect(200);
  expect(status.body.overdueVillageCount).toBe(0);
});
