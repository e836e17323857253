import type { DataRow } from './data-row';
import type { TableLayout } from './layout';

function hasValue<Field extends string>({ values }: DataRow<Field>, fields: Field[]): boolean {
  return fields.some((field) => values[field] !== undefined);
}

/** Distinguishes a list that names each group once from a list in which some cells were forgotten. */
function isGroupedBy<Field extends string>(rows: DataRow<Field>[], fields: Field[]): boolean {
  const keys = rows.map(({ values }) => fields.map((field) => values[field] ?? '').join(''));
  const emptyCount = keys.filter((key) => key === '').length;
  const hasRepetition = keys.some((key, index) => key !== '' && key === keys[index - 1]);
  return keys[0] !== '' && emptyCount > rows.length / 2 && !hasRepetition;
}

/** Restores merged cells that were saved as CSV, which keeps a value only on their first row. */
export function fillGroupedColumns<Field extends string>(
  rows: DataRow<Field>[],
  { groupingFields = [] }: TableLayout<Field>,
): void {
  groupingFields.forEach((fields, level) => {
    if (!isGroupedBy(rows, fields)) return;
    const outerFields = groupingFields.slice(0, level).flat();
    rows.forEach((row, index) => {
      const previousRow = rows[index - 1];
      if (previousRow?.heading !== row.heading || hasValue(row, fields)) return;
      if (outerFields.some((field) => row.values[field] !== previousRow.values[field])) return;
      for (const field of fields) row.values[field] = previousRow.values[field];
    });
  });
}
