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
import { createPrintSetup } from './print-setup';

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

function createTableSheet(workbook: Workbook, { name, table }: Worksheet): Sheet<FileContent> {
  const { columns, totalRow } = table;
  const widths = listColumnWidths(table);
  const createRow = (values: CellValue[], toCell = createCell): Cell[] =>
    columns.map(({ type, width }, index) => {
      const value = values[index] ?? null;
      const cell = toCell(value, type);
      const lineCount = type === 'text' ? estimateLineCount(value, widths[index] ?? width) : 1;
      // LibreOffice does not fit these rows to their wrapped text.
      return lineCount > 1 ? { ...(cell as CellObject), height: lineCount * LINE_HEIGHT_PT } : cell;
    });
  const bodyRows = table.sections.flatMap((section) => section.rows.map((row) => createRow(row)));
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
      ...(totalRow ? [createRow(totalRow, createTotalCell)] : []),
    ],
  };
}

function createNotesSheet(workbook: Workbook): Sheet<FileContent> {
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
  const features = [createPrintSetup(workbook.paper, FROZEN_ROW_COUNT)];
  return writeXlsxFile(sheets, { features }).toBuffer();
}
