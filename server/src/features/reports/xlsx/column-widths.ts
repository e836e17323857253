import type { CellValue, Table, ValueType } from '../documents/document';

// All in characters.
const PADDING = 3;
const MAX_TITLE_WIDTH = 16;
const MAX_UNWRAPPED_WIDTH = 70;
// Cells of type `text` wrap, so one long name need not shrink the whole printed sheet.
const MAX_WRAPPED_WIDTH = 32;
// Capital letters, in which names are often typed, are wider than the unit character.
const CAPITALS_FACTOR = 1.15;

const TEXT_TYPES: readonly ValueType[] = ['text', 'identifier', 'label'];

/** Fits each text column to its longest value, so that no name is cut off and the print is large. */
export function listColumnWidths({ columns, sections }: Table): number[] {
  const rows = sections.flatMap((section) => section.rows);
  return columns.map((column, index) => {
    if (!TEXT_TYPES.includes(column.type)) return column.width;
    const titleWidth = Math.min(column.title.length, MAX_TITLE_WIDTH);
    const textWidth = rows.reduce(
      (width, row) => Math.max(width, String(row[index] ?? '').length),
      titleWidth,
    );
    const maxWidth = column.type === 'text' ? MAX_WRAPPED_WIDTH : MAX_UNWRAPPED_WIDTH;
    return Math.min(Math.ceil(textWidth * CAPITALS_FACTOR), maxWidth) + PADDING;
  });
}

/** The number of lines that `value` wraps to in a column of `columnWidth`. */
export function estimateLineCount(value: CellValue, columnWidth: number): number {
  return Math.ceil((String(value ?? '').length * CAPITALS_FACTOR) / (columnWidth - PADDING));
}
