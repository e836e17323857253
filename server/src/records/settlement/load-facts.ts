import { splitIntoBatches } from '@tapak/core/batches';
import type { DateRange, PersonFacts, PostingFact, VillageFacts } from '@tapak/core/rules/facts';
import type { DeductionRates } from '@tapak/core/rules/recap';
import { countDays, getMonth, type IsoDate, type IsoMonth } from '@tapak/core/time';
import { queryOne, type Queryable } from '../../db/database';
import { FACTS_QUERY } from './facts-query';

/** What settling must know of a stored recap to tell whether it is out of date or frozen. */
export interface RecapState {
  month: IsoMonth;
  villageId: string | null;
  rates: DeductionRates | null;
  version: number;
  isFinal: boolean;
}

export interface LoadedPerson extends PersonFacts {
  recaps: RecapState[];
}

interface PersonRow extends Omit<LoadedPerson, 'postings'> {
  postings: (Omit<PostingFact, 'village'> & { villageId: string })[];
}

// Bounds memory, and how long one batch keeps the event loop from serving taps.
const MAX_DAYS_PER_BATCH = 1500;

/** The facts over `range` of those users who have, or once had, a posting in a village. */
export async function loadFacts(
  db: Queryable,
  userIds: string[],
  range: DateRange,
): Promise<LoadedPerson[]> {
  const { villages, people } = await queryOne<{ villages: VillageFacts[]; people: PersonRow[] }>(
    db,
    FACTS_QUERY,
    [userIds, range.startDate, range.endDate],
  );
  const villagesById = new Map(villages.map((village) => [village.id, village]));

  return people.flatMap((person): LoadedPerson[] => {
    const [latest, ...earlier] = person.postings.flatMap((posting): PostingFact[] => {
      const village = villagesById.get(posting.villageId);
      return village ? [{ ...posting, village }] : [];
    });
    return latest ? [{ ...person, postings: [latest, ...earlier] }] : [];
  });
}

export async function* loadFactsInBatches(
  db: Queryable,
  userIds: string[],
  range: DateRange,
): AsyncGenerator<LoadedPerson[]> {
  const batchSize = Math.ceil(MAX_DAYS_PER_BATCH / countDays(range.startDate, range.endDate));
  for (const batch of splitIntoBatches(userIds, batchSize)) yield await loadFacts(db, batch, range);
}

/** Those of `dates` that are in no final month of the person's. */
export function excludeFinalDates(person: LoadedPerson, dates: IsoDate[]): IsoDate[] {
  const finalMonths = person.recaps.filter((recap) => recap.isFinal).map((recap) => recap.month);
  return dates.filter((date) => !finalMonths.includes(getMonth(date)));
}

export function getLoadedPerson(people: LoadedPerson[], userId: string): LoadedPerson {
  const person = people.find((candidate) => candidate.userId === userId);
  if (!person) throw new Error(`userId ${userId} has no village posting`);
  return person;
}

/** The facts of one member of a village's staff. Pass them to `resolveDayFacts` for any date. */
export async function loadPersonFacts(
  db: Queryable,
  userId: string,
  range: DateRange,
): Promise<LoadedPerson> {
  return getLoadedPerson(await loadFacts(db, [userId], range), userId);
}
