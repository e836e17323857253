import { groupByKey } from '@tapak/core/grouping';
import type { ImportReport } from '../report';
import { toPersonKey } from '../values/person-name';
import { STAFF_COLUMNS } from './columns';
import { matchNamesakes } from './match-namesakes';
import {
  IDENTIFIER_FIELDS,
  type ListedPerson,
  type StoredPerson,
  type StoredStaff,
} from './person';

type Identifier = (typeof IDENTIFIER_FIELDS)[number];
type OwnerFinder = (row: ListedPerson, field: Identifier) => StoredPerson | undefined;

function createOwnerFinder(people: StoredPerson[]): OwnerFinder {
  const owners = new Map<string, StoredPerson>();
  // A NIK can be on an old account and on its replacement; the active one is indexed last and wins.
  for (const person of people.toSorted(
    (first, second) => Number(first.active) - Number(second.active),
  )) {
    for (const field of IDENTIFIER_FIELDS) {
      if (person[field]) owners.set(`${field} ${person[field].toLowerCase()}`, person);
    }
  }
  return ({ values }, field) => owners.get(`${field} ${values[field]?.toLowerCase() ?? ''}`);
}

function toNamesakeKey(villageId: string, name: string): string {
  return `${villageId} ${toPersonKey(name)}`;
}

/** A corrected or extended name keeps a word. With none in common, the identifier is someone else's. */
function canBeSameName(first: string, second: string): boolean {
  const listWords = (name: string): string[] =>
    name
      .toLowerCase()
      .split(',')[0]
      ?.match(/\p{L}{3,}/gu) ?? [];
  const secondWords = listWords(second);
  return (
    toPersonKey(first).slice(0, 4) === toPersonKey(second).slice(0, 4) ||
    listWords(first).some((word) => secondWords.includes(word))
  );
}

function reportIdentifierProblems(
  row: ListedPerson,
  person: StoredPerson | undefined,
  isTaken: (field: Identifier, value: string) => boolean,
  report: ImportReport,
): void {
  for (const field of IDENTIFIER_FIELDS) {
    const value = row.values[field];
    if (!value) continue;
    const column = STAFF_COLUMNS[field];
    const storedValue = person?.[field] ?? value;
    if (isTaken(field, value)) {
      report.addProblem(row.location, 'identifier_taken', { column, value });
    } else if (field !== 'email' && storedValue.toLowerCase() !== value.toLowerCase()) {
      report.addProblem(row.location, 'identifier_differs', { column, name: row.title });
    }
  }
}

/** Matches rows to people by employee ID or NIK, else by village and name without titles. */
export function matchPeople(
  rows: ListedPerson[],
  stored: StoredStaff,
  report: ImportReport,
): Map<ListedPerson, StoredPerson> {
  const findOwner = createOwnerFinder(stored.people);
  const matches = new Map<ListedPerson, StoredPerson>();
  const claimedPeople = new Set<StoredPerson>();
  for (const row of rows) {
    const person = findOwner(row, 'employeeId') ?? findOwner(row, 'nik');
    if (!person || claimedPeople.has(person) || !canBeSameName(row.values.name, person.name))
      continue;
    matches.set(row, person);
    claimedPeople.add(person);
  }

  const unclaimedPeople = stored.people.filter((person) => !claimedPeople.has(person));
  // Former villages count too, so that an old list does not duplicate someone who has transferred.
  const candidates = unclaimedPeople.flatMap((person) =>
    person.villageIds.map((villageId) => ({ person, key: toNamesakeKey(villageId, person.name) })),
  );
  const candidatesByKey = groupByKey(candidates, ({ key }) => key);
  const rowsByKey = groupByKey(rows, (row) => toNamesakeKey(row.villageId, row.values.name));
  for (const [key, namesakes] of rowsByKey) {
    const people = candidatesByKey.get(key)?.map(({ person }) => person) ?? [];
    matchNamesakes(namesakes, people, matches, report);
  }

  const foreignIdentifiers = new Set(stored.foreignIdentifiers);
  for (const row of rows.filter(({ location }) => !report.hasProblem(location))) {
    const person = matches.get(row);
    const isTaken = (field: Identifier, value: string): boolean =>
      value !== person?.[field] &&
      ((findOwner(row, field) ?? person) !== person ||
        (field !== 'nik' && foreignIdentifiers.has(value.toLowerCase())));
    reportIdentifierProblems(row, person, isTaken, report);
  }
  return matches;
}
