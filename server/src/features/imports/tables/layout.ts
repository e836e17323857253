import type { LocalizedText } from '@tapak/core/language';

/** `en` and `id` are the column's titles in templates and messages. Both match as headers. */
export interface Column extends LocalizedText {
  /** Other titles, the most specific first: of two columns for a field, the earlier title wins. */
  aliases: string[];
  /** Matches further titles by their `toMatchKey`, and ranks after every alias. */
  keyPattern?: RegExp;
  /** A merged cell or a ditto mark repeats the value above. In other columns it is empty. */
  isRepeatable?: true;
  /** A dash is kept as the value. In other columns it is empty. */
  keepsDash?: true;
}

export type ColumnIndexes<Field extends string> = Map<Field, number>;

export interface TableLayout<Field extends string> {
  columns: Record<Field, Column>;
  /** A header needs at least one field of each group. Messages name a group by its first field. */
  requiredGroups: [Field, ...Field[]][];
  /** Sets of fields that a list may fill only on the first row of each group, outermost first. */
  groupingFields?: Field[][];
  /** Finds the columns from a data row, for a sheet with no header. */
  inferColumns?(cells: string[]): [Field, number][];
}

/** The first field of the first required group in which no field passes `isPresent`. */
export function findMissingField<Field extends string>(
  layout: TableLayout<Field>,
  isPresent: (field: Field) => boolean,
): Field | undefined {
  return layout.requiredGroups.find((fields) => !fields.some(isPresent))?.[0];
}

export function hasRequiredCells<Field extends string>(
  layout: TableLayout<Field>,
  indexes: ColumnIndexes<Field>,
  cells: string[],
): boolean {
  return !findMissingField(layout, (field) => Boolean(cells[indexes.get(field) ?? -1]));
}
