import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, toInstant } from '../time';
import { EXCUSE_PARTS, judgeDay } from './day';
import { sumMonth } from './recap';

const toTime = (clockTime) => toInstant('2027-02-01', clockTime, 'Asia/Jakarta');
const createTap = (clockTime, disallowed = false) => ({
  id: clockTime,
  at: toTime(clockTime),
  disallowed,
});
const MIDNIGHT = toTime('00:00') + 24 * HOUR_MS;
const WORK_DAY = {
  shift: { startsAt: toTime('08:00'), lateAfter: toTime('08:10'), endsAt: toTime('16:00') },
  closesAt: MIDNIGHT,
  holidayName: null,
  leaveType: null,
  inTap: null,
  outTap: null,
  excuses: [],
  absenceApplies: true,
  accessEndsAt: null,
};
const judgeClosedDay = (facts) => judgeDay({ ...WORK_DAY, ...facts }, MIDNIGHT);

describe('precedence', () => {
  test.each([
    ['a holiday over a day off', { holidayName: 'Nyepi', shift: null }, 'holiday'],
    ['a day off over leave', { shift: null, leaveType: 'sick' }, 'off'],
    ['leave over taps', { leaveType: 'sick', inTap: createTap('09:00') }, 'leave'],
  ])('%s', (_name, facts, expectedStatus) => {
    expect(judgeClosedDay(facts).status).toBe(expectedStatus);
  });
});

describe('a day with no in-tap', () => {
  test('has no status until it closes', () => {
    expect(judgeDay(WORK_DAY, MIDNIGHT - 1).status).toBeNull();
  });

  test.each([
    ['is absent', {}, 'absent'],
    ['is off before the person has started', { absenceApplies: false }, 'off'],
    ['is off where access ended during the shift', { accessEndsAt: toTime('10:00') }, 'off'],
    ['is covered whole by an in excuse', { excuses: ['in'] }, 'present'],
    ['stays absent with only an out excuse', { excuses: ['out'] }, 'absent'],
    [
      'includes one whose in-tap is disallowed',
      { inTap: createTap('08:00', true), outTap: createTap('16:00') },
      'absent',
    ],
  ])('%s', (_name, facts, expectedStatus) => {
    expect(judgeClosedDay(facts).status).toBe(expectedStatus);
  });
});

describe('a day with no out-tap', () => {
  test.each([
    ['07:30', 'early', 480],
    ['08:25', 'late_early', 455],
    ['17:00', 'late_early', 0],
  ])('after an in-tap at %s is %s by %i minutes', (time, status, earlyMin) => {
    expect(judgeClosedDay({ inTap: createTap(time) })).toMatchObject({
      status,
      earlyMin,
      missingOut: true,
    });
  });

  test('costs nothing where access had ended', () => {
    expect(
      judgeClosedDay({ inTap: createTap('08:00'), accessEndsAt: toTime('12:00') }).status,
    ).toBe('present');
  });
});

describe('excuses', () => {
  test('an in excuse leaves an early departure in place', () => {
    const facts = { inTap: createTap('09:00'), outTap: createTap('15:00'), excuses: ['in'] };

    expect(judgeClosedDay(facts)).toMatchObject({
      status: 'early',
      lateMin: 0,
      earlyMin: 60,
      excused: 'in',
    });
  });

  test('a day that needed no excuse is not marked', () => {
    expect(
      judgeClosedDay({ inTap: createTap('08:00'), outTap: createTap('16:00'), excuses: ['day'] })
        .excused,
    ).toBeNull();
  });

  test('adding an excuse never raises a deduction', () => {
    const rates = {
      latePctPerEvent: 0.5,
      earlyPctPerEvent: 0.5,
      absentPctPerDay: 2,
      maxPctPerMonth: 10,
    };
    const computeDeduction = (facts) =>
      sumMonth([{ ...judgeClosedDay(facts), leaveType: null, dayCount: 1 }], rates).deductionPct;
    const tap = fc.option(
      fc.record({
        at: fc.integer({ min: toTime('00:00'), max: MIDNIGHT - 1 }),
        disallowed: fc.boolean(),
      }),
    );
    const facts = fc.record({
      inTap: tap,
      outTap: tap,
      excuses: fc.subarray([...EXCUSE_PARTS]),
      absenceApplies: fc.boolean(),
    });

    fc.assert(
      fc.property(facts, fc.constantFrom(...EXCUSE_PARTS), (day, part) => {
        expect(computeDeduction({ ...day, excuses: [...day.excuses, part] })).toBeLessThanOrEqual(
          computeDeduction(day),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
