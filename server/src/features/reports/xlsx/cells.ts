import { DAY_MS } from '@tapak/core/time';
import type { Cell, CellObject } from 'write-excel-file/node';
import { COLORS } from '../../../print/print-colors';
import type { CellValue, ColumnHeader, ValueType } from '../documents/document';
import { NO_VALUE } from '../documents/format';

type CellStyle = Omit<CellObject, 'value' | 'type'>;

/** A cell that changes any font property has to name the whole font again. */
export const BASE_FONT = { fontFamily: 'Calibri', fontSize: 11 };
export const BOLD_FONT = { ...BASE_FONT, fontWeight: 'bold' } as const;

// The `@` format keeps a cell text when someone edits it: a NIP keeps its 18 digits, and a name
// that begins with "=" never becomes a formula.
const CELL_STYLES: Record<ValueType, CellStyle | null> = {
  text: { format: '@', align: 'left', indent: 1, wrap: true },
  identifier: { format: '@', align: 'left', indent: 1 },
  attendancePct: { format: '0.0' },
  deductionPct: { format: '0.00' },
  date: { format: 'dd/mm/yyyy', align: 'left' },
  time: { format: 'hh:mm', align: 'left' },
  // Most of a regency's half a million cells have these types, and each styled cell costs time.
  label: null,
  ordinal: null,
  count: null,
  dayMark: null,
};

function toStoredValue(value: string | number, type: ValueType): string | number | Date {
  if (type === 'date') return new Date(value);
  // A spreadsheet stores a time as a fraction of a day.
  if (type === 'time') return Date.parse(`1970-01-01T${value}Z`) / DAY_MS;
  return value;
}

export function createCell(value: CellValue, type: ValueType): Cell {
  if (value === null) return type === 'attendancePct' ? { value: NO_VALUE, align: 'right' } : null;
  if (value === '') return null;
  const style = CELL_STYLES[type];
  return style ? ({ value: toStoredValue(value, type), ...style } as CellObject) : value;
}

export function createTotalCell(value: CellValue, type: ValueType): Cell {
  const cell = createCell(value, type);
  return {
    ...(typeof cell === 'object' ? cell : { value: cell }),
    ...BOLD_FONT,
    backgroundColor: COLORS.sectionFill,
    topBorderStyle: 'thin',
    height: 18,
  } as CellObject;
}

export function createHeaderCell({ title, caption, type }: ColumnHeader): Cell {
  const isNumeric = ['ordinal', 'count', 'attendancePct', 'deductionPct'].includes(type);
  return {
    value: caption ? `${title}\n${caption}` : title,
    ...BOLD_FONT,
    backgroundColor: COLORS.headerFill,
    bottomBorderStyle: 'thin',
    align: isNumeric ? 'right' : 'left',
    indent: CELL_STYLES[type]?.indent,
    alignVertical: 'top',
    wrap: true,
    height: 34,
  };
}
