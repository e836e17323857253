import {
  addDays,
  getDayEnd,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  truncateToMinute,
  type ClockTime,
  type Instant,
  type IsoDate,
  type TimeZone,
} from '../time';

export interface Hours {
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface WeeklyHours extends Hours {
  /** Hours that replace `startTime` and `endTime`, keyed by ISO weekday. */
  dayHours: Partial<Record<string, Hours>>;
}

export interface ScheduleTerms extends WeeklyHours {
  workDays: readonly number[];
  graceMin: number;
}

export interface Shift {
  startsAt: Instant;
  /** The start plus the grace period. A tap within this minute is still on time. */
  lateAfter: Instant;
  endsAt: Instant;
}

const CLOSE_DELAY_MS = 4 * HOUR_MS;

export function isOvernight(hours: Hours): boolean {
  return hours.endTime < hours.startTime;
}

export function getWeekdayHours(weeklyHours: WeeklyHours, weekday: number): Hours {
  return weeklyHours.dayHours[weekday] ?? weeklyHours;
}

/**
 * The shift that starts on `date`, or null if `date` is not one of the schedule's work days.
 * `specialHours` replace the hours of day shifts only.
 */
export function planShift(
  date: IsoDate,
  timezone: TimeZone,
  schedule: ScheduleTerms,
  specialHours: WeeklyHours | null,
): Shift | null {
  const weekday = getWeekday(date);
  if (!schedule.workDays.includes(weekday)) return null;

  const regularHours = getWeekdayHours(schedule, weekday);
  const hours =
    specialHours && !isOvernight(regularHours)
      ? getWeekdayHours(specialHours, weekday)
      : regularHours;
  const startsAt = toInstant(date, hours.startTime, timezone);
  const endDate = isOvernight(hours) ? addDays(date, 1) : date;
  return {
    startsAt,
    lateAfter: startsAt + schedule.graceMin * MINUTE_MS,
    endsAt: toInstant(endDate, hours.endTime, timezone),
  };
}

/** A day closes at the office's midnight or 4 hours after its shift ends, whichever is later. */
export function computeCloseInstant(
  date: IsoDate,
  timezone: TimeZone,
  shift: Shift | null,
): Instant {
  const midnight = getDayEnd(date, timezone);
  return shift ? Math.max(midnight, shift.endsAt + CLOSE_DELAY_MS) : midnight;
}

export function computeLateMin(shift: Pick<Shift, 'lateAfter'>, inAt: Instant): number {
  return Math.max(0, (truncateToMinute(inAt) - shift.lateAfter) / MINUTE_MS);
}

export function computeEarlyMin(shift: Pick<Shift, 'endsAt'>, outAt: Instant): number {
  return Math.max(0, (shift.endsAt - truncateToMinute(outAt)) / MINUTE_MS);
}
