import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@tapak/core/api/imports';
import { LimitExceededError, UnreadableFileError } from './errors';

export interface SheetRow {
  /** Starts at 1 and counts empty rows, as a spreadsheet does. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string | null;
  isHidden?: boolean;
  /** Only the rows that are not empty. */
  rows: SheetRow[];
}

/** The text of a cell that is merged with the cell above it. */
export const DITTO_MARK = '〃';

// A joiner between two emoji is part of them.
const INVISIBLE_CHARACTER = /\p{Cf}(?!\p{Extended_Pictographic})/gu;
const MAX_CELL_LENGTH = 2000;
// Titles, headers and signatures do not count toward the row limit.
const NON_DATA_ROW_ALLOWANCE = 1000;

/** Stops a parser early. The exact limit is checked once the data rows are known. */
export function assertDimensions(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT + NON_DATA_ROW_ALLOWANCE) {
    throw new LimitExceededError('too_many_rows', MAX_IMPORT_ROW_COUNT);
  }
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new LimitExceededError('too_many_columns', MAX_IMPORT_COLUMN_COUNT);
  }
}

/** Also removes the two wrappers that make Excel keep digits as text: `'0812` and `="0812"`. */
export function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['‘’`](?=[-+]?\d)/, '');
}

/** Adds a row to `rows` unless it is empty. */
export function appendRow(rows: SheetRow[], number: number, texts: string[]): void {
  assertDimensions(rows.length, texts.findLastIndex((text) => text !== '') + 1);
  const cells = texts.slice(0, MAX_IMPORT_COLUMN_COUNT).map((text) => text && normalizeCell(text));
  if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) {
    throw new UnreadableFileError('cell_too_long', { sheet: null, row: number });
  }
  if (cells.some((cell) => cell !== '')) rows.push({ number, cells });
}
