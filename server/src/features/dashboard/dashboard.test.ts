import { regionOverviewSchema } from '@tapak/core/api/dashboard';
import { formatDayMark } from '@tapak/core/rules/day-mark';
import { seedRegion } from '@tapak/dev/sample/builders';
import { fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import {
  createEmptyRegency,
  createTestRegency,
  createTestVillage,
} from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchOverview(user, query = {}) {
  const response = await user
    .get('/dashboard')
    .query({ month: '2027-02', ...query })
    .expect(200);
  return regionOverviewSchema.parse(response.body);
}

describe('an ended month', () => {
  let regency;

  // Sukamaju has 3 officials and 58 of 60 days. Wonoasri has 4 officials and 0 of 80 days.
  beforeAll(async () => {
    regency = await createTestRegency(server);
    const absentVillage = await createTestVillage(server, regency.subdistrictId, {
      name: 'Wonoasri',
    });
    await createTestUser(server, 'official', absentVillage.villageId);
    await seedAttendance(server, regency.head, '2027-02-28');
    await seedAttendance(server, regency.secretary, '2027-02-28');
    await seedAttendance(server, regency.official, '2027-02-28', {
      '2027-02-02': { in: '08:30' },
      '2027-02-03': { in: '08:30', out: null },
      '2027-02-04': null,
      '2027-02-05': null,
    });
    await server.advanceTo('2027-03-01 07:00');
    await regency.head.post('/reports/finalise', {
      villageId: regency.villageId,
      month: '2027-02',
    });
  });

  test("an official's row equals the recap in their History", async () => {
    const { officials } = await fetchOverview(regency.head);
    const { recap } = await fetchHistory(regency.official);

    expect(officials.find((row) => row.userId === regency.official.id)).toMatchObject(recap);
  });

  test('officials are in report order', async () => {
    const { officials } = await fetchOverview(regency.secretary);

    expect(officials.map((row) => row.position)).toEqual([
      'Kepala Desa',
      'Sekretaris Desa',
      'Kaur Keuangan',
    ]);
  });

  test("a region's percentage divides total days, and is not a mean of its villages'", async () => {
    const overview = await fetchOverview(regency.monitor);

    expect(overview.attendancePct).toBe(41.4);
  });

  test('the village that needs attention is listed first', async () => {
    const { regions } = await fetchOverview(regency.monitor);

    expect(regions).toMatchObject([
      { name: 'Wonoasri', attendancePct: 0, attentionReason: 'low_attendance' },
      { name: 'Sukamaju', attendancePct: 96.7, attentionReason: null },
    ]);
  });

  test('a regency lists its sub-districts and its villages that need attention', async () => {
    expect(await fetchOverview(regency.admin)).toMatchObject({
      regions: [{ id: regency.subdistrictId, attendancePct: 41.4, attentionVillageCount: 1 }],
      priorityVillages: [{ name: 'Wonoasri', parentName: 'Tanjung' }],
      officials: [],
    });
  });

  test('a Monitor sees which villages have finalised', async () => {
    const { regions } = await fetchOverview(regency.monitor);

    expect(regions).toMatchObject([
      { name: 'Wonoasri', finalVillageCount: 0 },
      { name: 'Sukamaju', finalVillageCount: 1 },
    ]);
  });

  test('the trend ends at the running month, with null for a month without work days', async () => {
    const { trend } = await fetchOverview(regency.head);

    expect(trend.slice(-3)).toEqual([
      { month: '2027-01', attendancePct: null },
      { month: '2027-02', attendancePct: 96.7 },
      { month: '2027-03', attendancePct: null },
    ]);
  });

  test("the day matrix gives each day's mark", async () => {
    const response = await regency.monitor
      .get('/dashboard/matrix')
      .query({ villageId: regency.villageId, month: '2027-02' })
      .expect(200);

    const firstWeek = response.body.rows[2].days.slice(0, 7);
    expect(firstWeek.map(formatDayMark)).toEqual(['H', 'TL', 'TL/PC', 'TK', 'TK', 'L', 'L']);
  });
});

describe('a running month', () => {
  test('only closed days count', async () => {
    const { head } = await createTestRegency(server);
    await server.advanceTo('2027-02-03 12:00');

    const { region } = await fetchOverview(head);

    expect(region).toMatchObject({ workDays: 6, throughDate: '2027-02-02' });
  });

  test('a village where nobody has tapped in ranks above one with a mock attempt', async () => {
    const { monitor, subdistrictId, head, official } = await createTestRegency(server);
    await createTestVillage(server, subdistrictId, { name: 'Wonoasri' });
    server.setTime('2027-02-01 09:00');
    await sendTap(server, head, 'in');
    await sendTap(server, official, 'in', { fields: { mocked: true } });

    const { regions } = await fetchOverview(monitor);

    expect(regions.map((village) => village.attentionReason)).toEqual([
      'no_taps_today',
      'mock_attempts',
    ]);
  });
});

describe('no data and bad input', () => {
  test.each(['2020-05', '2030-01'])('%s has no figures and no officials', async (month) => {
    const { head } = await createTestRegency(server);

    expect(await fetchOverview(head, { month })).toMatchObject({
      attendancePct: null,
      officials: [],
    });
  });

  test('a regency with no villages has no figures and no regions', async () => {
    const { admin } = await createEmptyRegency(server);

    expect(await fetchOverview(admin)).toMatchObject({ attendancePct: null, regions: [] });
  });

  test.each(['2027-13', '2027-2', 'February', '2027-02-01'])(
    'the month %j is refused with an example',
    async (month) => {
      const { admin } = await createEmptyRegency(server);

      const response = await admin.get('/dashboard').query({ month }).expect(400);

      expect(response.body.error.message).toContain('Enter a month such as 2027-03');
    },
  );
});

describe('scope', () => {
  const PATHS = [
    '/dashboard?month=2027-02&regionId=',
    '/dashboard/today?category=absent&regionId=',
    '/dashboard/matrix?month=2027-02&villageId=',
    '/dashboard/villages?regionId=',
  ];
  let regency;
  let otherVillage;

  beforeAll(async () => {
    regency = await createTestRegency(server);
    const subdistrictId = await server.transact((tx) =>
      seedRegion(tx, { type: 'subdistrict', name: 'Karangrejo', parentId: regency.regencyId }),
    );
    otherVillage = await createTestVillage(server, subdistrictId, { name: 'Sidomulyo' });
  });

  test.each(PATHS)("%s hides another sub-district's village from a Monitor", async (path) => {
    await regency.monitor.get(`${path}${otherVillage.villageId}`).expect(404);
  });

  test.each(PATHS)('%s is forbidden to an Official', async (path) => {
    await regency.official.get(`${path}${regency.villageId}`).expect(403);
  });

  test('a Head cannot open their sub-district', async () => {
    await regency.head.get(`${PATHS[0]}${regency.subdistrictId}`).expect(404);
  });

  test('an Administrator cannot open another regency', async () => {
    const { admin } = await createEmptyRegency(server);

    await admin.get(`${PATHS[0]}${regency.regencyId}`).expect(404);
  });

  test("a Monitor's village search covers only their sub-district", async () => {
    const response = await regency.monitor.get('/dashboard/villages?search=s').expect(200);

    expect(response.body.items).toEqual([
      { id: regency.villageId, name: 'Sukamaju', subdistrictName: 'Tanjung' },
    ]);
  });
});
