import { getLocalDate, type Instant, type IsoDate } from '../time';
import type { DayFacts } from './day';
import type { DateRange, PersonFacts, PostingFact, ScheduleVersionFact } from './facts';
import { planShift, type Shift } from './shift';

type Day = Pick<DayFacts, 'date' | 'timezone' | 'inTap'>;
type ShiftFacts = Pick<DayFacts, 'shift' | 'absenceApplies' | 'accessEndsAt'>;

export const NO_SHIFT: ShiftFacts = { shift: null, absenceApplies: false, accessEndsAt: null };

export function containsDate(range: DateRange | PostingFact, date: IsoDate): boolean {
  return range.startDate <= date && (range.endDate === null || date <= range.endDate);
}

/** The posting's shift on `date`. An office or a schedule entered after `asOf` is ignored. */
function resolveShift(
  posting: PostingFact,
  { date, timezone }: Day,
  asOf: Instant = Infinity,
): Shift | null {
  const { office, defaultSchedules, scheduleVersions, specialHours } = posting.village;
  if (!office?.startsOn || date < office.startsOn || office.enteredAt > asOf) return null;

  function isInForce(version: ScheduleVersionFact): boolean {
    return version.effectiveFrom <= date && version.enteredAt <= asOf;
  }
  const scheduleId = posting.scheduleId ?? defaultSchedules.find(isInForce)?.scheduleId;
  const schedule = scheduleVersions.find(
    (version) => version.scheduleId === scheduleId && isInForce(version),
  );
  if (!schedule) return null;
  return planShift(
    date,
    timezone,
    schedule,
    specialHours.find((hours) => containsDate(hours, date)) ?? null,
  );
}

/** The village posting that the person held at `instant`. */
function findPostingAt(person: PersonFacts, instant: Instant): PostingFact | undefined {
  return person.postings.find(
    ({ startsAt, replacedAt }) => startsAt <= instant && instant < (replacedAt ?? Infinity),
  );
}

/**
 * Whether a schedule, a start date or a transfer entered after `instant` created `shift`: as of
 * `instant`, the person was not due at work during any part of it.
 */
function isShiftAddedAfter(person: PersonFacts, day: Day, shift: Shift, instant: Instant): boolean {
  const posting = findPostingAt(person, instant);
  // A new account has no earlier tap, and `enteredOn` rules out its absence.
  if (!posting) return false;

  const wasHoliday = posting.village.holidays.some(({ date }) => date === day.date);
  const knownShift = wasHoliday ? null : resolveShift(posting, day, instant);
  return !knownShift || knownShift.startsAt >= shift.endsAt || knownShift.endsAt <= shift.startsAt;
}

function hasStartedBy(person: PersonFacts, { date, timezone }: Day, shift: Shift): boolean {
  const { startsOn, startsOnChangedAt, firstSignInAt } = person;
  const isChangedAfterShiftStart =
    startsOnChangedAt !== null &&
    startsOnChangedAt > shift.startsAt &&
    getLocalDate(startsOnChangedAt, timezone) === date;
  if (isChangedAfterShiftStart) return false;
  if (startsOn) return date >= startsOn;
  return firstSignInAt !== null && date > getLocalDate(firstSignInAt, timezone);
}

function canBeAbsent(person: PersonFacts, posting: PostingFact, day: Day, shift: Shift): boolean {
  const { office } = posting.village;
  if (!office || day.date <= office.enteredOn || day.date <= posting.enteredOn) return false;
  return hasStartedBy(person, day, shift) && !isShiftAddedAfter(person, day, shift, shift.startsAt);
}

/** The shift of `day` under `posting`, and whether a missing tap counts against the person. */
export function resolveShiftFacts(person: PersonFacts, posting: PostingFact, day: Day): ShiftFacts {
  const shift = resolveShift(posting, day);
  if (!shift) return NO_SHIFT;
  // A tap made on a non-work day is not judged by a shift that was added retroactively.
  if (day.inTap && isShiftAddedAfter(person, day, shift, Math.max(day.inTap.at, shift.startsAt))) {
    return NO_SHIFT;
  }
  return {
    shift,
    absenceApplies: canBeAbsent(person, posting, day, shift),
    // An account that was reactivated after the shift had no access when the out-tap was due.
    accessEndsAt: posting.accessEndsAt ?? findPostingAt(person, shift.endsAt)?.accessEndsAt ?? null,
  };
}
