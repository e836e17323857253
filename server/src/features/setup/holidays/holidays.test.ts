import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const HOLIDAY = { date: '2027-02-03', name: 'Hari Jadi Kabupaten' };

async function createRegencyWithHoliday(options = {}) {
  const regency = await createTestRegency(server, options);
  const holiday = await regency.admin.post('/admin/holidays', {
    ...HOLIDAY,
    regionId: regency.regencyId,
  });
  return {
    ...regency,
    patchHoliday: (change) => regency.admin.patch(`/admin/holidays/${holiday.body.id}`, change),
  };
}

test('a holiday added for a past date removes its absence and deduction', async () => {
  const { admin, official, regencyId } = await createTestRegency(server);
  await seedAttendance(server, official, '2027-02-09', { '2027-02-03': null });
  await server.advanceTo('2027-02-10 07:00');

  await admin.post('/admin/holidays', { ...HOLIDAY, regionId: regencyId }).expect(200);

  expect((await fetchHistory(official)).recap).toMatchObject({
    workDays: 6,
    absentDays: 0,
    deductionPct: 0,
  });
});

test('a holiday withdrawn before its date accepts taps again', async () => {
  const { official, patchHoliday } = await createRegencyWithHoliday();
  await server.advanceTo('2027-02-02 23:59');

  await patchHoliday({ withdrawn: true }).expect(200);

  await server.advanceTo('2027-02-03 08:00');
  expect((await sendTap(server, official, 'in')).status).toBe(200);
});

test.each([{ withdrawn: true }, { date: '2027-02-10' }])(
  'on its date, the change %j is refused',
  async (change) => {
    const { patchHoliday } = await createRegencyWithHoliday();
    server.setTime('2027-02-03 00:00');

    expect((await patchHoliday(change)).body.error.code).toBe('holiday_started');
  },
);

test('a holiday cannot be withdrawn once it has begun in any village of its region', async () => {
  const { patchHoliday } = await createRegencyWithHoliday({ timezone: 'Asia/Makassar' });
  server.setTime('2027-02-02 23:30', 'Asia/Jakarta');

  expect((await patchHoliday({ withdrawn: true })).body.error.code).toBe('holiday_started');
});

test('a past holiday can be renamed', async () => {
  const { official, patchHoliday } = await createRegencyWithHoliday();
  await server.advanceTo('2027-02-08 07:00');

  await patchHoliday({ name: 'Hari Jadi' }).expect(200);

  expect((await fetchHistory(official)).days[2].holidayName).toBe('Hari Jadi');
});

test('a region has one holiday on a date', async () => {
  const { admin, regencyId } = await createRegencyWithHoliday();

  const request = admin.post('/admin/holidays', { ...HOLIDAY, regionId: regencyId });

  expect(await fetchFieldIssues(request)).toEqual({ date: 'holiday_exists' });
});
