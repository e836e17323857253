import { MAX_IMPORT_ROW_COUNT } from '@tapak/core/api/imports';
import { LimitExceededError, WHOLE_FILE } from '../files/errors';
import { readSheets } from '../files/read-sheets';
import type { Sheet } from '../files/sheet';
import type { PlanInput } from '../plan';
import { RegionIndex } from '../regions/region-index';
import type { ImportReport } from '../report';
import type { DataRow } from './data-row';
import { createHeaderParser } from './header';
import { createHeadingParser, mergeTitles, type Heading } from './heading';
import { hasRequiredCells, type TableLayout } from './layout';
import { isDecorationRow, listFilledCells } from './non-data-rows';
import { readTable, type TableContext } from './read-table';
import { splitTables, type SheetTables } from './split-tables';

// With fewer known titles, a sheet beside a readable one is a summary or a list of choices.
const MIN_FIELD_COUNT_OF_DATA_SHEET = 3;

function readSheetRows<Field extends string>(
  context: TableContext<Field>,
  { titleRows, tables }: SheetTables<Field>,
  initialHeading: Heading,
): DataRow<Field>[] {
  const { layout, report, parseHeading } = context;
  const { sheet } = initialHeading.location;
  let heading = initialHeading;
  for (const { number, cells } of titleRows) {
    const location = { sheet, row: number };
    const filledCells = listFilledCells(cells);
    heading = mergeTitles(heading, parseHeading(heading, filledCells.join(' '), location));
    // Sorting a sheet together with its header moves the header below the data.
    const isData = tables.some(({ header }) => hasRequiredCells(layout, header.indexes, cells));
    if (isData && /^\d/.test(filledCells[0] ?? '') && !isDecorationRow(filledCells)) {
      report.addProblem(location, 'data_above_header');
    }
  }
  return tables.flatMap((table) => {
    const { duplicateTitle, ignoredTitles } = table.header;
    if (duplicateTitle) {
      const location = { sheet, row: table.headerRowNumber };
      report.addProblem(location, 'duplicate_column', { column: duplicateTitle });
    }
    for (const title of ignoredTitles) report.addNoticeItem('ignored_columns', title);
    const result = readTable(context, table, heading);
    heading = result.heading;
    return result.dataRows;
  });
}

/** A hidden sheet is typically an outdated list, which the user who sends the file does not see. */
async function readVisibleSheets(bytes: Uint8Array, report: ImportReport): Promise<Sheet[]> {
  const sheets = (await readSheets(bytes)).filter((sheet) => sheet.rows.length > 0);
  for (const { name, isHidden } of sheets) {
    if (isHidden && name) report.addNoticeItem('hidden_sheets', name);
  }
  return sheets.filter((sheet) => !sheet.isHidden);
}

/** The data rows of every sheet. Reports each sheet, column and row that it leaves out. */
export async function readDataRows<Field extends string>(
  { bytes, terms, regions }: PlanInput,
  layout: TableLayout<Field>,
  report: ImportReport,
): Promise<DataRow<Field>[]> {
  const index = new RegionIndex(regions, terms);
  const context: TableContext<Field> = {
    layout,
    report,
    parseHeading: createHeadingParser(terms),
    isVillageName: (text) => index.isVillageName(text),
  };
  const parseHeader = createHeaderParser(layout, terms);
  const sheets = (await readVisibleSheets(bytes, report)).map((sheet) => ({
    name: sheet.name,
    ...splitTables(sheet, layout, parseHeader),
  }));
  const hasTable = sheets.some(({ tables }) => tables.length > 0);

  const dataRows = sheets.flatMap((sheetTables) => {
    const { name, tables, incompleteHeader } = sheetTables;
    const sheet = sheets.length > 1 ? name : null;
    if (tables.length > 0) {
      const heading = { location: { sheet, row: 0 }, sheetName: name, villageNames: [] };
      return readSheetRows(context, sheetTables, heading);
    }
    if (
      incompleteHeader &&
      (!hasTable || incompleteHeader.fieldCount >= MIN_FIELD_COUNT_OF_DATA_SHEET)
    ) {
      const column = layout.columns[incompleteHeader.missingField];
      report.addProblem({ sheet, row: incompleteHeader.rowNumber }, 'missing_column', { column });
    } else if (sheet) {
      report.addNoticeItem('ignored_sheets', sheet);
    }
    return [];
  });

  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new LimitExceededError('too_many_rows', MAX_IMPORT_ROW_COUNT);
  }
  if (dataRows.length === 0 && !report.hasProblem()) {
    const columns = layout.requiredGroups.map(([field]) => layout.columns[field][report.language]);
    const code = hasTable || sheets.length === 0 ? 'no_rows' : 'no_header';
    report.addProblem(WHOLE_FILE, code, { columns: columns.join(', ') });
  }
  return dataRows;
}
