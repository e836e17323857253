import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_STATUSES, LEAVE_TYPES } from './day';
import { computeAttendancePct, computeDeductionPct, sumMonth } from './recap';

const RATES = {
  latePctPerEvent: 0.5,
  earlyPctPerEvent: 0.5,
  absentPctPerDay: 2,
  maxPctPerMonth: 10,
};

function createGroups(countsByStatus) {
  return Object.entries(countsByStatus).map(([status, dayCount]) => ({
    status,
    dayCount,
    leaveType: 'sick',
    excused: null,
  }));
}

test('17 present of whom 3 late, 1 leave and 2 absent give 90.0 and 5.5', () => {
  const figures = sumMonth(
    createGroups({ present: 14, late: 3, leave: 1, absent: 2, off: 8 }),
    RATES,
  );

  expect(figures).toMatchObject({
    workDays: 20,
    presentDays: 17,
    attendancePct: 90,
    deductionPct: 5.5,
  });
});

test('late_early counts as one late and one early event', () => {
  expect(sumMonth(createGroups({ late_early: 1 }), RATES)).toMatchObject({
    lateCount: 1,
    earlyCount: 1,
    presentDays: 1,
  });
});

test('a month with no work days has no percentage', () => {
  expect(sumMonth(createGroups({ off: 2, holiday: 1 }), RATES).attendancePct).toBeNull();
});

test('with no rule the deduction is 0', () => {
  expect(sumMonth(createGroups({ absent: 5 }), null).deductionPct).toBe(0);
});

test('attendance rounds half up', () => {
  expect(computeAttendancePct({ workDays: 16, presentDays: 13, leaveDays: 0 })).toBe(81.3);
});

test('a deduction of exactly 1.005 rounds up, unlike its binary approximation', () => {
  expect(
    computeDeductionPct(
      { lateCount: 1, earlyCount: 0, absentDays: 0 },
      { ...RATES, latePctPerEvent: 1.005 },
    ),
  ).toBe(1.01);
});

test("any month's figures add up and stay within their bounds", () => {
  const group = fc.record({
    status: fc.constantFrom(...DAY_STATUSES),
    leaveType: fc.constantFrom(...LEAVE_TYPES),
    dayCount: fc.nat(8),
  });

  fc.assert(
    fc.property(fc.array(group), (groups) => {
      const figures = sumMonth(groups, RATES);
      expect(figures.presentDays + figures.leaveDays + figures.absentDays).toBe(figures.workDays);
      expect(figures.permissionDays + figures.sickDays + figures.dutyDays).toBe(figures.leaveDays);
      expect(figures.attendancePct ?? 0).toBeLessThanOrEqual(100);
      expect(figures.deductionPct).toBeLessThanOrEqual(RATES.maxPctPerMonth);
    }),
    { seed: 1, numRuns: 500 },
  );
});
