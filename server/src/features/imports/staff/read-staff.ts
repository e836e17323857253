import { isDeepStrictEqual } from 'node:util';
import type { PlanInput } from '../plan';
import { RegionIndex } from '../regions/region-index';
import { createVillageResolver } from '../regions/village-resolver';
import { formatLocation, type ImportReport } from '../report';
import { readDataRows } from '../tables/read-data-rows';
import { assertBirthDateIsDayFirst } from './birth-date-check';
import { STAFF_COLUMNS, STAFF_LAYOUT } from './columns';
import { splitCombinedCells } from './combined-cells';
import { IDENTIFIER_FIELDS, type ListedPerson } from './person';
import { readPersonValues, TRUNCATED_NIK } from './read-person';
import { findSkipReason } from './skip-reason';

/** Skips an exact repetition of a row that has an identifier, and reports any other reuse of one. */
function removeRepeatedIdentifiers(people: ListedPerson[], report: ImportReport): ListedPerson[] {
  const firstListings = new Map<string, ListedPerson>();
  return people.filter((person) => {
    for (const field of IDENTIFIER_FIELDS) {
      const value = person.values[field];
      if (!value) continue;
      const key = `${field} ${value.toLowerCase()}`;
      const first = firstListings.get(key);
      if (!first) {
        firstListings.set(key, person);
        continue;
      }
      const params = {
        column: STAFF_COLUMNS[field],
        value,
        otherRow: formatLocation(first.location),
      };
      const isRepetition =
        first.villageId === person.villageId && isDeepStrictEqual(first.values, person.values);
      if (isRepetition) report.addSkip(person, 'repeated_row', params);
      else report.addProblem(person.location, 'repeated_value', params);
      return false;
    }
    return true;
  });
}

/** The serving officials that the file lists, each with valid values and a known village. */
export async function readStaff(input: PlanInput, report: ImportReport): Promise<ListedPerson[]> {
  const index = new RegionIndex(input.regions, input.terms);
  const resolveVillage = createVillageResolver(input, index, report);
  const people: ListedPerson[] = [];
  const dataRows = await readDataRows(input, STAFF_LAYOUT, report);
  const hasTruncatedNiks = dataRows.some(({ values }) => TRUNCATED_NIK.test(values.nik ?? ''));

  for (const [rowIndex, dataRow] of dataRows.entries()) {
    const row = { ...dataRow, values: splitCombinedCells(dataRow.values) };
    const { location } = row;
    const summary = { location, title: row.values.name ?? '', subtitle: row.values.position ?? '' };
    const skipReason = findSkipReason(row.values, dataRows[rowIndex - 1]?.values, input.today);
    if (skipReason) {
      report.addSkip(summary, skipReason);
      continue;
    }
    const village = resolveVillage(row);
    if (village === 'urban_ward') {
      report.addSkip(summary, village);
      continue;
    }

    if (!row.values.name)
      report.addProblem(location, 'missing_value', { column: STAFF_COLUMNS.name });
    const { name, ...values } = readPersonValues(row, report, { hasTruncatedNiks });
    report.attemptRow(location, () =>
      assertBirthDateIsDayFirst(values, row.values.birthDate ?? ''),
    );
    if (!village || !name || report.hasProblem(location)) continue;
    people.push({
      ...summary,
      subtitle: [values.position, index.describeRegion(village)].filter(Boolean).join(' · '),
      villageId: village.id,
      villageName: village.name,
      values: { ...values, name },
    });
  }
  return removeRepeatedIdentifiers(people, report);
}
