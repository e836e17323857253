import { listDates } from '@tapak/core/time';
import { fetchDay, fetchHistory, seedAttendance } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient, createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';
import { generateEmployeeIds } from '../../../records/employee-ids';

const server = await startTestServer();
afterAll(() => server.stop());

function postUser({ admin, villageId }, fields = {}) {
  return admin.post('/admin/users', {
    fullName: 'Drs. H. Wahyu Nugraha',
    position: 'Kasi Pelayanan',
    villageId,
    ...fields,
  });
}

function signIn(employeeId, password) {
  return createApiClient(server).post('/auth/login', { employeeId, password });
}

function getFieldIssues(response) {
  return response.body.error?.fields.map(({ field, code }) => `${field} ${code}`);
}

describe('creating an account', () => {
  test('a name, a position and a village make an Official with a generated employee ID', async () => {
    const response = await postUser(await createTestRegency(server)).expect(200);

    expect(response.body).toMatchObject({
      role: 'official',
      active: true,
      employeeId: expect.stringMatching(/^wahyu\d{4}$/),
    });
  });

  test('the temporary password signs in and must be changed', async () => {
    const { body } = await postUser(await createTestRegency(server));

    const response = await signIn(body.employeeId, body.temporaryPassword).expect(200);

    expect(response.body.user.mustChangePassword).toBe(true);
  });

  test('no later response holds the temporary password', async () => {
    const regency = await createTestRegency(server);
    const { body } = await postUser(regency);

    for (const path of ['/admin/users', `/people/${body.id}`, '/admin/audit']) {
      const response = await regency.admin.get(path).expect(200);
      expect(response.text).not.toMatch(new RegExp(`${body.temporaryPassword}|argon2`));
    }
  });

  test.each([
    [{ villageId: undefined }, 'villageId required'],
    [{ role: 'monitor' }, 'subdistrictId required'],
    [{ employeeId: 'wahyu@example.org' }, 'employeeId invalid_employee_id'],
    [{ email: 'wahyu1234' }, 'email invalid_email'],
    [{ scheduleId: crypto.randomUUID() }, 'scheduleId schedule_outside_village'],
  ])('%j is refused with "%s"', async (fields, issue) => {
    const response = await postUser(await createTestRegency(server), fields);

    expect(getFieldIssues(response)).toEqual([issue]);
  });

  test.each([
    ['employeeId', 'kasi-01', 'duplicate_employee_id'],
    ['email', 'kasi@example.org', 'duplicate_email'],
  ])(
    '%s is unique across regencies, ignoring case and outer spaces',
    async (field, value, code) => {
      await postUser(await createTestRegency(server), { [field]: value }).expect(200);

      const response = await postUser(await createTestRegency(server), {
        [field]: ` ${value.toUpperCase()} `,
      });

      expect(getFieldIssues(response)).toEqual([`${field} ${code}`]);
    },
  );

  test("another regency's village is not found", async () => {
    const { villageId } = await createTestRegency(server);

    await postUser(await createTestRegency(server), { villageId }).expect(404);
  });

  test('10,000 people with one name get distinct employee IDs', async () => {
    const employeeIds = await generateEmployeeIds(server.db, Array(10_000).fill('Siti'));

    expect(new Set(employeeIds).size).toBe(10_000);
  });
});

describe('the start date', () => {
  test('a person appointed on 15 February has 10 work days, 100 % and no deduction', async () => {
    const regency = await createTestRegency(server);
    const { body: user } = await postUser(regency, { startsOn: '2027-02-15' });
    const untappedDays = Object.fromEntries(
      listDates('2027-02-01', '2027-02-14').map((date) => [date, null]),
    );
    await seedAttendance(server, user, '2027-02-28', untappedDays);
    await server.advanceTo('2027-03-01 08:00');

    const response = await regency.admin.get(`/history?month=2027-02&userId=${user.id}`);

    expect(response.body.recap).toMatchObject({
      workDays: 10,
      attendancePct: 100,
      deductionPct: 0,
    });
  });

  test('a past start date on a new account makes no absence up to the day of entry', async () => {
    const regency = await createTestRegency(server);
    await server.advanceTo('2027-02-10 07:00');
    const { body: user } = await postUser(regency, { startsOn: '2027-02-01' });
    await server.advanceTo('2027-02-12 07:00');

    const response = await regency.admin.get(`/history?month=2027-02&userId=${user.id}`);

    expect(response.body.recap.absentDays).toBe(1);
  });

  test('it can be postponed before any day has counted', async () => {
    const { admin, official } = await createTestRegency(server);

    await admin.patch(`/admin/users/${official.id}`, { startsOn: '2027-02-02' }).expect(200);
    await server.advanceTo('2027-02-03 07:00');

    expect((await fetchDay(official, '2027-02-01')).status).toBe('off');
    expect((await fetchDay(official, '2027-02-02')).status).toBe('absent');
  });

  test('it cannot be postponed to erase absences', async () => {
    const { admin, official } = await createTestRegency(server);
    await server.advanceTo('2027-02-03 07:00');

    const response = await admin.patch(`/admin/users/${official.id}`, { startsOn: '2027-02-15' });

    expect(getFieldIssues(response)).toEqual(['startsOn start_date_passed']);
  });

  test('it cannot be backdated to create absences', async () => {
    const regency = await createTestRegency(server);
    const { body: user } = await postUser(regency);
    await server.advanceTo('2027-02-10 07:00');

    const response = await regency.admin.patch(`/admin/users/${user.id}`, {
      startsOn: '2027-02-09',
    });

    expect(getFieldIssues(response)).toEqual(['startsOn date_in_past']);
  });

  test("the register's appointment date is not a start date", async () => {
    const { admin, official } = await createTestRegency(server);

    await admin.patch(`/people/${official.id}`, { appointmentDate: '2027-02-15' }).expect(200);
    await server.advanceTo('2027-02-03 07:00');

    expect((await fetchHistory(official)).recap.absentDays).toBe(2);
  });
});

describe('the list of accounts', () => {
  async function listIds(admin, query) {
    const response = await admin.get(`/admin/users?${query}`).expect(200);
    return response.body.items.map((account) => account.id);
  }

  test('paging returns people with the same name exactly once', async () => {
    const { admin, subdistrictId } = await createTestRegency(server);
    await createTestVillage(server, subdistrictId);
    const pagedIds = [];

    for (let cursor = ''; cursor !== null;) {
      const { body } = await admin.get(`/admin/users?limit=1&cursor=${cursor}`).expect(200);
      pagedIds.push(...body.items.map((account) => account.id));
      cursor = body.next;
    }

    expect(new Set(pagedIds).size).toBe(8);
    expect(pagedIds).toEqual(await listIds(admin, ''));
  });

  test('a search matches every word across name and village', async () => {
    const { admin, subdistrictId } = await createTestRegency(server);
    const { official } = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
    const [givenName] = official.fullName.split(' ');

    expect(await listIds(admin, `search=MEKAR+${givenName}`)).toEqual([official.id]);
  });

  test('a wildcard in a search is literal', async () => {
    const { admin } = await createTestRegency(server);

    expect(await listIds(admin, 'search=%25')).toEqual([]);
  });

  test('the status filter finds deactivated accounts', async () => {
    const { admin, official } = await createTestRegency(server);
    await admin.post(`/admin/users/${official.id}/deactivate`);

    expect(await listIds(admin, 'status=inactive')).toEqual([official.id]);
  });
});

describe('resetting a password', () => {
  test('it replaces the password and ends every session', async () => {
    const { secretary, official } = await createTestRegency(server);

    const { body } = await secretary.post(`/people/${official.id}/reset-password`).expect(200);

    await official.get('/me').expect(401);
    await signIn(official.employeeId, official.password).expect(401);
    await signIn(official.employeeId, body.temporaryPassword).expect(200);
  });

  test.each([
    ['head', 'official', 200],
    ['admin', 'head', 200],
    ['secretary', 'head', 403],
    ['head', 'secretary', 403],
    ['monitor', 'official', 403],
    ['admin', 'admin', 403],
    ['head', 'admin', 404],
  ])("the %s resetting the %s's gets %i", async (actorRole, targetRole, status) => {
    const regency = await createTestRegency(server);

    await regency[actorRole]
      .post(`/people/${regency[targetRole].id}/reset-password`)
      .expect(status);
  });

  test('a Secretary cannot reset an Official whose promotion is planned', async () => {
    const { admin, secretary, villageId } = await createTestRegency(server);
    const official = await createTestUser(server, 'official', villageId);
    await admin
      .patch(`/admin/users/${official.id}`, { role: 'admin', effectiveFrom: '2027-03-01' })
      .expect(200);

    await secretary.post(`/people/${official.id}/reset-password`).expect(403);
  });
});
