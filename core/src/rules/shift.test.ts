import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLocalDate, getLocalTime, TIME_ZONE_NAMES } from '../time';
import { computeCloseInstant, planShift } from './shift';

const ZONE = 'Asia/Makassar';
const [MONDAY, FRIDAY, SATURDAY] = ['2027-02-01', '2027-02-05', '2027-02-06'];
const DAY_SCHEDULE = {
  workDays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '16:00',
  graceMin: 10,
  dayHours: { 5: { startTime: '07:30', endTime: '11:00' } },
};
const NIGHT_SCHEDULE = { ...DAY_SCHEDULE, startTime: '22:00', endTime: '06:00' };
const RAMADAN_HOURS = { startTime: '08:30', endTime: '15:00', dayHours: {} };

const formatLocal = (instant) => `${getLocalDate(instant, ZONE)} ${getLocalTime(instant, ZONE)}`;

test.each([
  ["a weekday's own hours replace the usual ones", FRIDAY, DAY_SCHEDULE, null, '2027-02-05 11:00'],
  ["special hours replace a day shift's", FRIDAY, DAY_SCHEDULE, RAMADAN_HOURS, '2027-02-05 15:00'],
  [
    'special hours leave an overnight shift alone',
    MONDAY,
    NIGHT_SCHEDULE,
    RAMADAN_HOURS,
    '2027-02-02 06:00',
  ],
])('%s', (_name, date, schedule, specialHours, expectedEnd) => {
  expect(formatLocal(planShift(date, ZONE, schedule, specialHours).endsAt)).toBe(expectedEnd);
});

test('special hours add no work day', () => {
  expect(planShift(SATURDAY, ZONE, DAY_SCHEDULE, RAMADAN_HOURS)).toBeNull();
});

test.each([
  ['a day shift closes at midnight', DAY_SCHEDULE, '2027-02-02 00:00'],
  ['an overnight shift closes 4 hours after its end', NIGHT_SCHEDULE, '2027-02-02 10:00'],
])('%s', (_name, schedule, expectedClose) => {
  const shift = planShift(MONDAY, ZONE, schedule, null);

  expect(formatLocal(computeCloseInstant(MONDAY, ZONE, shift))).toBe(expectedClose);
});

test('the fixed UTC offsets agree with the time zone database', () => {
  const instant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });

  fc.assert(
    fc.property(instant, fc.constantFrom(...TIME_ZONE_NAMES), (at, timeZone) => {
      const expected = new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${getLocalDate(at, timeZone)} ${getLocalTime(at, timeZone)}`).toBe(expected);
    }),
    { seed: 1 },
  );
});
