import type { DateRange, PersonFacts, PostingFact, VillageFacts } from '@tapak/core/rules/facts';
import type { DeductionRates } from '@tapak/core/rules/recap';
import type { IsoMonth } from '@tapak/core/time';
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
