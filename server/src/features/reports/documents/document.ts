import type { Paper } from '@tapak/core/api/regency-settings';

// What the PDF and XLSX renderers take. Neither renderer knows any attendance rule.

/** A `label` is text with no cell format. A `date` is `YYYY-MM-DD`, and a `time` is `HH:mm`. */
export type ValueType =
  | 'text'
  | 'identifier'
  | 'label'
  | 'ordinal'
  | 'count'
  | 'attendancePct'
  | 'deductionPct'
  | 'date'
  | 'time'
  | 'dayMark';

export type CellValue = string | number | null;

/** Forces a new line in a printed cell. A line feed in a user's text counts only as a space. */
export const LINE_SEPARATOR = '\u2028';

export interface ColumnHeader {
  title: string;
  /** A smaller second line, such as the word that `title` abbreviates. */
  caption?: string;
  type: ValueType;
  /** In characters. The PDF scales widths to the page, and a worksheet fits its text columns. */
  width: number;
}

export interface Column<Item> extends ColumnHeader {
  getValue(item: Item, index: number): CellValue;
}

export interface TableSection {
  /** A row across all columns. Only the PDF prints it. */
  heading?: { title: string; detail: string };
  rows: CellValue[][];
}

export interface Table {
  columns: ColumnHeader[];
  sections: TableSection[];
  totalRow?: CellValue[];
}

export interface Note {
  label: string;
  paragraphs: string[];
}

export interface Signature {
  /** The lines above the room for the signature. */
  lines: string[];
  /** Null leaves a line to fill in by hand. */
  name: string | null;
  identifier: string | null;
}

export interface PrintChapter {
  /** Every chapter after the first has one. */
  heading?: string;
  startsPage: boolean;
  density: 'regular' | 'medium' | 'compact' | 'narrow';
  table: Table;
  notes: Note[];
}

export interface PrintDocument {
  paper: Paper;
  createdAt: Date;
  letterhead: { lines: string[]; address: string | null; logoJpeg: Uint8Array | null };
  title: string;
  subtitle: string;
  /** Names the region and the period on each page. */
  subject: string;
  /** The word in a frame beside the title, such as `DRAF`. */
  stamp: string | null;
  chapters: PrintChapter[];
  signatures: { left: Signature | null; right: Signature };
  footer: { edition: string; timestamp: string };
  verification: { url: string; chainHead: string } | null;
  /** Too many to keep the layout of each in memory. */
  hasManyDistinctWords?: boolean;
}

export interface Worksheet {
  name: string;
  table: Table;
}

export interface Workbook {
  paper: Paper;
  title: string;
  subject: string;
  footer: PrintDocument['footer'];
  sheets: Worksheet[];
  notes: Note[];
}

export function createRows<Item>(columns: Column<Item>[], items: readonly Item[]): CellValue[][] {
  return items.map((item, index) => columns.map((column) => column.getValue(item, index)));
}

export function createTable<Item>(columns: Column<Item>[], items: readonly Item[]): Table {
  return { columns, sections: [{ rows: createRows(columns, items) }] };
}

export const ORDINAL_COLUMN: Column<unknown> = {
  title: 'No',
  type: 'ordinal',
  width: 6,
  getValue: (_item, index) => index + 1,
};
