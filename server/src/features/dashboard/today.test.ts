import { seedHoliday } from '@tapak/dev/sample/builders';
import { sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const ZERO_COUNTS = { present: 0, late: 0, absent: 0, notYet: 0, leave: 0 };
const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00' };

async function fetchTodayCounts(user, month = '2027-02') {
  const response = await user.get(`/dashboard?month=${month}`).expect(200);
  return response.body.today;
}

async function fetchTodayList(user, query) {
  const response = await user.get('/dashboard/today').query(query).expect(200);
  return response.body;
}

describe("today's counts", () => {
  test.each([
    ['08:10:59', { notYet: 3 }],
    ['08:11:00', { absent: 3 }],
  ])('at %s, people with no in-tap count as %o', async (time, expectedCounts) => {
    const { head } = await createTestRegency(server);
    server.setTime(`2027-02-01 ${time}`);

    expect(await fetchTodayCounts(head)).toEqual({ ...ZERO_COUNTS, ...expectedCounts });
  });

  test('a late person also counts as present', async () => {
    const { head, official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:25');
    await sendTap(server, official, 'in').expect(200);

    expect(await fetchTodayCounts(head)).toEqual({
      ...ZERO_COUNTS,
      present: 1,
      late: 1,
      absent: 2,
    });
  });

  test('a person on approved leave is not absent', async () => {
    const { head, secretary } = await createTestRegency(server);
    const leave = await secretary
      .post('/leave')
      .field({
        type: 'duty',
        startDate: '2027-02-01',
        endDate: '2027-02-01',
        reason: 'Meeting at the sub-district',
      })
      .expect(200);
    await head.post(`/leave/${leave.body.id}/decision`, { decision: 'approved' }).expect(200);
    server.setTime('2027-02-01 09:00');

    expect(await fetchTodayCounts(head)).toEqual({ ...ZERO_COUNTS, leave: 1, absent: 2 });
  });

  test('nobody is absent on a holiday', async () => {
    const { head, regencyId } = await createTestRegency(server);
    await seedHoliday(server.db, regencyId, '2027-02-03', 'Hari Jadi');
    await server.advanceTo('2027-02-03 10:00');

    expect(await fetchTodayCounts(head)).toEqual(ZERO_COUNTS);
  });

  test('the counts do not depend on the selected month', async () => {
    const { head } = await createTestRegency(server);
    server.setTime('2027-02-01 09:00');

    expect(await fetchTodayCounts(head, '2026-06')).toEqual({ ...ZERO_COUNTS, absent: 3 });
  });

  test.each([
    ['2027-02-02 05:59', { present: 1, absent: 2 }],
    ['2027-02-02 06:00', { notYet: 3 }],
  ])('an overnight shift is the current day until it ends: %s', async (time, expectedCounts) => {
    const { head, official } = await createTestRegency(server, { schedule: NIGHT_SHIFT });
    server.setTime('2027-02-01 22:05');
    await sendTap(server, official, 'in').expect(200);
    await server.advanceTo(time);

    expect(await fetchTodayCounts(head)).toEqual({ ...ZERO_COUNTS, ...expectedCounts });
  });

  test.each([
    // It is Sunday in WIB and WITA, and already Monday in WIT.
    ['2027-01-31 22:30', { notYet: 3 }],
    ['2027-02-01 06:30', { absent: 3, notYet: 6 }],
    ['2027-02-01 07:30', { absent: 6, notYet: 3 }],
  ])("each village is counted by its office's clock at %s WIB", async (time, expectedCounts) => {
    const { monitor, subdistrictId } = await createTestRegency(server);
    await createTestVillage(server, subdistrictId, { timezone: 'Asia/Makassar' });
    await createTestVillage(server, subdistrictId, { timezone: 'Asia/Jayapura' });
    server.setTime(time);

    expect(await fetchTodayCounts(monitor)).toEqual({ ...ZERO_COUNTS, ...expectedCounts });
  });
});

describe("today's lists", () => {
  test('each list has as many names as its count', async () => {
    const { head, secretary, official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:00');
    await sendTap(server, secretary, 'in');
    server.setTime('2027-02-01 08:25');
    await sendTap(server, official, 'in');

    for (const [category, expectedCount] of Object.entries(await fetchTodayCounts(head))) {
      const page = await fetchTodayList(head, { category });
      expect(page.items.length, category).toBe(expectedCount);
    }
  });

  test('the late list gives the time of the in-tap and the late minutes', async () => {
    const { head, official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:25');
    await sendTap(server, official, 'in');

    const page = await fetchTodayList(head, { category: 'late' });

    expect(page.items).toMatchObject([
      {
        userId: official.id,
        position: 'Kaur Keuangan',
        inAt: '2027-02-01T01:25:00.000Z',
        lateMin: 15,
      },
    ]);
  });

  test('the cursor continues in name order', async () => {
    const { admin, head, secretary, official } = await createTestRegency(server);
    server.setTime('2027-02-01 09:00');

    const firstPage = await fetchTodayList(admin, { category: 'absent', limit: 2 });
    const lastPage = await fetchTodayList(admin, { category: 'absent', cursor: firstPage.next });

    const userIds = [...firstPage.items, ...lastPage.items].map((entry) => entry.userId);
    expect(userIds).toEqual([head.id, secretary.id, official.id]);
  });
});
