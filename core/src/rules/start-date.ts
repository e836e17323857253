import { addDays, getEarlierDate, getLaterDate, type IsoDate } from '../time';

export interface StartFacts {
  startsOn: IsoDate | null;
  firstSignInDate: IsoDate | null;
  /** The first date on which the account and its office allow an absence; null if none does. */
  firstCountableDate: IsoDate | null;
}

/** The first past date that can be an absence, or `today` if there is none. */
function findFirstAbsenceDate(facts: StartFacts, today: IsoDate): IsoDate {
  const startDate = facts.startsOn ?? (facts.firstSignInDate && addDays(facts.firstSignInDate, 1));
  if (!startDate || !facts.firstCountableDate) return today;
  return getEarlierDate(getLaterDate(startDate, facts.firstCountableDate), today);
}

/** Why changing the start date to `startsOn` would rewrite a past day; null if it would not. */
export function findStartDateIssue(
  facts: StartFacts,
  startsOn: IsoDate | null,
  today: IsoDate,
): 'start_date_passed' | 'date_in_past' | null {
  const oldDate = findFirstAbsenceDate(facts, today);
  const newDate = findFirstAbsenceDate({ ...facts, startsOn }, today);
  if (newDate === oldDate) return null;
  return oldDate < today ? 'start_date_passed' : 'date_in_past';
}
