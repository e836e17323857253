import type { Sheet, SheetRow } from '../files/sheet';
import type { Header, HeaderParser } from './header';
import { findMissingField, hasRequiredCells, type TableLayout } from './layout';

export interface Table<Field extends string> {
  header: Header<Field>;
  headerRowNumber: number;
  /** Every row up to the next header, so also this table's footer and the next table's titles. */
  rows: SheetRow[];
}

export interface SheetTables<Field extends string> {
  titleRows: SheetRow[];
  tables: Table<Field>[];
  /** Among the rows with some known titles, the first that has the most. */
  incompleteHeader?: { rowNumber: number; missingField: Field; fieldCount: number };
}

function inferTable<Field extends string>(
  { rows }: Sheet,
  layout: TableLayout<Field>,
): SheetTables<Field> | null {
  for (const { number, cells } of rows) {
    const indexes = new Map(layout.inferColumns?.(cells).filter(([, index]) => index !== -1));
    if (findMissingField(layout, (field) => indexes.has(field))) continue;
    const header = { indexes, rowCount: 0, width: cells.length, ignoredTitles: [] };
    // An earlier row with an invalid value is data too, so that its problem is reported.
    const startIndex = rows.findIndex((row) => hasRequiredCells(layout, indexes, row.cells));
    return {
      titleRows: rows.slice(0, startIndex),
      tables: [{ header, headerRowNumber: number, rows: rows.slice(startIndex) }],
    };
  }
  return null;
}

/** A sheet repeats its header on each printed page, or once for each village. */
export function splitTables<Field extends string>(
  sheet: Sheet,
  layout: TableLayout<Field>,
  parseHeader: HeaderParser<Field>,
): SheetTables<Field> {
  const result: SheetTables<Field> = { titleRows: [], tables: [] };
  let nextRowIndex = 0;
  for (const [rowIndex, row] of sheet.rows.entries()) {
    if (rowIndex < nextRowIndex) continue;
    const header = parseHeader(row.cells, sheet.rows[rowIndex + 1]?.cells);
    const missingField = findMissingField(layout, (field) => header?.indexes.has(field) ?? false);
    if (header && !missingField) {
      result.tables.push({ header, headerRowNumber: row.number, rows: [] });
      nextRowIndex = rowIndex + header.rowCount;
      continue;
    }
    const fieldCount = header?.indexes.size ?? 0;
    if (missingField && fieldCount > (result.incompleteHeader?.fieldCount ?? 0)) {
      result.incompleteHeader = { rowNumber: row.number, missingField, fieldCount };
    }
    (result.tables.at(-1)?.rows ?? result.titleRows).push(row);
  }
  // Columns under unknown titles are never inferred: the titles may say that they are something else.
  if (result.tables.length > 0 || result.incompleteHeader) return result;
  return inferTable(sheet, layout) ?? result;
}
