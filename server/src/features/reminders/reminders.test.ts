import { getLocalDate, getLocalTime } from '@tapak/core/time';
import { seedHoliday } from '@tapak/dev/sample/builders';
import { approveAtBothTiers, createLeave } from '@tapak/dev/testing/applications';
import { sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

/** The reminders of the shift that starts on `date`, as `kind YYYY-MM-DD HH:mm` in WIB. */
async function fetchReminders(user, date) {
  const response = await user.get('/reminders').expect(200);
  return response.body.items
    .filter((reminder) => reminder.date === date)
    .map(({ kind, at }) => {
      const instant = Date.parse(at);
      return `${kind} ${getLocalDate(instant, 'Asia/Jakarta')} ${getLocalTime(instant, 'Asia/Jakarta')}`;
    });
}

test('a work day has a reminder 15 minutes before the shift and one at its end', async () => {
  const { official } = await createTestRegency(server);

  expect(await fetchReminders(official, '2027-02-12')).toEqual([
    'in 2027-02-12 07:45',
    'out 2027-02-12 16:00',
  ]);
});

test("instants follow the office's time zone", async () => {
  const { official } = await createTestRegency(server, { timezone: 'Asia/Jayapura' });

  expect(await fetchReminders(official, '2027-02-01')).toEqual([
    'in 2027-02-01 05:45',
    'out 2027-02-01 14:00',
  ]);
});

test('a day off has no reminder', async () => {
  const { official } = await createTestRegency(server);

  expect(await fetchReminders(official, '2027-02-06')).toEqual([]);
});

test('a holiday has no reminder', async () => {
  const { official, regencyId } = await createTestRegency(server);

  await seedHoliday(server.db, regencyId, '2027-02-10', 'Hari Jadi Kabupaten');

  expect(await fetchReminders(official, '2027-02-10')).toEqual([]);
});

test('pending leave keeps its reminders', async () => {
  const { official } = await createTestRegency(server);

  const leave = await createLeave(official);

  expect(await fetchReminders(official, leave.startDate)).toHaveLength(2);
});

test('approved leave has no reminder', async () => {
  const regency = await createTestRegency(server);
  const leave = await createLeave(regency.official);

  await approveAtBothTiers(regency, leave.id);

  expect(await fetchReminders(regency.official, leave.startDate)).toEqual([]);
});

test('an early in-tap removes the reminder to tap in', async () => {
  const { official } = await createTestRegency(server);
  server.setTime('2027-02-01 07:30');

  await sendTap(server, official, 'in').expect(200);

  expect(await fetchReminders(official, '2027-02-01')).toEqual(['out 2027-02-01 16:00']);
});

test('an early out-tap removes the reminder to tap out', async () => {
  const { official } = await createTestRegency(server);
  server.setTime('2027-02-01 08:00');
  await sendTap(server, official, 'in').expect(200);
  server.setTime('2027-02-01 15:00');

  await sendTap(server, official, 'out').expect(200);

  expect(await fetchReminders(official, '2027-02-01')).toEqual([]);
});

test('after midnight, an overnight shift keeps its reminder to tap out', async () => {
  const { official } = await createTestRegency(server, {
    schedule: { startTime: '22:00', endTime: '06:00' },
  });
  server.setTime('2027-02-01 22:00');
  await sendTap(server, official, 'in').expect(200);

  server.setTime('2027-02-02 01:00');

  expect(await fetchReminders(official, '2027-02-01')).toEqual(['out 2027-02-02 06:00']);
});
