import { getLocalDate, getLocalTime } from '@tapak/core/time';
import { afterAll, expect, test } from 'vitest';
import { readDevMarker } from '../database/ownership';
import { sendTap } from '../testing/taps';
import { createTestRegency } from '../testing/test-regency';
import { startTestServer } from '../testing/test-server';
import { findOpeningTime, seedFixedHolidays } from './calendar';
import { fillHistory } from './history';

const server = await startTestServer();
afterAll(() => server.stop());
const { regencyId, official } = await createTestRegency(server);
await seedFixedHolidays(server.db, regencyId, '2027-02-01');
server.setTime('2027-02-03 16:00');
await sendTap(server, official, 'in');

test.each([
  ['a Sunday night', '2027-02-07T23:00+07:00', '2027-02-08 07:52'],
  ['a holiday', '2027-08-17T09:00+07:00', '2027-08-18 07:52'],
  ['the 1st', '2027-03-01T20:00+07:00', '2027-03-01 07:52'],
  ['a time before the last record', '2027-02-01T09:00+07:00', '2027-02-04 07:52'],
])(
  "started on %s, the dev clock opens on a work day's morning",
  async (_name, now, expectedTime) => {
    const openingTime = await findOpeningTime(server.db, Date.parse(now));

    expect(
      `${getLocalDate(openingTime, 'Asia/Jakarta')} ${getLocalTime(openingTime, 'Asia/Jakarta')}`,
    ).toBe(expectedTime);
  },
);

test('a week later, the history is filled up to that day around the stored taps', async () => {
  server.setTime('2027-02-10 07:52');

  await fillHistory(server.context, regencyId, { startDate: '2027-02-03', endDate: '2027-02-10' });

  const rows = await server.db.query(
    `SELECT DISTINCT date FROM taps WHERE date < '2027-02-10' ORDER BY date`,
  );
  expect(rows.map((row) => row.date.slice(8))).toEqual(['03', '04', '05', '08', '09']);
});

test('a database with accounts that the dev server did not create is refused', async () => {
  await expect(readDevMarker(server.db)).rejects.toThrow('holds real accounts');
});
