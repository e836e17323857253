import { getDayEnd, HOUR_MS, MINUTE_MS, truncateToMinute, type Instant } from '../time';
import { isDayClosed, type DayFacts } from './day';
import type { Shift } from './shift';

export const TAP_KINDS = ['in', 'out'] as const;
export type TapKind = (typeof TAP_KINDS)[number];

export const TAP_STATES = ['not_in', 'in', 'out'] as const;
export type TapState = (typeof TAP_STATES)[number];

export const TAP_FLAGS = [
  'clock_skew',
  'shared_device',
  'rooted',
  'emulator',
  'signal_unreadable',
  'selfie_reused',
  'coordinates_reused',
  'outside_shift',
] as const;
export type TapFlag = (typeof TAP_FLAGS)[number];

interface DayRefusal {
  code: 'leave_or_holiday' | 'duplicate' | 'no_in_tap';
}

/** The two days to which a tap made now can belong. */
export interface TapDays {
  yesterday: DayFacts;
  today: DayFacts;
}

export interface FlagEvidence {
  kind: TapKind;
  shift: Shift | null;
  serverTime: Instant;
  deviceTime: Instant;
  rooted: boolean;
  emulator: boolean;
  signalUnreadable: boolean;
  isDeviceShared: boolean;
  isSelfieReused: boolean;
  areCoordinatesReused: boolean;
}

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_EARLY_ARRIVAL_MS = 3 * HOUR_MS;

function isBeforeShiftEnd(day: DayFacts, now: Instant): boolean {
  return day.shift !== null && now < day.shift.endsAt;
}

/** The day to which a tap of `kind` made at `now` belongs. */
export function selectTapDay(kind: TapKind, { yesterday, today }: TapDays, now: Instant): DayFacts {
  if (isBeforeShiftEnd(yesterday, now)) return yesterday;
  const endsYesterday =
    kind === 'out' && !today.inTap && yesterday.inTap !== null && !isDayClosed(yesterday, now);
  return endsYesterday ? yesterday : today;
}

export function getTapState(day: Pick<DayFacts, 'inTap' | 'outTap'>): TapState {
  if (day.outTap) return 'out';
  return day.inTap ? 'in' : 'not_in';
}

/** The day that Home shows: the one that awaits an out-tap, else the one for the next in-tap. */
export function selectCurrentDay(days: TapDays, now: Instant): DayFacts {
  const outDay = selectTapDay('out', days, now);
  return getTapState(outDay) === 'in' ? outDay : selectTapDay('in', days, now);
}

/** The next instant at which `selectCurrentDay` can give another day without a new tap. */
export function getCurrentDayExpiry({ yesterday, today }: TapDays, now: Instant): Instant {
  const midnight = getDayEnd(today.date, today.timezone);
  const boundaries = [yesterday.shift?.endsAt ?? midnight, yesterday.closesAt, midnight];
  return Math.min(...boundaries.filter((boundary) => boundary > now));
}

/** The first reason for which `day` takes no tap of `kind`, or null if there is none. */
export function findDayRefusal(
  kind: TapKind,
  day: Pick<DayFacts, 'holidayName' | 'leaveType'> & Record<'inTap' | 'outTap', object | null>,
): DayRefusal | null {
  if (day.holidayName !== null || day.leaveType) return { code: 'leave_or_holiday' };
  if (kind === 'in' ? day.inTap : day.outTap) return { code: 'duplicate' };
  if (kind === 'out' && !day.inTap) return { code: 'no_in_tap' };
  return null;
}

function isOutsideShift({ kind, shift, serverTime }: FlagEvidence): boolean {
  if (kind !== 'in' || !shift) return false;
  const inAt = truncateToMinute(serverTime);
  return inAt > shift.endsAt || inAt < shift.startsAt - MAX_EARLY_ARRIVAL_MS;
}

/** Flags mark an accepted tap for review. They never change a day's status. */
export function computeTapFlags(evidence: FlagEvidence): TapFlag[] {
  const isRaised: Record<TapFlag, boolean> = {
    clock_skew: Math.abs(evidence.serverTime - evidence.deviceTime) > MAX_CLOCK_SKEW_MS,
    shared_device: evidence.isDeviceShared,
    rooted: evidence.rooted,
    emulator: evidence.emulator,
    signal_unreadable: evidence.signalUnreadable,
    selfie_reused: evidence.isSelfieReused,
    coordinates_reused: evidence.areCoordinatesReused,
    outside_shift: isOutsideShift(evidence),
  };
  return TAP_FLAGS.filter((flag) => isRaised[flag]);
}
