import writeXlsxFile, {
  type Cell,
  type CellObject,
  type FileContent,
  type Row,
  type Sheet,
} from 'write-excel-file/node';
import { COLORS } from '../../../print/print-colors';
import type { CellValue, ColumnHeader, Workbook, Worksheet } from '../documents/document';
import { MARK_STYLES } from '../documents/mark-styles';
import { BASE_FONT, BOLD_FONT, createCell, createHeaderCell, createTotalCell } from './cells';
import { estimateLineCount, listColumnWidths } from './column-widths';
import { createCellExpansion, listDistinctCells } from './distinct-cells';
import { createPrintSetup } from './print-setup';

type RowSheet = Extract<Sheet<FileContent>, { data: unknown }>;

/** The three title rows and the header row. */
const FROZEN_ROW_COUNT = 4;
/** Every sheet has its names in the second column. */
const FROZEN_COLUMN_COUNT = 2;
const LINE_HEIGHT_PT = 15;

function createTitleRows({ title, subject, footer }: Workbook): Row[] {
  return [
    [{ value: title, ...BOLD_FONT, fontSize: 14, height: 22 }],
    [{ value: subject, ...BOLD_FONT }],
    [
      {
        value: `${footer.edition} · ${footer.timestamp}`,
        ...BASE_FONT,
        textColor: COLORS.secondary,
        alignVertical: 'top',
        height: 24,
      },
    ],
  ];
}

/** Shades the day matrix with one rule for each mark, instead of one style for each cell. */
function createMarkShading(
  columns: ColumnHeader[],
  rowCount: number,
): Sheet<FileContent>['conditionalFormatting'] {
  const firstIndex = columns.findIndex((column) => column.type === 'dayMark');
  if (firstIndex === -1) return undefined;
  const cellRange = {
    from: { row: FROZEN_ROW_COUNT + 1, column: firstIndex + 1 },
    to: { row: FROZEN_ROW_COUNT + rowCount, column: columns.length },
  };
  return Object.entries(MARK_STYLES)
    .filter(([, style]) => style.fill)
    .map(([mark, style]) => ({
      cellRange,
      condition: { operator: '=', value: mark },
      style: { backgroundColor: style.fill, textColor: style.color },
    }));
}

/** LibreOffice does not fit rows to their wrapped text. */
function addRowHeight(cell: Cell, value: CellValue, { type, width }: ColumnHeader): Cell {
  const lineCount = type === 'text' ? estimateLineCount(value, width) : 1;
  return lineCount > 1 ? { ...(cell as CellObject), height: lineCount * LINE_HEIGHT_PT } : cell;
}

/** Equal values in a column share one cell, so that `listDistinctCells` lists it once. */
function createRows(
  valueRows: CellValue[][],
  columns: ColumnHeader[],
  toCell: typeof createCell,
): Row[] {
  const caches = columns.map((column) => ({ column, cellsByValue: new Map<CellValue, Cell>() }));
  return valueRows.map((values) =>
    caches.map(({ column, cellsByValue }, index) => {
      const value = values[index] ?? null;
      if (!cellsByValue.has(value)) {
        cellsByValue.set(value, addRowHeight(toCell(value, column.type), value, column));
      }
      return cellsByValue.get(value);
    }),
  );
}

function createTableSheet(workbook: Workbook, { name, table }: Worksheet): RowSheet {
  const { columns, totalRow } = table;
  const widths = listColumnWidths(table);
  const sizedColumns = columns.map((column, index) => ({
    ...column,
    width: widths[index] ?? column.width,
  }));
  const bodyValues = table.sections.flatMap((section) => section.rows);
  const bodyRows = createRows(bodyValues, sizedColumns, createCell);
  return {
    sheet: name,
    columns: widths.map((width) => ({ width })),
    stickyRowsCount: FROZEN_ROW_COUNT,
    stickyColumnsCount: FROZEN_COLUMN_COUNT,
    conditionalFormatting: createMarkShading(columns, bodyRows.length),
    data: [
      ...createTitleRows(workbook),
      columns.map(createHeaderCell),
      ...bodyRows,
      ...createRows(totalRow ? [totalRow] : [], sizedColumns, createTotalCell),
    ],
  };
}

function createNotesSheet(workbook: Workbook): RowSheet {
  const noteRows = workbook.notes.flatMap(({ label, paragraphs }) =>
    paragraphs.map((paragraph, index): Row => [
      index === 0 ? { value: label, ...BOLD_FONT, alignVertical: 'top' } : null,
      { value: paragraph, wrap: true, alignVertical: 'top' },
    ]),
  );
  return {
    sheet: 'Keterangan',
    showGridLines: false,
    columns: [{ width: 22 }, { width: 130 }],
    data: [...createTitleRows(workbook), [], ...noteRows],
  };
}

export function renderXlsx(workbook: Workbook): Promise<Buffer> {
  const sheets = workbook.sheets.map((sheet) => createTableSheet(workbook, sheet));
  if (workbook.notes.length > 0) sheets.push(createNotesSheet(workbook));
  const compactSheets = sheets.map((sheet) => ({
    ...sheet,
    data: [listDistinctCells(sheet.data)],
  }));
  const features = [
    createPrintSetup(workbook.paper, FROZEN_ROW_COUNT),
    createCellExpansion(sheets.map((sheet) => sheet.data)),
  ];
  return writeXlsxFile(compactSheets, { features }).toBuffer();
}
