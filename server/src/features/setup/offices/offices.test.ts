import { STANDARD_SCHEDULE } from '@tapak/dev/sample/builders';
import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { fetchDay, fetchHistory, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, TEST_OFFICE_PIN } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createVillageWithoutOffice() {
  const { admin, subdistrictId } = await createTestRegency(server);
  const village = await admin.post('/admin/regions', {
    type: 'village',
    name: 'Sembung',
    parentId: subdistrictId,
  });
  const villageId = village.body.id;
  await admin.post('/admin/schedules', { villageId, name: 'Kantor', ...STANDARD_SCHEDULE });
  return {
    admin,
    official: await createTestUser(server, 'official', villageId),
    postOffice: (fields = {}) =>
      admin.post('/admin/offices', { villageId, ...TEST_OFFICE_PIN, ...fields }),
  };
}

async function fetchOfficePath(admin) {
  const offices = await admin.get('/admin/offices');
  return `/admin/offices/${offices.body.items[0].id}`;
}

describe('pin, radius and time zone', () => {
  test.each([
    [19, 'too_small'],
    [501, 'too_big'],
  ])('a radius of %i m cannot be saved', async (radiusM, expectedIssue) => {
    const { admin, postOffice } = await createVillageWithoutOffice();
    const officePath = await fetchOfficePath(admin);

    expect(await fetchFieldIssues(postOffice({ radiusM }))).toEqual({ radiusM: expectedIssue });
    expect(await fetchFieldIssues(admin.patch(officePath, { radiusM }))).toEqual({
      radiusM: expectedIssue,
    });
  });

  test.each([20, 500])('a radius of %i m is saved', async (radiusM) => {
    const { postOffice } = await createVillageWithoutOffice();

    expect((await postOffice({ radiusM })).body.radiusM).toBe(radiusM);
  });

  test("a new office takes the regency's default radius and time zone", async () => {
    const { admin, postOffice } = await createVillageWithoutOffice();
    await admin.patch('/admin/settings', { defaultRadiusM: 75, defaultTimezone: 'WITA' });

    expect((await postOffice()).body).toMatchObject({ radiusM: 75, timezone: 'Asia/Makassar' });
  });

  test('a village has only one office', async () => {
    const { postOffice } = await createVillageWithoutOffice();

    const responses = await Promise.all([postOffice(), postOffice()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('a moved pin applies to the next tap', async () => {
    const { admin, official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:00');

    await admin.patch(await fetchOfficePath(admin), { lat: TEST_OFFICE_PIN.lat + 0.01 });

    expect((await sendTap(server, official, 'in')).body.error.code).toBe('outside_radius');
  });

  test('a changed time zone leaves an earlier tap on time', async () => {
    const { admin, official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:00');
    await sendTap(server, official, 'in');

    await admin.patch(await fetchOfficePath(admin), { timezone: 'Asia/Jayapura' }).expect(200);

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'present', lateMin: 0 });
  });
});

describe('start date', () => {
  test("a first office starts today in the office's own time zone", async () => {
    const { postOffice } = await createVillageWithoutOffice();
    server.setTime('2027-02-03 23:00');

    expect((await postOffice({ timezone: 'Asia/Jayapura' })).body.startsOn).toBe('2027-02-04');
  });

  test('a backdated new office makes nobody absent up to the day on which it was entered', async () => {
    const { official, postOffice } = await createVillageWithoutOffice();
    await server.advanceTo('2027-02-03 09:00');

    await postOffice({ startsOn: '2020-01-01' }).expect(200);
    await server.advanceTo('2027-02-05 09:00');

    const { days } = await fetchHistory(official);
    expect(days.filter((day) => day.status === 'absent').map((day) => day.date)).toEqual([
      '2027-02-04',
    ]);
  });

  test('no day counts in a village without a start date', async () => {
    const { official, postOffice } = await createVillageWithoutOffice();

    await postOffice({ startsOn: null }).expect(200);
    await server.advanceTo('2027-02-05 09:00');

    expect((await fetchHistory(official)).recap.workDays).toBe(0);
  });

  test('an existing office cannot be started in the past', async () => {
    const { admin, postOffice } = await createVillageWithoutOffice();
    const office = await postOffice({ startsOn: null });
    await server.advanceTo('2027-02-05 09:00');

    const request = admin.patch(`/admin/offices/${office.body.id}`, { startsOn: '2027-02-04' });

    expect(await fetchFieldIssues(request)).toEqual({ startsOn: 'date_in_past' });
  });

  test.each(['2027-03-01', null])(
    'a start date cannot become %s once a day has counted',
    async (startsOn) => {
      const { admin } = await createTestRegency(server);
      await server.advanceTo('2027-02-02 09:00');

      const request = admin.patch(await fetchOfficePath(admin), { startsOn });

      expect(await fetchFieldIssues(request)).toEqual({ startsOn: 'attendance_already_counted' });
    },
  );

  test('a change may repeat a start date that is fixed', async () => {
    const { admin } = await createTestRegency(server);
    await server.advanceTo('2027-02-02 09:00');

    const response = await admin.patch(await fetchOfficePath(admin), {
      startsOn: '2027-02-01',
      radiusM: 60,
    });

    expect(response.body.radiusM).toBe(60);
  });
});
