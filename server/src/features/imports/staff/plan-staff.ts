import { inferRoleFromPosition, type PostTitles } from '@tapak/core/rules/positions';
import type { Role } from '@tapak/core/rules/scope';
import { randomUUID } from 'node:crypto';
import { formatDate } from '../../../date-format';
import type { PlanInput } from '../plan';
import { RowError, type ImportReport } from '../report';
import { requireText } from '../tables/data-row';
import { toPersonKey } from '../values/person-name';
import { isSameText, toMatchKey } from '../values/text';
import { STAFF_COLUMNS } from './columns';
import { matchPeople } from './match-people';
import type {
  ListedPerson,
  ListedValues,
  PersonField,
  PersonValues,
  StoredPerson,
  StoredStaff,
} from './person';
import { DATE_FIELDS, PERSON_FIELDS } from './read-person';
import { readStaff } from './read-staff';

export interface PlannedPerson {
  userId: string;
  villageId: string;
  /** Null for a person who has an account. */
  newAccount: { fullName: string; position: string; role: Role } | null;
  /** Only the values that differ from the stored ones. */
  values: ListedValues;
  previousValues: Partial<PersonValues>;
}

interface Planning {
  report: ImportReport;
  titles: PostTitles;
  /** The name of each post's holder, by village id and role. */
  holderNames: Map<string, string>;
}

function planAccount({ report, titles, holderNames }: Planning, row: ListedPerson): PlannedPerson {
  const { villageId, values } = row;
  const position = requireText(STAFF_COLUMNS.position, values.position);
  const role = inferRoleFromPosition(position, titles);
  if (role !== 'official') {
    const name = holderNames.get(`${villageId} ${role}`);
    if (name)
      throw new RowError('post_taken', { village: row.villageName, position: titles[role], name });
    holderNames.set(`${villageId} ${role}`, values.name);
  }
  report.addEntry('created', row);
  return {
    userId: randomUUID(),
    villageId,
    newAccount: { fullName: values.name, position, role },
    values,
    previousValues: {},
  };
}

function isUnchanged(field: PersonField, storedValue: string | null, value: string): boolean {
  if (storedValue === null) return false;
  if (field !== 'name') return isSameText(storedValue, value);
  // A list that omits titles does not remove them.
  return (
    toPersonKey(storedValue) === toPersonKey(value) &&
    toMatchKey(value).length <= toMatchKey(storedValue).length
  );
}

function formatValue(report: ImportReport, field: PersonField, value: string): string {
  if (field === 'gender') return report.formatNote(value === 'male' ? 'male' : 'female');
  return DATE_FIELDS.includes(field) ? formatDate(value, report.language) : value;
}

function planUpdate(
  { report, titles }: Planning,
  row: ListedPerson,
  person: StoredPerson,
): PlannedPerson | undefined {
  if (!person.active || person.villageId !== row.villageId) {
    report.addSkip(row, person.active ? 'posted_elsewhere' : 'deactivated');
    return undefined;
  }

  const values: ListedValues = {};
  const previousValues: Partial<PersonValues> = {};
  const details: string[] = [];
  for (const field of PERSON_FIELDS) {
    const value = row.values[field];
    const storedValue = person[field];
    if (value === undefined || isUnchanged(field, storedValue, value)) continue;
    if (field === 'position' && inferRoleFromPosition(value, titles) !== person.role) {
      details.push(report.formatNote('position_kept', { position: person.position }));
      report.addNoticeItem('kept_positions', row.title);
      continue;
    }
    Object.assign(values, { [field]: value });
    Object.assign(previousValues, { [field]: storedValue });
    const before = storedValue && formatValue(report, field, storedValue);
    details.push(
      report.formatChange(STAFF_COLUMNS[field], before, formatValue(report, field, value)),
    );
  }

  const isChanged = Object.keys(values).length > 0;
  report.addEntry(isChanged ? 'updated' : 'unchanged', row, details);
  return isChanged
    ? { userId: person.id, villageId: row.villageId, newAccount: null, values, previousValues }
    : undefined;
}

export async function planStaff(
  input: PlanInput<StoredStaff>,
  report: ImportReport,
): Promise<PlannedPerson[]> {
  const rows = await readStaff(input, report);
  const matches = matchPeople(rows, input.stored, report);
  const planning: Planning = {
    report,
    titles: input.terms,
    holderNames: new Map(
      input.stored.postHolders.map(({ villageId, role, name }) => [`${villageId} ${role}`, name]),
    ),
  };
  return rows
    .filter((row) => !report.hasProblem(row.location))
    .flatMap((row) => {
      const person = matches.get(row);
      return (
        report.attemptRow(row.location, () =>
          person ? planUpdate(planning, row, person) : planAccount(planning, row),
        ) ?? []
      );
    });
}
