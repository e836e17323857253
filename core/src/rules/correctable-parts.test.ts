import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '../time';
import { listCorrectableParts } from './correctable-parts';
import { EXCUSE_PARTS, judgeDay } from './day';
import { computeCloseInstant, planShift } from './shift';

const DATE = '2027-02-01';
const TIMEZONE = 'Asia/Jakarta';
const SCHEDULE = {
  startTime: '08:00',
  endTime: '16:00',
  workDays: [1],
  graceMin: 10,
  dayHours: {},
};
const shift = planShift(DATE, TIMEZONE, SCHEDULE, null);
const closesAt = computeCloseInstant(DATE, TIMEZONE, shift);

const taps = fc.option(
  fc.record({
    at: fc.integer({ min: toInstant(DATE, '00:00', TIMEZONE), max: closesAt - 1 }),
    disallowed: fc.boolean(),
  }),
);
const closedDays = fc
  .record({
    inTap: taps,
    outTap: taps,
    excuses: fc.subarray(['in', 'out']),
    absenceApplies: fc.boolean(),
  })
  .map((facts) => ({ ...facts, shift, closesAt, holidayName: null, accessEndsAt: null }));

test('a closed day lists exactly one part for each status that a correction can give it', () => {
  const property = fc.property(closedDays, (day) => {
    const { status } = judgeDay(day, closesAt);
    const getCorrectedStatus = (part) =>
      judgeDay({ ...day, excuses: [...day.excuses, part] }, closesAt).status;
    const reachableStatuses = new Set(EXCUSE_PARTS.map(getCorrectedStatus));
    reachableStatuses.delete(status);

    const parts = listCorrectableParts({ status, closed: true, outTap: day.outTap });

    expect(parts.map(getCorrectedStatus).sort()).toEqual([...reachableStatuses].sort());
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a missing out-tap can be corrected before the day closes', () => {
  expect(listCorrectableParts({ status: 'present', closed: false, outTap: null })).toEqual(['out']);
});
