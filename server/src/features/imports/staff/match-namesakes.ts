import { formatLocation, type ImportReport } from '../report';
import { toMatchKey } from '../values/text';
import type { ListedPerson, PersonField, PersonValues, StoredPerson } from './person';

type Values = Partial<PersonValues>;

// From the most stable to the most changeable.
const DISTINGUISHING_FIELDS: PersonField[] = [
  'employeeId',
  'nik',
  'nip',
  'nipd',
  'birthDate',
  'gender',
  'birthPlace',
  'appointmentNumber',
  'appointmentDate',
  'email',
  'position',
  'phone',
  'address',
  'notes',
];
// The comparisons below are quadratic, and no real village comes near this many namesakes.
const MAX_NAMESAKE_COUNT = 50;

/** Null if either value is unknown. */
function compareField(field: PersonField, first: Values, second: Values): boolean | null {
  const [firstValue, secondValue] = [first[field], second[field]];
  return firstValue && secondValue ? toMatchKey(firstValue) === toMatchKey(secondValue) : null;
}

function differInAny(fields: PersonField[], first: Values, second: Values): boolean {
  return fields.some((field) => compareField(field, first, second) === false);
}

/** One differing identifier can be a typing error. With a second difference, it is another person. */
function isOtherPerson(values: Values, person: StoredPerson): boolean {
  const differingFields = (
    ['employeeId', 'nik', 'birthDate', 'gender', 'position'] as const
  ).filter((field) => compareField(field, values, person) === false);
  return differInAny(['employeeId', 'nik'], values, person) && differingFields.length > 1;
}

function reportIndistinctRows(
  newRows: ListedPerson[],
  allRows: ListedPerson[],
  report: ImportReport,
): void {
  for (const row of newRows) {
    const indistinctRow = allRows.find(
      (other) =>
        other !== row &&
        !report.hasProblem(other.location) &&
        !differInAny(DISTINGUISHING_FIELDS, row.values, other.values),
    );
    if (!indistinctRow) continue;
    report.addProblem(row.location, 'indistinct_namesakes', {
      name: row.title,
      otherRow: formatLocation(indistinctRow.location),
    });
  }
}

/**
 * Adds to `matches` the pairs among the rows and the unclaimed people that share a village and a
 * name. A row that stays unpaired and has no problem is a new person.
 */
export function matchNamesakes(
  allRows: ListedPerson[],
  candidates: StoredPerson[],
  matches: Map<ListedPerson, StoredPerson>,
  report: ImportReport,
): void {
  const rows = new Set(allRows.filter((row) => !matches.has(row)));
  const people = new Set(candidates);
  const reportAmbiguity = (row: ListedPerson): void =>
    report.addProblem(row.location, 'ambiguous_person', { name: row.title });
  if (allRows.length > MAX_NAMESAKE_COUNT) {
    [...rows].filter(({ values }) => !values.employeeId && !values.nik).forEach(reportAmbiguity);
    return;
  }

  /** Pairs each row and person that match only each other. */
  function pairUniquely(isMatch: (values: Values, person: StoredPerson) => boolean): void {
    const canPair = ({ values }: ListedPerson, person: StoredPerson): boolean =>
      isMatch(values, person) && !isOtherPerson(values, person);
    for (const row of rows) {
      const [person, ...otherPeople] = [...people].filter((candidate) => canPair(row, candidate));
      if (!person || otherPeople.length > 0) continue;
      if ([...rows].some((other) => other !== row && canPair(other, person))) continue;
      matches.set(row, person);
      rows.delete(row);
      people.delete(person);
    }
  }

  pairUniquely((values, person) => !differInAny(DISTINGUISHING_FIELDS, values, person));
  for (const field of DISTINGUISHING_FIELDS) {
    pairUniquely((values, person) => compareField(field, values, person) === true);
  }
  pairUniquely(() => true);

  const isAmbiguous = ({ values }: ListedPerson): boolean =>
    [...people].some((person) => !isOtherPerson(values, person));
  [...rows].filter(isAmbiguous).forEach(reportAmbiguity);
  reportIndistinctRows([...rows].filter((row) => !isAmbiguous(row)).reverse(), allRows, report);
}
