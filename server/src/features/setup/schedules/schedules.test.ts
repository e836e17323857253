import { listDates } from '@tapak/core/time';
import { STANDARD_SCHEDULE } from '@tapak/dev/sample/builders';
import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { fetchDay, fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const EARLY_SCHEDULE = { ...STANDARD_SCHEDULE, name: 'Pagi', startTime: '07:30' };

async function createScheduledRegency(options = {}) {
  const regency = await createTestRegency(server, options);
  const schedules = await regency.admin.get('/admin/schedules');
  const path = `/admin/schedules/${schedules.body.items[0].id}`;
  return { ...regency, patchSchedule: (change) => regency.admin.patch(path, change) };
}

/** 0 where the shift starts at 08:00, and 15 where it starts at 07:30. */
async function measureLateMinAt0755(user, date) {
  await server.advanceTo(`${date} 07:55`);
  return (await sendTap(server, user, 'in').expect(200)).body.lateMin;
}

describe('changed hours', () => {
  test('a start of 07:30 from 15 February makes 07:55 late only from then', async () => {
    const { official, patchSchedule } = await createScheduledRegency();
    const taps = listDates('2027-02-01', '2027-02-26').map((date) => [date, { in: '07:55' }]);
    await seedAttendance(server, official, '2027-02-26', Object.fromEntries(taps));
    await server.advanceTo('2027-02-10 17:00');

    await patchSchedule({ startTime: '07:30', effectiveFrom: '2027-02-15' }).expect(200);
    await server.advanceTo('2027-03-01 08:00');

    const workDays = (await fetchHistory(official)).days.filter((day) => day.shift);
    expect(workDays.map((day) => day.lateMin)).toEqual([
      ...Array(10).fill(0),
      ...Array(10).fill(15),
    ]);
  });

  test('new hours apply from tomorrow by default', async () => {
    const { official, patchSchedule } = await createScheduledRegency();
    await server.advanceTo('2027-02-01 06:00');

    await patchSchedule({ startTime: '07:30' });

    expect(await measureLateMinAt0755(official, '2027-02-01')).toBe(0);
    expect(await measureLateMinAt0755(official, '2027-02-02')).toBe(15);
  });

  test("hours chosen for today judge today's tap again", async () => {
    const { official, patchSchedule } = await createScheduledRegency();
    await measureLateMinAt0755(official, '2027-02-01');

    await patchSchedule({ startTime: '07:30', effectiveFrom: '2027-02-01' });

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'late', lateMin: 15 });
  });

  test("a date that is past in the office's time zone is refused", async () => {
    const { patchSchedule } = await createScheduledRegency({ timezone: 'Asia/Jayapura' });
    server.setTime('2027-02-01 23:00', 'Asia/Jakarta');

    const request = patchSchedule({ startTime: '07:30', effectiveFrom: '2027-02-01' });

    expect(await fetchFieldIssues(request)).toEqual({ effectiveFrom: 'date_in_past' });
  });

  test('a change keeps the fields that it omits', async () => {
    const dayHours = { 5: { startTime: '08:00', endTime: '11:00' } };
    const { patchSchedule } = await createScheduledRegency({ schedule: { dayHours } });

    const response = await patchSchedule({ graceMin: 5 });

    expect(response.body).toMatchObject({ ...STANDARD_SCHEDULE, dayHours, graceMin: 5 });
  });

  test('a new name adds no version', async () => {
    const { patchSchedule } = await createScheduledRegency();

    const response = await patchSchedule({ name: 'Reguler' });

    expect([response.body.name, response.body.versions.length]).toEqual(['Reguler', 1]);
  });

  test('an overnight shift takes its out-tap on the next morning', async () => {
    const { official, patchSchedule } = await createScheduledRegency();
    await patchSchedule({ startTime: '22:00', endTime: '06:00' }).expect(200);

    await server.advanceTo('2027-02-01 22:05');
    await sendTap(server, official, 'in');
    await server.advanceTo('2027-02-02 05:50');
    await sendTap(server, official, 'out');

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ lateMin: 0, earlyMin: 10 });
  });

  test.each([
    [{ endTime: '08:00' }, { endTime: 'end_time_equals_start' }],
    [{ workDays: [] }, { workDays: 'too_few' }],
    [
      { dayHours: { 1: { startTime: '22:00', endTime: '09:00' } } },
      { 'dayHours.1.endTime': 'shift_overlaps_next' },
    ],
  ])('the change %j is refused', async (change, expectedIssues) => {
    const { patchSchedule } = await createScheduledRegency();

    expect(await fetchFieldIssues(patchSchedule(change))).toEqual(expectedIssues);
  });
});

describe('default schedule', () => {
  test("a village's first schedule is its default from today", async () => {
    const { admin, subdistrictId } = await createTestRegency(server);
    const village = await admin.post('/admin/regions', {
      type: 'village',
      name: 'Sembung',
      parentId: subdistrictId,
    });

    const response = await admin.post('/admin/schedules', {
      ...EARLY_SCHEDULE,
      villageId: village.body.id,
    });

    expect(response.body).toMatchObject({
      isDefault: true,
      defaultFrom: '2027-01-31',
      effectiveFrom: '2027-01-31',
    });
  });

  test("a second schedule does not change the staff's hours", async () => {
    const { admin, official, villageId } = await createTestRegency(server);

    await admin.post('/admin/schedules', { ...EARLY_SCHEDULE, villageId }).expect(200);

    expect(await measureLateMinAt0755(official, '2027-02-02')).toBe(0);
  });

  test('another default applies from tomorrow', async () => {
    const { admin, official, villageId } = await createTestRegency(server);
    await server.advanceTo('2027-02-01 06:00');

    await admin.post('/admin/schedules', { ...EARLY_SCHEDULE, villageId, isDefault: true });

    expect(await measureLateMinAt0755(official, '2027-02-01')).toBe(0);
    expect(await measureLateMinAt0755(official, '2027-02-02')).toBe(15);
  });

  test('choosing a default cancels one that was planned for a later date', async () => {
    const { admin, official, villageId, patchSchedule } = await createScheduledRegency();
    await admin.post('/admin/schedules', {
      ...EARLY_SCHEDULE,
      villageId,
      isDefault: true,
      effectiveFrom: '2027-02-04',
    });

    await patchSchedule({ isDefault: true }).expect(200);

    expect(await measureLateMinAt0755(official, '2027-02-04')).toBe(0);
  });
});

describe('many villages in one step', () => {
  test('only the villages of the chosen regions get the hours', async () => {
    const { admin, official, subdistrictId } = await createTestRegency(server);
    const otherSubdistrict = await admin.post('/admin/regions', {
      type: 'subdistrict',
      name: 'Modo',
    });
    const otherVillage = await createTestVillage(server, otherSubdistrict.body.id);

    await admin.post('/admin/schedules/apply', { ...EARLY_SCHEDULE, regionIds: [subdistrictId] });

    expect(await measureLateMinAt0755(official, '2027-02-01')).toBe(15);
    expect(await measureLateMinAt0755(otherVillage.official, '2027-02-01')).toBe(0);
  });

  test('a first schedule starts today, and one of the same name changes tomorrow', async () => {
    const { admin, regencyId, subdistrictId } = await createTestRegency(server);
    await admin.post('/admin/regions', {
      type: 'village',
      name: 'Banggle',
      parentId: subdistrictId,
    });

    const response = await admin.post('/admin/schedules/apply', {
      ...EARLY_SCHEDULE,
      name: 'Jam kerja kantor',
      regionIds: [regencyId, subdistrictId],
    });

    const schedules = (await admin.get('/admin/schedules')).body.items;
    expect(response.body).toEqual({ created: 1, updated: 1 });
    expect(
      schedules.map(({ villageName, versions }) => [villageName, versions[0].effectiveFrom]),
    ).toEqual([
      ['Banggle', '2027-01-31'],
      ['Sukamaju', '2027-02-01'],
    ]);
  });
});
