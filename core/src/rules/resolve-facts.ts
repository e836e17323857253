import {
  addDays,
  getEarlierDate,
  getFirstDate,
  getLastDate,
  getLaterDate,
  getLocalDate,
  type Instant,
  type IsoDate,
  type IsoMonth,
} from '../time';
import type { DayFacts } from './day';
import type { PersonFacts, PostingFact, VillageFacts } from './facts';
import type { DeductionRates } from './recap';
import { containsDate, NO_SHIFT, resolveShiftFacts } from './resolve-shift';
import { computeCloseInstant } from './shift';
import type { TapDays } from './tap';

export function findPosting(person: PersonFacts, date: IsoDate): PostingFact | undefined {
  return person.postings.find((posting) => containsDate(posting, date));
}

/** The village of the posting on `date`; outside every posting, that of the last one before. */
export function getVillage(person: PersonFacts, date: IsoDate): VillageFacts {
  const posting =
    findPosting(person, date) ??
    person.postings.find(({ startDate }) => startDate <= date) ??
    person.postings[0];
  return posting.village;
}

/** The date at the person's office. */
export function getPersonToday(person: PersonFacts, now: Instant): IsoDate {
  const approximateDate = getLocalDate(now, person.postings[0].village.timezone);
  return getLocalDate(now, getVillage(person, approximateDate).timezone);
}

/** Picks, from a person's dated facts, the ones that are in force on `date`. */
export function resolveDayFacts(person: PersonFacts, date: IsoDate): DayFacts {
  const posting = findPosting(person, date);
  const village = getVillage(person, date);
  const inTap = person.taps.find((tap) => tap.date === date && tap.kind === 'in') ?? null;
  const outTap = person.taps.find((tap) => tap.date === date && tap.kind === 'out') ?? null;
  const applications = person.applications.filter((range) => containsDate(range, date));
  const dispensations = village.dispensations.filter((range) => containsDate(range, date));
  // A tapped day keeps its zone, so that a later change of the office's zone cannot alter it.
  const timezone = inTap?.timezone ?? village.timezone;
  const { shift, absenceApplies, accessEndsAt } = posting
    ? resolveShiftFacts(person, posting, { date, timezone, inTap })
    : NO_SHIFT;

  return {
    date,
    villageId: village.id,
    timezone,
    shift,
    closesAt: computeCloseInstant(date, timezone, shift),
    holidayName: village.holidays.find((holiday) => holiday.date === date)?.name ?? null,
    leaveType: applications.find((application) => application.type)?.type ?? null,
    inTap,
    outTap,
    excuses: [...applications, ...dispensations].flatMap((excuse) => excuse.part ?? []),
    absenceApplies,
    accessEndsAt,
  };
}

export function resolveTapDays(person: PersonFacts, now: Instant): TapDays {
  const today = getPersonToday(person, now);
  return {
    yesterday: resolveDayFacts(person, addDays(today, -1)),
    today: resolveDayFacts(person, today),
  };
}

/** After a transfer the whole month belongs to the new village, from the day it takes effect. */
export function findRecapVillage(
  person: PersonFacts,
  month: IsoMonth,
  today: IsoDate,
): VillageFacts | null {
  const lastDate = getEarlierDate(getLastDate(month), today);
  const posting = person.postings.find(
    (candidate) =>
      candidate.startDate <= lastDate &&
      containsDate(candidate, getLaterDate(candidate.startDate, getFirstDate(month))),
  );
  return posting?.village ?? null;
}

export function findDeductionRates(village: VillageFacts, month: IsoMonth): DeductionRates | null {
  return village.deductionRules.find((rule) => rule.effectiveMonth <= month)?.rates ?? null;
}
