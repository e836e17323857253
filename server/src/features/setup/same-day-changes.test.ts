import { STANDARD_SCHEDULE } from '@tapak/dev/sample/builders';
import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import {
  createTestRegency,
  createTestVillage,
  TEST_OFFICE_PIN,
} from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const MONDAY = '2027-02-01';
const MONDAY_OFF = { workDays: [2, 3, 4, 5, 6] };
const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00' };

async function tapInAt(user, time) {
  await server.advanceTo(`${MONDAY} ${time}`);
  await sendTap(server, user, 'in').expect(200);
}

async function fetchClosedStatus(user) {
  await server.advanceTo('2027-02-02 12:00');
  return (await fetchDay(user, MONDAY)).status;
}

describe("a village's first schedule", () => {
  async function createUnscheduledVillage() {
    const { admin, subdistrictId } = await createTestRegency(server);
    const region = { type: 'village', name: 'Mekarsari', parentId: subdistrictId };
    const villageId = (await admin.post('/admin/regions', region)).body.id;
    await admin.post('/admin/offices', { villageId, ...TEST_OFFICE_PIN }).expect(200);

    async function addScheduleAt(time) {
      await server.advanceTo(`${MONDAY} ${time}`);
      await admin
        .post('/admin/schedules', { ...STANDARD_SCHEDULE, villageId, name: 'Reguler' })
        .expect(200);
    }
    return { addScheduleAt, official: await createTestUser(server, 'official', villageId) };
  }

  test.each([
    ['07:00', 'absent'],
    ['08:01', 'off'],
    ['19:00', 'off'],
  ])('entered at %s leaves an untapped day %s', async (time, expectedStatus) => {
    const { addScheduleAt, official } = await createUnscheduledVillage();

    await addScheduleAt(time);

    expect(await fetchClosedStatus(official)).toBe(expectedStatus);
  });

  test('does not judge a tap that was made before it', async () => {
    const { addScheduleAt, official } = await createUnscheduledVillage();
    await tapInAt(official, '10:00');

    await addScheduleAt('19:00');

    expect(await fetchClosedStatus(official)).toBe('off');
  });

  test('judges a tap that is made after it', async () => {
    const { addScheduleAt, official } = await createUnscheduledVillage();
    await addScheduleAt('08:20');

    await tapInAt(official, '08:25');

    expect(await fetchDay(official, MONDAY)).toMatchObject({ status: 'late', lateMin: 15 });
  });

  test('entered in the evening counts absences from the next day', async () => {
    const { addScheduleAt, official } = await createUnscheduledVillage();
    await addScheduleAt('19:00');

    await server.advanceTo('2027-02-03 07:00');

    expect((await fetchDay(official, '2027-02-02')).status).toBe('absent');
  });
});

describe.each([
  ['a day off', MONDAY_OFF, 'off'],
  ['a night shift', NIGHT_SHIFT, 'off'],
  ['a missed day shift', { startTime: '07:30' }, 'absent'],
])('a day shift that replaces %s at 19:00', (_name, schedule, expectedStatus) => {
  test(`by a schedule change leaves the day ${expectedStatus}`, async () => {
    const { admin, official } = await createTestRegency(server, { schedule });
    const [{ id }] = (await admin.get('/admin/schedules')).body.items;
    await server.advanceTo(`${MONDAY} 19:00`);

    await admin
      .patch(`/admin/schedules/${id}`, { ...STANDARD_SCHEDULE, effectiveFrom: MONDAY })
      .expect(200);

    expect(await fetchClosedStatus(official)).toBe(expectedStatus);
  });

  test(`by a transfer leaves the day ${expectedStatus}`, async () => {
    const { admin, official, subdistrictId } = await createTestRegency(server, { schedule });
    const { villageId } = await createTestVillage(server, subdistrictId);
    await server.advanceTo(`${MONDAY} 19:00`);

    await admin.patch(`/admin/users/${official.id}`, { villageId }).expect(200);

    expect(await fetchClosedStatus(official)).toBe(expectedStatus);
  });
});

test("a transfer on the evening of the old village's holiday causes no absence", async () => {
  const { admin, official, subdistrictId, villageId: regionId } = await createTestRegency(server);
  const { villageId } = await createTestVillage(server, subdistrictId);
  await admin.post('/admin/holidays', { regionId, date: MONDAY, name: 'Bersih desa' }).expect(200);
  await server.advanceTo(`${MONDAY} 19:00`);

  await admin.patch(`/admin/users/${official.id}`, { villageId }).expect(200);

  expect(await fetchClosedStatus(official)).toBe('off');
});

test("moving an office's start date to today does not judge an earlier trial tap", async () => {
  const { admin, official } = await createTestRegency(server);
  const [{ id }] = (await admin.get('/admin/offices')).body.items;
  await admin.patch(`/admin/offices/${id}`, { startsOn: null }).expect(200);
  await tapInAt(official, '10:00');
  server.setTime(`${MONDAY} 11:00`);

  await admin.patch(`/admin/offices/${id}`, { startsOn: MONDAY }).expect(200);

  expect(await fetchClosedStatus(official)).toBe('off');
});

test.each([
  ['07:00', 'absent'],
  ['19:00', 'off'],
])(
  "moving a person's start date to today at %s leaves the day %s",
  async (time, expectedStatus) => {
    const { admin, villageId } = await createTestRegency(server);
    const official = await createTestUser(server, 'official', villageId, {
      startsOn: '2027-02-15',
    });
    await server.advanceTo(`${MONDAY} ${time}`);

    await admin.patch(`/admin/users/${official.id}`, { startsOn: MONDAY }).expect(200);

    expect(await fetchClosedStatus(official)).toBe(expectedStatus);
  },
);

test('an out-tap missed between a deactivation and its reversal costs nothing', async () => {
  const { admin, official } = await createTestRegency(server);
  await tapInAt(official, '08:00');
  server.setTime(`${MONDAY} 10:00`);
  await admin.post(`/admin/users/${official.id}/deactivate`).expect(200);
  server.setTime(`${MONDAY} 21:00`);

  await admin.post(`/admin/users/${official.id}/reactivate`).expect(200);
  await server.advanceTo('2027-02-02 12:00');

  const { days } = (await admin.get(`/history?month=2027-02&userId=${official.id}`)).body;
  expect(days.find((day) => day.date === MONDAY).status).toBe('present');
});
