import type { Instant, IsoDate, TimeZone } from '../time';
import { computeEarlyMin, computeLateMin, type Shift } from './shift';

export const DAY_STATUSES = [
  'present',
  'late',
  'early',
  'late_early',
  'absent',
  'leave',
  'holiday',
  'off',
] as const;
export type DailyStatus = (typeof DAY_STATUSES)[number];

/** The statuses that count as a present day, a late event and an early event. */
export const PRESENT_STATUSES: readonly DailyStatus[] = ['present', 'late', 'early', 'late_early'];
export const LATE_STATUSES: readonly DailyStatus[] = ['late', 'late_early'];
export const EARLY_STATUSES: readonly DailyStatus[] = ['early', 'late_early'];

export const LEAVE_TYPES = ['permission', 'sick', 'duty'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const EXCUSE_PARTS = ['in', 'out', 'day'] as const;
export type ExcusePart = (typeof EXCUSE_PARTS)[number];

export interface TapFact {
  id: string;
  at: Instant;
  /** A disallowed tap stays visible, but the day is judged without it. */
  disallowed: boolean;
}

/** Everything that decides one person's status on one date. */
export interface DayFacts {
  date: IsoDate;
  villageId: string;
  timezone: TimeZone;
  /** Null where the date is not a work day for this person. A holiday keeps its shift. */
  shift: Shift | null;
  closesAt: Instant;
  holidayName: string | null;
  leaveType: LeaveType | null;
  inTap: TapFact | null;
  outTap: TapFact | null;
  excuses: readonly ExcusePart[];
  /** False before the person has started: an untapped day is then `off`. */
  absenceApplies: boolean;
  /** When deactivation ends or ended the person's access. */
  accessEndsAt: Instant | null;
}

interface DayJudgement {
  /** Null while an open work day has no in-tap. */
  status: DailyStatus | null;
  lateMin: number;
  earlyMin: number;
  /** The day closed with no out-tap and no excuse for it. */
  missingOut: boolean;
  /** The part of the day whose result an excuse changed. */
  excused: ExcusePart | null;
}

function createJudgement(status: DailyStatus | null): DayJudgement {
  return { status, lateMin: 0, earlyMin: 0, missingOut: false, excused: null };
}

function getAllowedTapTime(tap: TapFact | null): Instant | null {
  return tap && !tap.disallowed ? tap.at : null;
}

function isExcused(facts: DayFacts, part: 'in' | 'out'): boolean {
  return facts.excuses.includes(part) || facts.excuses.includes('day');
}

function hasAccessUntil(facts: DayFacts, instant: Instant): boolean {
  return facts.accessEndsAt === null || facts.accessEndsAt >= instant;
}

function getPresenceStatus(isLate: boolean, isEarly: boolean): DailyStatus {
  if (isLate) return isEarly ? 'late_early' : 'late';
  return isEarly ? 'early' : 'present';
}

function getExcusedPart(isInExcused: boolean, isOutExcused: boolean): ExcusePart | null {
  if (isInExcused) return isOutExcused ? 'day' : 'in';
  return isOutExcused ? 'out' : null;
}

function judgeUntappedDay(facts: DayFacts, shift: Shift, isClosed: boolean): DayJudgement {
  const isDue = facts.absenceApplies && hasAccessUntil(facts, shift.endsAt);
  if (!isDue) return createJudgement('off');

  // Without an in-tap no out-tap was possible, so at close an `in` excuse covers the whole day.
  const isCovered = isClosed ? isExcused(facts, 'in') : facts.excuses.includes('day');
  if (isCovered) return { ...createJudgement('present'), excused: 'day' };
  return createJudgement(isClosed ? 'absent' : null);
}

function judgeTappedDay(
  facts: DayFacts,
  shift: Shift,
  inAt: Instant,
  isClosed: boolean,
): DayJudgement {
  const outAt = getAllowedTapTime(facts.outTap);
  const missingOut = outAt === null && isClosed && hasAccessUntil(facts, facts.closesAt);
  const departedAt = missingOut ? Math.max(inAt, shift.startsAt) : outAt;
  const lateMin = computeLateMin(shift, inAt);
  const earlyMin = departedAt === null ? 0 : computeEarlyMin(shift, departedAt);

  const wasLate = lateMin > 0;
  const wasEarly = earlyMin > 0 || missingOut;
  const isInExcused = wasLate && isExcused(facts, 'in');
  const isOutExcused = wasEarly && isExcused(facts, 'out');
  return {
    status: getPresenceStatus(wasLate && !isInExcused, wasEarly && !isOutExcused),
    lateMin: isInExcused ? 0 : lateMin,
    earlyMin: isOutExcused ? 0 : earlyMin,
    missingOut: missingOut && !isOutExcused,
    excused: getExcusedPart(isInExcused, isOutExcused),
  };
}

export function isDayClosed(facts: Pick<DayFacts, 'closesAt'>, now: Instant): boolean {
  return now >= facts.closesAt;
}

/** The only function that gives a day its status. */
export function judgeDay(facts: DayFacts, now: Instant): DayJudgement {
  if (facts.holidayName !== null) return createJudgement('holiday');
  if (!facts.shift) return createJudgement('off');
  if (facts.leaveType) return createJudgement('leave');

  const inAt = getAllowedTapTime(facts.inTap);
  const isClosed = isDayClosed(facts, now);
  return inAt === null
    ? judgeUntappedDay(facts, facts.shift, isClosed)
    : judgeTappedDay(facts, facts.shift, inAt, isClosed);
}
