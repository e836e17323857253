import { getLocalTime } from '@tapak/core/time';
import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const RAMADAN = {
  name: 'Ramadan',
  startDate: '2027-02-02',
  endDate: '2027-02-28',
  startTime: '08:00',
  endTime: '15:00',
};

/** The end of each shift from Monday to Saturday of the current week. */
async function fetchEndTimes(user) {
  const { week } = (await user.get('/schedule')).body;
  return week
    .slice(0, 6)
    .map(({ shift, timezone }) => shift && getLocalTime(Date.parse(shift.endsAt), timezone));
}

test('special hours replace the hours of their dates, by weekday, and add no work day', async () => {
  const { admin, official, regencyId } = await createTestRegency(server);
  await server.advanceTo('2027-02-01 09:00');

  const dayHours = { 5: { startTime: '08:00', endTime: '11:00' } };
  await admin
    .post('/admin/special-hours', { ...RAMADAN, regionId: regencyId, dayHours })
    .expect(200);

  expect(await fetchEndTimes(official)).toEqual([
    '16:00',
    '15:00',
    '15:00',
    '15:00',
    '11:00',
    null,
  ]);
});

test("the nearest region's special hours win", async () => {
  const { admin, official, regencyId, subdistrictId } = await createTestRegency(server);
  await server.advanceTo('2027-02-01 09:00');

  await admin.post('/admin/special-hours', {
    ...RAMADAN,
    regionId: subdistrictId,
    endTime: '14:00',
  });
  await admin.post('/admin/special-hours', { ...RAMADAN, regionId: regencyId });

  expect((await fetchEndTimes(official))[1]).toBe('14:00');
});

test('special hours leave an overnight shift alone', async () => {
  const { admin, official, regencyId } = await createTestRegency(server, {
    schedule: { startTime: '22:00', endTime: '06:00' },
  });
  await server.advanceTo('2027-02-01 09:00');

  await admin.post('/admin/special-hours', { ...RAMADAN, regionId: regencyId }).expect(200);

  expect((await fetchEndTimes(official))[1]).toBe('06:00');
});

test('withdrawn special hours end from tomorrow and stay on earlier days', async () => {
  const { admin, official, regencyId } = await createTestRegency(server);
  const hours = await admin.post('/admin/special-hours', { ...RAMADAN, regionId: regencyId });
  await server.advanceTo('2027-02-03 09:00');

  await admin.patch(`/admin/special-hours/${hours.body.id}`, { withdrawn: true }).expect(200);

  expect(await fetchEndTimes(official)).toEqual([
    '16:00',
    '15:00',
    '15:00',
    '16:00',
    '16:00',
    null,
  ]);
});

test.each([
  [{ startDate: '2027-01-30' }, { startDate: 'date_in_past' }],
  [{ endDate: '2027-02-01' }, { endDate: 'end_before_start' }],
  [{ endTime: '07:00' }, { endTime: 'end_time_not_after_start' }],
])('special hours with %j are refused', async (fields, expectedIssues) => {
  const { admin, regencyId } = await createTestRegency(server);

  const request = admin.post('/admin/special-hours', {
    ...RAMADAN,
    regionId: regencyId,
    ...fields,
  });

  expect(await fetchFieldIssues(request)).toEqual(expectedIssues);
});
