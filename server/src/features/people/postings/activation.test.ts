import { fetchDay, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient, createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function deactivateUser(admin, user, lastDay) {
  return admin.post(`/admin/users/${user.id}/deactivate`, { lastDay }).expect(200);
}

function signIn({ employeeId, password }) {
  return createApiClient(server).post('/auth/login', { employeeId, password });
}

async function fetchFebruary(admin, user) {
  return (await admin.get(`/history?month=2027-02&userId=${user.id}`).expect(200)).body;
}

describe('deactivation', () => {
  test('ends a live session at once and keeps the history', async () => {
    const { admin, official } = await createTestRegency(server);
    await seedAttendance(server, official, '2027-02-05');
    await server.advanceTo('2027-02-06 09:00');

    await deactivateUser(admin, official);

    await official.get('/me').expect(401);
    const { days, recap } = await fetchFebruary(admin, official);
    expect(days.filter((day) => day.inTap)).toHaveLength(5);
    expect(recap).toMatchObject({ presentDays: 5, attendancePct: 100 });
  });

  test('makes a correct password answer "Account disabled"', async () => {
    const { admin, official } = await createTestRegency(server);

    await admin.patch(`/admin/users/${official.id}`, { active: false }).expect(200);

    expect((await signIn(official).expect(403)).body.error.code).toBe('account_disabled');
  });

  test('in mid-shift makes the missed out-tap cost nothing', async () => {
    const { admin, official } = await createTestRegency(server);
    await server.advanceTo('2027-02-01 08:00');
    await sendTap(server, official, 'in').expect(200);

    await deactivateUser(admin, official);
    await server.advanceTo('2027-02-03 08:00');

    expect((await fetchFebruary(admin, official)).recap).toMatchObject({
      workDays: 1,
      presentDays: 1,
      deductionPct: 0,
    });
  });

  test('with a future last day keeps access until that day ends', async () => {
    const { admin, official } = await createTestRegency(server);

    await deactivateUser(admin, official, '2027-02-10');

    server.setTime('2027-02-10 23:59:59');
    await official.get('/me').expect(200);
    server.setTime('2027-02-11 00:00:00');
    await official.get('/me').expect(401);
  });

  test('with a past last day removes the later absences, across postings', async () => {
    const { admin, official } = await createTestRegency(server);
    await seedAttendance(server, official, '2027-02-05');
    await server.advanceTo('2027-02-10 09:00');
    await admin.patch(`/admin/users/${official.id}`, { position: 'Staf Desa' });
    await server.advanceTo('2027-03-02 09:00');

    await deactivateUser(admin, official, '2027-02-05');

    expect((await fetchFebruary(admin, official)).recap).toMatchObject({
      workDays: 5,
      absentDays: 0,
      deductionPct: 0,
    });
  });

  test('with a mistyped last day is undone by the right one', async () => {
    const { admin, official } = await createTestRegency(server);
    await seedAttendance(server, official, '2027-02-12');
    await server.advanceTo('2027-02-15 09:00');
    await deactivateUser(admin, official, '2026-02-12');

    await deactivateUser(admin, official, '2027-02-12');

    expect((await fetchFebruary(admin, official)).recap).toMatchObject({
      workDays: 10,
      presentDays: 10,
    });
  });

  test('repeated with no date keeps the last day', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official);
    await server.advanceTo('2027-02-05 09:00');

    expect((await deactivateUser(admin, official)).body.lastDay).toBe('2027-01-31');
  });

  test('leaves a final month as it is and names it', async () => {
    const { admin, official, head, villageId } = await createTestRegency(server);
    await server.advanceTo('2027-03-02 09:00');
    await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);

    const response = await deactivateUser(admin, official, '2027-02-05');

    expect(response.body).toMatchObject({ active: false, finalMonths: ['2027-02'] });
    expect((await fetchFebruary(admin, official)).recap.workDays).toBe(20);
  });

  test('names a final month into which the last day is corrected', async () => {
    const { admin, official, head, villageId } = await createTestRegency(server);
    await deactivateUser(admin, official, '2027-01-31');
    await server.advanceTo('2027-03-02 09:00');
    await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);

    const response = await deactivateUser(admin, official, '2027-02-05');

    expect(response.body.finalMonths).toEqual(['2027-02']);
  });
});

describe('a future last day', () => {
  test('survives a change of posting on that day', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official, '2027-02-10');
    server.setTime('2027-02-10 09:00');

    const response = await admin.patch(`/admin/users/${official.id}`, { position: 'Staf Desa' });

    expect(response.body).toMatchObject({ active: true, lastDay: '2027-02-10' });
  });

  test('withdraws a transfer planned after it', async () => {
    const { admin, official, subdistrictId } = await createTestRegency(server);
    const { villageId } = await createTestVillage(server, subdistrictId);
    await admin.patch(`/admin/users/${official.id}`, { villageId, effectiveFrom: '2027-02-15' });

    await deactivateUser(admin, official, '2027-02-10');

    server.setTime('2027-02-16 09:00');
    await official.get('/me').expect(401);
  });

  test('refuses a change dated after it', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official, '2027-02-10');

    const response = await admin.patch(`/admin/users/${official.id}`, {
      position: 'Staf Desa',
      effectiveFrom: '2027-02-11',
    });

    expect(response.body.error.fields).toMatchObject([{ code: 'after_last_day' }]);
  });

  test('is cancelled by reactivation', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official, '2027-02-10');

    await admin.post(`/admin/users/${official.id}/reactivate`).expect(200);
    await server.advanceTo('2027-02-12 09:00');

    expect((await fetchDay(official, '2027-02-11')).status).toBe('absent');
  });
});

describe('reactivation', () => {
  test('counts no absence from the last day through the day of reactivation', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official);
    await server.advanceTo('2027-02-10 09:00');

    await admin.post(`/admin/users/${official.id}/reactivate`).expect(200);
    await server.advanceTo('2027-02-12 07:00');

    const { days } = await fetchFebruary(admin, official);
    expect(days.filter((day) => day.status === 'absent')).toMatchObject([{ date: '2027-02-11' }]);
  });

  test('allows sign-in but revives no session', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official, '2027-02-01');
    server.setTime('2027-02-02 09:00');

    await admin.post(`/admin/users/${official.id}/reactivate`).expect(200);

    await official.get('/me').expect(401);
    await signIn(official).expect(200);
  });

  test('lets a replaced Head return only in another role', async () => {
    const { admin, head, villageId } = await createTestRegency(server);
    await deactivateUser(admin, head);
    await createTestUser(server, 'head', villageId);

    await admin.post(`/admin/users/${head.id}/reactivate`).expect(409);
    await admin.post(`/admin/users/${head.id}/reactivate`, { role: 'official' }).expect(200);
  });

  test('must precede a change of posting', async () => {
    const { admin, official } = await createTestRegency(server);
    await deactivateUser(admin, official);

    const response = await admin.patch(`/admin/users/${official.id}`, { role: 'admin' });

    expect(response.body.error.code).toBe('account_inactive');
  });
});
