import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, toInstant } from '../time';
import { planReminders } from './reminders';
import { computeCloseInstant, computeEarlyMin, computeLateMin, planShift } from './shift';

const DATE = '2027-02-01';
const TIMEZONE = 'Asia/Jakarta';
const PREVIOUS_MIDNIGHT = toInstant(DATE, '00:00', TIMEZONE) - DAY_MS;

function createWorkDay(startTime, endTime) {
  const schedule = { startTime, endTime, workDays: [1], graceMin: 0, dayHours: {} };
  const shift = planShift(DATE, TIMEZONE, schedule, null);
  return {
    shift,
    closesAt: computeCloseInstant(DATE, TIMEZONE, shift),
    absenceApplies: true,
    accessEndsAt: null,
    holidayName: null,
    excuses: [],
  };
}

const clockTimes = fc
  .date({ min: new Date(0), max: new Date(DAY_MS - 1), noInvalidDate: true })
  .map((date) => date.toISOString().slice(11, 16));
const workDays = fc.tuple(clockTimes, clockTimes).map((times) => createWorkDay(...times));

test('a tap made at its reminder is never late or early', () => {
  const property = fc.property(workDays, (day) => {
    const [inReminder, outReminder] = planReminders(day, PREVIOUS_MIDNIGHT);

    expect(computeLateMin(day.shift, inReminder.at)).toBe(0);
    expect(computeEarlyMin(day.shift, outReminder.at)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test('a reminder in the past is omitted', () => {
  const reminders = planReminders(
    createWorkDay('08:00', '16:00'),
    toInstant(DATE, '07:45', TIMEZONE),
  );

  expect(reminders).toMatchObject([{ kind: 'out' }]);
});

test.each([
  ['is fully excused', { excuses: ['day'] }],
  ["precedes the person's start date", { absenceApplies: false }],
  ["follows the person's last day", { accessEndsAt: PREVIOUS_MIDNIGHT }],
])('a day that %s has no reminder', (_name, facts) => {
  expect(
    planReminders({ ...createWorkDay('08:00', '16:00'), ...facts }, PREVIOUS_MIDNIGHT),
  ).toEqual([]);
});
