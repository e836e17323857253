import type { RowLocation } from '@tapak/core/api/imports';
import { DITTO_MARK } from '../files/sheet';
import { formatLocation, type ImportReport } from '../report';
import type { DataRow } from './data-row';
import type { Heading, HeadingParser } from './heading';
import { findMissingField, type TableLayout } from './layout';
import {
  canBeFooterRow,
  isDecorationRow,
  isTotalRow,
  listFilledCells,
  startsFooter,
} from './non-data-rows';
import type { Table } from './split-tables';

export interface TableContext<Field extends string> {
  layout: TableLayout<Field>;
  report: ImportReport;
  parseHeading: HeadingParser;
}

const EMPTY_CELL = /^([-–—_.,… ]*|n\/?a|null|none|nan|\\n|tidak ada|belum ada)$/i;
const DITTO_CELL = new RegExp(`^(${DITTO_MARK}|-? ?["”] ?-?|s\\.?d\\.?a\\.?|idem)$`, 'i');
const DAMAGED_CELL = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|##+)$|\uFFFD/;
const HEADING_LABEL = /^(nama |kode )?(desa|kecamatan|kabupaten) ?:/i;

function readValues<Field extends string>(
  { header }: Table<Field>,
  { columns }: TableLayout<Field>,
  cells: string[],
  previousRow: DataRow<Field> | undefined,
): DataRow<Field>['values'] {
  const values: DataRow<Field>['values'] = {};
  for (const [field, index] of header.indexes) {
    const cell = cells[index] ?? '';
    if (DITTO_CELL.test(cell)) {
      values[field] = columns[field].isRepeatable && previousRow?.values[field];
    } else {
      values[field] = EMPTY_CELL.test(cell) ? undefined : cell;
    }
  }
  return values;
}

function reportDamagedCells<Field extends string>(
  { layout, report }: TableContext<Field>,
  { location, values }: DataRow<Field>,
): void {
  for (const field of Object.keys(values) as Field[]) {
    const value = values[field] ?? '';
    if (!DAMAGED_CELL.test(value)) continue;
    report.addProblem(location, 'damaged_text', { column: layout.columns[field], value });
  }
}

/** Data rows can all end in a delimiter that the header lacks. */
function getExpectedWidth({ header, rows }: Table<string>): number {
  const widths = rows.map((row) => row.cells.length).sort((first, second) => first - second);
  return Math.max(header.width, widths[Math.floor(widths.length / 10)] ?? 0);
}

/** Returns the table's data rows, and the heading in force after its last row. */
export function readTable<Field extends string>(
  context: TableContext<Field>,
  table: Table<Field>,
  initialHeading: Heading,
): { dataRows: DataRow<Field>[]; heading: Heading } {
  const { layout, report, parseHeading } = context;
  const expectedWidth = getExpectedWidth(table);
  const dataRows: DataRow<Field>[] = [];
  let heading = initialHeading;
  let isInFooter = false;

  for (const { number, cells } of table.rows) {
    const filledCells = listFilledCells(cells);
    if (isDecorationRow(filledCells)) continue;
    const location: RowLocation = { sheet: heading.location.sheet, row: number };
    const values = readValues(table, layout, cells, dataRows.at(-1));
    const { name = '', village }: Partial<Record<string, string>> = values;
    const isComplete = !findMissingField(layout, (field) => values[field] !== undefined);
    const isFooterStart = startsFooter(filledCells, name);
    isInFooter = isFooterStart || (isInFooter && canBeFooterRow(filledCells));

    const text = filledCells.join(' ');
    const isSingleText =
      filledCells.filter((cell) => !/^([A-Z]|[IVX]+|\d+)\.?$/.test(cell)).length === 1;
    const canBeHeading = HEADING_LABEL.test(text) || (isSingleText && !village && !isComplete);
    const nextHeading =
      canBeHeading && !isFooterStart ? parseHeading(heading, text, location) : heading;
    const isHeading =
      HEADING_LABEL.test(text) ||
      nextHeading.location === location ||
      nextHeading.subdistrictName !== heading.subdistrictName;
    heading = nextHeading;

    const hasValue = Object.values(values).some((value) => value !== undefined);
    if (isHeading || isInFooter || !hasValue || isTotalRow(filledCells)) {
      report.addNoticeItem('ignored_rows', formatLocation(location));
      isInFooter &&= !isHeading;
    } else if (cells.length > expectedWidth || cells.slice(table.header.width).some(Boolean)) {
      report.addProblem(location, 'extra_cells');
    } else {
      const dataRow = { location, heading, values };
      reportDamagedCells(context, dataRow);
      if (!report.hasProblem(location)) dataRows.push(dataRow);
    }
  }
  return { dataRows, heading };
}
