import type { RowLocation } from '@tapak/core/api/imports';
import { DITTO_MARK } from '../files/sheet';
import { formatLocation, type ImportReport } from '../report';
import { removeListNumber } from '../values/text';
import type { DataRow } from './data-row';
import { fillGroupedColumns } from './grouped-columns';
import type { Heading, HeadingParser } from './heading';
import { findMissingField, type TableLayout } from './layout';
import {
  canBeFooterRow,
  isDecorationRow,
  isRemarkRow,
  listFilledCells,
  startsFooter,
} from './non-data-rows';
import type { Table } from './split-tables';

export interface TableContext<Field extends string> {
  layout: TableLayout<Field>;
  report: ImportReport;
  parseHeading: HeadingParser;
  isVillageName(text: string): boolean;
}

const EMPTY_CELL = /^([-–—_.,… ]*|n\/?a|null|none|nan|\\n|tidak ada|belum ada)$/i;
const DASH_CELL = /^[-–—]{1,3}$/;
const DITTO_CELL = new RegExp(`^(${DITTO_MARK}|-? ?["”] ?-?|s\\.?d\\.?a\\.?|idem)$`, 'i');
const DAMAGED_CELL = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|##+)$|\uFFFD/;
const YEAR_HEADING = /\b(tahun|year) 20\d\d$/i;
const ORDINAL = /^([A-Z]|[IVX]+|\d+)\.?$/;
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
    } else if (columns[field].keepsDash && DASH_CELL.test(cell)) {
      values[field] = '-';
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

/** The heading that a row between data rows sets, such as "II. Desa Sembung", or null. */
function findHeading(
  { parseHeading, isVillageName }: TableContext<string>,
  { location, heading, values }: DataRow<string>,
  filledCells: string[],
  isComplete: boolean,
): Heading | null {
  const text = filledCells.join(' ');
  if (HEADING_LABEL.test(text)) return parseHeading(heading, text, location);
  const [cell, ...otherCells] = filledCells.filter((filledCell) => !ORDINAL.test(filledCell));
  if (!cell || otherCells.length > 0 || isComplete || values.village) return null;
  const label = removeListNumber(cell);
  // Under a known column, a village's name can also be a person's or a sub-district's.
  const isBareVillageName = !Object.values(values).some(Boolean) && isVillageName(label);
  const amended = parseHeading(heading, isBareVillageName ? `Desa ${label}` : label, location);
  const namesVillage = amended.location === location;
  const isAmended =
    namesVillage ||
    amended.subdistrictName !== heading.subdistrictName ||
    (YEAR_HEADING.test(text) && amended.year !== heading.year);
  return isAmended ? amended : null;
}

/** Returns the table's data rows, and the heading in force after its last row. */
export function readTable<Field extends string>(
  context: TableContext<Field>,
  table: Table<Field>,
  initialHeading: Heading,
): { dataRows: DataRow<Field>[]; heading: Heading } {
  const { layout, report } = context;
  const expectedWidth = getExpectedWidth(table);
  const dataRows: DataRow<Field>[] = [];
  const dataFillPatterns = new Set<string>();
  let heading = initialHeading;
  let isInFooter = false;

  for (const { number, cells } of table.rows) {
    const filledCells = listFilledCells(cells);
    if (isDecorationRow(filledCells)) continue;
    const location: RowLocation = { sheet: heading.location.sheet, row: number };
    const values = readValues(table, layout, cells, dataRows.at(-1));
    const row = { location, heading, values };
    const { name = '' }: Partial<Record<string, string>> = values;
    const fillPattern = cells.map((cell) => (cell === '' ? 0 : 1)).join('');
    const isComplete = !findMissingField(layout, (field) => values[field] !== undefined);
    const isEmpty = Object.values(values).every((value) => value === undefined);

    const isFooterStart = dataRows.length > 0 && startsFooter(filledCells, name);
    const newHeading = isFooterStart ? null : findHeading(context, row, filledCells, isComplete);
    heading = newHeading ?? heading;
    isInFooter = isFooterStart || (isInFooter && !newHeading && canBeFooterRow(filledCells));

    if (isInFooter && !isFooterStart && dataFillPatterns.has(fillPattern)) {
      report.addProblem(location, 'data_below_footer');
    } else if (isInFooter || newHeading || isEmpty || isRemarkRow(filledCells)) {
      report.addNoticeItem('ignored_rows', formatLocation(location));
    } else if (cells.length > expectedWidth || cells.slice(table.header.width).some(Boolean)) {
      report.addProblem(location, 'extra_cells');
    } else {
      reportDamagedCells(context, row);
      dataFillPatterns.add(fillPattern);
      if (!report.hasProblem(location)) dataRows.push(row);
    }
  }
  fillGroupedColumns(dataRows, layout);
  return { dataRows, heading };
}
