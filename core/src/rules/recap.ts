import {
  EARLY_STATUSES,
  LATE_STATUSES,
  PRESENT_STATUSES,
  type DailyStatus,
  type ExcusePart,
  type LeaveType,
} from './day';

/** Percentages of pay, each with at most `RATE_DECIMALS` decimals. */
export interface DeductionRates {
  latePctPerEvent: number;
  earlyPctPerEvent: number;
  absentPctPerDay: number;
  maxPctPerMonth: number;
}

/** `dayCount` closed days that have the same result. */
export interface DayGroup {
  status: DailyStatus;
  leaveType: LeaveType | null;
  excused: ExcusePart | null;
  dayCount: number;
}

export interface DayCounts {
  workDays: number;
  presentDays: number;
  leaveDays: number;
  permissionDays: number;
  sickDays: number;
  dutyDays: number;
  absentDays: number;
  lateCount: number;
  earlyCount: number;
  excusedDays: number;
}

export interface MonthFigures extends DayCounts {
  /** Null where the month has no work days. */
  attendancePct: number | null;
  deductionPct: number;
}

export const RATE_DECIMALS = 4;
const RATE_SCALE = 10 ** RATE_DECIMALS;

/** Integer division of non-negative integers, rounded half up. */
function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** To 1 decimal. For a region, pass its total days: the result is not a mean of percentages. */
export function computeAttendancePct(
  counts: Pick<DayCounts, 'workDays' | 'presentDays' | 'leaveDays'>,
): number | null {
  if (counts.workDays === 0) return null;
  return divideHalfUp((counts.presentDays + counts.leaveDays) * 1000, counts.workDays) / 10;
}

function scaleRate(rate: number): number {
  return Math.round(rate * RATE_SCALE);
}

/** To 2 decimals. The sum uses scaled integers, so binary fractions cannot shift a rounding. */
export function computeDeductionPct(
  counts: Pick<DayCounts, 'lateCount' | 'earlyCount' | 'absentDays'>,
  rates: DeductionRates | null,
): number {
  if (!rates) return 0;
  const scaledSum =
    counts.lateCount * scaleRate(rates.latePctPerEvent) +
    counts.earlyCount * scaleRate(rates.earlyPctPerEvent) +
    counts.absentDays * scaleRate(rates.absentPctPerDay);
  const scaledDeduction = Math.min(scaledSum, scaleRate(rates.maxPctPerMonth));
  return divideHalfUp(scaledDeduction, RATE_SCALE / 100) / 100;
}

/** The only function that sums one person's month. */
export function sumMonth(groups: readonly DayGroup[], rates: DeductionRates | null): MonthFigures {
  const countWhere = (predicate: (group: DayGroup) => boolean): number =>
    groups.reduce((total, group) => (predicate(group) ? total + group.dayCount : total), 0);
  const countStatuses = (statuses: readonly DailyStatus[]): number =>
    countWhere((group) => statuses.includes(group.status));
  const countLeave = (type: LeaveType): number =>
    countWhere((group) => group.status === 'leave' && group.leaveType === type);

  const counts: DayCounts = {
    workDays: countStatuses([...PRESENT_STATUSES, 'leave', 'absent']),
    presentDays: countStatuses(PRESENT_STATUSES),
    leaveDays: countStatuses(['leave']),
    permissionDays: countLeave('permission'),
    sickDays: countLeave('sick'),
    dutyDays: countLeave('duty'),
    absentDays: countStatuses(['absent']),
    lateCount: countStatuses(LATE_STATUSES),
    earlyCount: countStatuses(EARLY_STATUSES),
    excusedDays: countWhere((group) => group.excused !== null),
  };
  return {
    ...counts,
    attendancePct: computeAttendancePct(counts),
    deductionPct: computeDeductionPct(counts, rates),
  };
}
