import { sendUserChange } from '@tapak/dev/testing/accounts';
import { fetchDay, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchUserAt(user, localTime) {
  server.setTime(localTime);
  return (await user.get('/me').expect(200)).body;
}

async function fetchPostings(user) {
  return (await user.get(`/people/${user.id}`).expect(200)).body.postings;
}

async function createTwoVillages() {
  const regency = await createTestRegency(server);
  const sibling = await createTestVillage(server, regency.subdistrictId, { name: 'Mekarsari' });
  return { ...regency, sibling };
}

async function createEarlySchedule(admin, villageId) {
  const schedule = {
    villageId,
    name: 'Piket pagi',
    workDays: [1, 2, 3, 4, 5],
    startTime: '07:30',
    endTime: '15:30',
    graceMin: 10,
  };
  return (await admin.post('/admin/schedules', schedule).expect(200)).body.id;
}

async function measureLateMin(user, localTime) {
  await server.advanceTo(localTime);
  return (await sendTap(server, user, 'in').expect(200)).body.lateMin;
}

describe('effective dates', () => {
  test('a role applies at once to a live session', async () => {
    const { admin, head, official } = await createTestRegency(server);

    await sendUserChange(admin, head, { role: 'official' }).expect(200);

    await head.get(`/people/${official.id}`).expect(404);
  });

  test('other hours apply from tomorrow, even beside a new role', async () => {
    const { admin, secretary, villageId } = await createTestRegency(server);
    const scheduleId = await createEarlySchedule(admin, villageId);
    await server.advanceTo('2027-02-01 07:00');

    const response = await sendUserChange(admin, secretary, { role: 'official', scheduleId });

    expect(response.body.role).toBe('official');
    expect(await measureLateMin(secretary, '2027-02-01 07:55')).toBe(0);
    expect(await measureLateMin(secretary, '2027-02-02 07:55')).toBe(15);
  });

  test('other hours apply today where today is chosen', async () => {
    const { admin, official, villageId } = await createTestRegency(server);
    const scheduleId = await createEarlySchedule(admin, villageId);
    await server.advanceTo('2027-02-01 07:00');

    await sendUserChange(admin, official, { scheduleId, effectiveFrom: '2027-02-01' }).expect(200);

    expect(await measureLateMin(official, '2027-02-01 07:55')).toBe(15);
  });

  test('a transfer applies at once', async () => {
    const { admin, official, sibling } = await createTwoVillages();

    await sendUserChange(admin, official, { villageId: sibling.villageId }).expect(200);

    expect((await official.get('/me')).body.villageName).toBe('Mekarsari');
  });

  test("a transfer after the in-tap applies from the office's next midnight", async () => {
    const { admin, official, sibling } = await createTwoVillages();
    await measureLateMin(official, '2027-02-01 08:00');

    await sendUserChange(admin, official, { villageId: sibling.villageId }).expect(200);

    expect((await fetchUserAt(official, '2027-02-01 23:59:59')).villageName).toBe('Sukamaju');
    expect((await fetchUserAt(official, '2027-02-02 00:00:00')).villageName).toBe('Mekarsari');
  });

  test('a past date is refused', async () => {
    const { admin, official } = await createTestRegency(server);

    const response = await sendUserChange(admin, official, {
      position: 'Staf Desa',
      effectiveFrom: '2027-01-30',
    });

    expect(response.body.error.fields).toMatchObject([
      { field: 'effectiveFrom', code: 'date_in_past' },
    ]);
  });

  test("a change of position in mid-shift keeps the day's taps", async () => {
    const { admin, official } = await createTestRegency(server);
    await measureLateMin(official, '2027-02-01 08:25');

    await sendUserChange(admin, official, { position: 'Staf Desa' }).expect(200);

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'late', lateMin: 15 });
  });

  test('sending a record back unchanged adds no posting and no audit entry', async () => {
    const { admin, official } = await createTestRegency(server);

    await sendUserChange(admin, official, await fetchUserAt(official, '2027-02-03 09:00')).expect(
      200,
    );

    expect(await fetchPostings(official)).toHaveLength(1);
    expect((await admin.get('/admin/audit')).body.items).toEqual([]);
  });

  test("a Monitor who joins a village's staff is not absent on that day", async () => {
    const { admin, monitor, villageId } = await createTestRegency(server);
    await server.advanceTo('2027-02-02 17:00');

    await sendUserChange(admin, monitor, { role: 'official', villageId }).expect(200);
    await server.advanceTo('2027-02-03 07:00');

    expect((await fetchDay(monitor, '2027-02-02')).status).toBe('off');
  });
});

describe('planned changes', () => {
  test('a change today leaves a planned transfer in place', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    await sendUserChange(admin, official, {
      villageId: sibling.villageId,
      effectiveFrom: '2027-02-15',
    });
    server.setTime('2027-02-03 09:00');

    await sendUserChange(admin, official, { position: 'Staf Desa' }).expect(200);

    expect(await fetchPostings(official)).toMatchObject([
      { state: 'planned', villageName: 'Mekarsari', startDate: '2027-02-15', endDate: null },
      { state: 'current', position: 'Staf Desa', startDate: '2027-02-03', endDate: '2027-02-14' },
      { state: 'past', startDate: '2027-01-31', endDate: '2027-02-02' },
    ]);
  });

  test('a withdrawn transfer never applies', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    await sendUserChange(admin, official, {
      villageId: sibling.villageId,
      effectiveFrom: '2027-02-01',
    });

    await admin.post(`/admin/users/${official.id}/withdraw-changes`).expect(200);

    expect((await fetchUserAt(official, '2027-02-01 09:00')).villageName).toBe('Sukamaju');
    expect(await fetchPostings(official)).toMatchObject([{ state: 'current', endDate: null }]);
  });
});

describe('a transfer', () => {
  test('leaves one recap with one cap, in the new village', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    const absentDates = ['02', '03', '04', '16', '17', '18'].map((day) => [`2027-02-${day}`, null]);
    await sendUserChange(admin, official, {
      villageId: sibling.villageId,
      effectiveFrom: '2027-02-15',
    });
    await seedAttendance(server, official, '2027-02-28', Object.fromEntries(absentDates));
    await server.advanceTo('2027-02-10 08:00');
    await server.advanceTo('2027-03-01 08:00');

    const recaps = await server.db.query(
      `SELECT * FROM recaps WHERE user_id = $1 AND month = '2027-02'`,
      [official.id],
    );

    expect(recaps).toMatchObject([
      { villageId: sibling.villageId, workDays: 20, absentDays: 6, deductionPct: 10 },
    ]);
  });

  test('moves a waiting application to the new village when it applies', async () => {
    const { admin, official, secretary, sibling } = await createTwoVillages();
    await official
      .post('/leave')
      .field({
        type: 'permission',
        startDate: '2027-02-08',
        endDate: '2027-02-08',
        reason: 'Urusan keluarga',
      })
      .expect(200);

    await sendUserChange(admin, official, {
      villageId: sibling.villageId,
      effectiveFrom: '2027-02-01',
    });
    await server.advanceTo('2027-02-01 07:00');

    expect((await secretary.get('/approvals')).body.items).toHaveLength(0);
    expect((await sibling.secretary.get('/approvals')).body.items).toHaveLength(1);
  });

  test('to another regency is not found', async () => {
    const { villageId } = await createTestRegency(server);
    const { admin, official } = await createTestRegency(server);

    await sendUserChange(admin, official, { villageId }).expect(404);
  });
});
