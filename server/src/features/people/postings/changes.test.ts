import { fetchDay, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function patchUser(admin, user, change) {
  return admin.patch(`/admin/users/${user.id}`, change);
}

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

    await patchUser(admin, head, { role: 'official' }).expect(200);

    await head.get(`/people/${official.id}`).expect(404);
  });

  test('other hours apply from tomorrow, even beside a new role', async () => {
    const { admin, secretary, villageId } = await createTestRegency(server);
    const scheduleId = await createEarlySchedule(admin, villageId);
    await server.advanceTo('2027-02-01 07:00');

    const response = await patchUser(admin, secretary, { role: 'official', scheduleId });

    expect(response.body.role).toBe('official');
    expect(await measureLateMin(secretary, '2027-02-01 07:55')).toBe(0);
    expect(await measureLateMin(secretary, '2027-02-02 07:55')).toBe(15);
  });

  test('other hours apply today where today is chosen', async () => {
    const { admin, official, villageId } = await createTestRegency(server);
    const scheduleId = await createEarlySchedule(admin, villageId);
    await server.advanceTo('2027-02-01 07:00');

    await patchUser(admin, official, { scheduleId, effectiveFrom: '2027-02-01' }).expect(200);

    expect(await measureLateMin(official, '2027-02-01 07:55')).toBe(15);
  });

  test("a transfer applies from the office's next midnight", async () => {
    const { admin, official, sibling } = await createTwoVillages();

    await patchUser(admin, official, { villageId: sibling.villageId }).expect(200);

    expect((await fetchUserAt(official, '2027-01-31 23:59:59')).villageName).toBe('Sukamaju');
    expect((await fetchUserAt(official, '2027-02-01 00:00:00')).villageName).toBe('Mekarsari');
  });

  test('a past date is refused', async () => {
    const { admin, official } = await createTestRegency(server);

    const response = await patchUser(admin, official, {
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

    await patchUser(admin, official, { position: 'Staf Desa' }).expect(200);

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'late', lateMin: 15 });
  });

  test('sending a record back unchanged adds no posting and no audit entry', async () => {
    const { admin, official } = await createTestRegency(server);

    await patchUser(admin, official, await fetchUserAt(official, '2027-02-03 09:00')).expect(200);

    expect(await fetchPostings(official)).toHaveLength(1);
    expect((await admin.get('/admin/audit')).body.items).toEqual([]);
  });

  test("a Monitor who joins a village's staff is not absent on that day", async () => {
    const { admin, monitor, villageId } = await createTestRegency(server);
    await server.advanceTo('2027-02-02 17:00');

    await patchUser(admin, monitor, { role: 'official', villageId }).expect(200);
    await server.advanceTo('2027-02-03 07:00');

    expect((await fetchDay(monitor, '2027-02-02')).status).toBe('off');
  });
});

describe('planned changes', () => {
  test('a change today leaves a planned transfer in place', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    await patchUser(admin, official, { villageId: sibling.villageId, effectiveFrom: '2027-02-15' });
    server.setTime('2027-02-03 09:00');

    await patchUser(admin, official, { position: 'Staf Desa' }).expect(200);

    expect(await fetchPostings(official)).toMatchObject([
      { state: 'planned', villageName: 'Mekarsari', startDate: '2027-02-15', endDate: null },
      { state: 'current', position: 'Staf Desa', startDate: '2027-02-03', endDate: '2027-02-14' },
      { state: 'past', startDate: '2027-01-31', endDate: '2027-02-02' },
    ]);
  });

  test('a withdrawn transfer never applies', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    await patchUser(admin, official, { villageId: sibling.villageId });

    await admin.post(`/admin/users/${official.id}/withdraw-changes`).expect(200);

    expect((await fetchUserAt(official, '2027-02-01 09:00')).villageName).toBe('Sukamaju');
    expect(await fetchPostings(official)).toMatchObject([{ state: 'current', endDate: null }]);
  });
});

describe('a transfer', () => {
  test('leaves one recap with one cap, in the new village', async () => {
    const { admin, official, sibling } = await createTwoVillages();
    const absentDates = ['02', '03', '04', '16', '17', '18'].map((day) => [`2027-02-${day}`, null]);
    await patchUser(admin, official, { villageId: sibling.villageId, effectiveFrom: '2027-02-15' });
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

    await patchUser(admin, official, { villageId: sibling.villageId });
    await server.advanceTo('2027-02-01 07:00');

    expect((await secretary.get('/approvals')).body.items).toHaveLength(0);
    expect((await sibling.secretary.get('/approvals')).body.items).toHaveLength(1);
  });

  test('to another regency is not found', async () => {
    const { villageId } = await createTestRegency(server);
    const { admin, official } = await createTestRegency(server);

    await patchUser(admin, official, { villageId }).expect(404);
  });
});

describe('one Head and one Secretary', () => {
  test.each(['head', 'secretary'])('a second %s is refused, naming the holder', async (role) => {
    const regency = await createTestRegency(server);
    const { admin, villageId } = regency;

    const response = await admin
      .post('/admin/users', { fullName: 'Joko', position: 'Pj.', role, villageId })
      .expect(409);

    expect(response.body.error).toMatchObject({
      code: 'post_occupied',
      message: expect.stringContaining(regency[role].fullName),
    });
  });

  test.each([
    ['2027-02-14', 409],
    ['2027-02-15', 200],
  ])(
    'a successor from %s to a Head who leaves on the 14th gets %i',
    async (effectiveFrom, status) => {
      const { admin, head, official } = await createTestRegency(server);
      await admin.post(`/admin/users/${head.id}/deactivate`, { lastDay: '2027-02-14' });

      await patchUser(admin, official, { role: 'head', effectiveFrom }).expect(status);
    },
  );

  test('a last day cannot be cancelled once a successor is planned', async () => {
    const { admin, head, official } = await createTestRegency(server);
    await admin.post(`/admin/users/${head.id}/deactivate`, { lastDay: '2027-02-14' });
    await patchUser(admin, official, { role: 'head', effectiveFrom: '2027-02-15' });

    const response = await admin.post(`/admin/users/${head.id}/reactivate`);

    expect(response.body.error).toMatchObject({ code: 'post_occupied', holderId: official.id });
  });

  test('of two simultaneous promotions to a vacant post, one succeeds', async () => {
    const { admin, head, official, secretary } = await createTestRegency(server);
    await admin.post(`/admin/users/${head.id}/deactivate`);

    const responses = await Promise.all(
      [official, secretary].map((user) => patchUser(admin, user, { role: 'head' })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('the last Administrator', () => {
  test.each([undefined, '2027-06-30'])('cannot be deactivated with lastDay %s', async (lastDay) => {
    const { admin } = await createTestRegency(server);

    const response = await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay });

    expect(response.body.error.code).toBe('last_admin');
  });

  test('cannot be demoted', async () => {
    const { admin, subdistrictId } = await createTestRegency(server);

    const response = await patchUser(admin, admin, { role: 'monitor', subdistrictId });

    expect(response.body.error.code).toBe('last_admin');
  });

  test('cannot leave when the only other one has a last day', async () => {
    const { admin, regencyId } = await createTestRegency(server);
    const otherAdmin = await createTestUser(server, 'admin', regencyId);
    await admin
      .post(`/admin/users/${otherAdmin.id}/deactivate`, { lastDay: '2027-06-30' })
      .expect(200);

    await admin.post(`/admin/users/${admin.id}/deactivate`).expect(409);
  });

  test.each([
    ['2027-02-13', 409],
    ['2027-02-14', 200],
  ])('leaving on %s, with a successor from the 15th, gets %i', async (lastDay, status) => {
    const { admin, monitor } = await createTestRegency(server);
    await patchUser(admin, monitor, { role: 'admin', effectiveFrom: '2027-02-15' });

    await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay }).expect(status);
  });

  test('cannot withdraw the successor on whom their own last day depends', async () => {
    const { admin, monitor } = await createTestRegency(server);
    await patchUser(admin, monitor, { role: 'admin', effectiveFrom: '2027-02-15' });
    await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay: '2027-02-14' });

    await admin.post(`/admin/users/${monitor.id}/withdraw-changes`).expect(409);
  });

  test('remains when two deactivate each other simultaneously', async () => {
    const { admin, regencyId } = await createTestRegency(server);
    const otherAdmin = await createTestUser(server, 'admin', regencyId);

    await Promise.all([
      admin.post(`/admin/users/${otherAdmin.id}/deactivate`),
      otherAdmin.post(`/admin/users/${admin.id}/deactivate`),
    ]);

    const responses = await Promise.all([admin.get('/me'), otherAdmin.get('/me')]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });
});
