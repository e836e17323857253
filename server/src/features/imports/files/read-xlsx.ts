import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { LimitExceededError, UnreadableFileError } from './errors';
import { scanWorkbook, type MergedRange } from './scan-workbook';
import { appendRow, DITTO_MARK, type Sheet, type SheetRow } from './sheet';
import { unzipXmlEntries } from './unzip';

// Excel keeps 15 significant digits, so from here on a number has lost its last digits.
const SMALLEST_TRUNCATED_NUMBER = 1e15;

/** A truncated number is written with an exponent, as in a CSV, so one check finds both. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number' && value >= SMALLEST_TRUNCATED_NUMBER) {
    return value.toExponential(5).toUpperCase();
  }
  return String(value ?? '');
}

function markMergedCells(grid: string[][], { start, end }: MergedRange): void {
  const columnIndex = start.column - 1;
  if (!grid[start.row - 1]?.[columnIndex]) return;
  for (let rowIndex = start.row; rowIndex < end.row; rowIndex += 1) {
    const cells = grid[rowIndex];
    if (cells?.[columnIndex] !== '') return;
    cells[columnIndex] = DITTO_MARK;
  }
}

async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const entries = unzipXmlEntries(bytes);
  const propertiesBySheet = scanWorkbook(entries);
  // The library gets the checked entries, uncompressed, and so never inflates the upload itself.
  const worksheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
  return worksheets.map(({ sheet: name, data }) => {
    const { isHidden, mergedRanges = [] } = propertiesBySheet.get(name) ?? {};
    const grid = data.map((values) => values.map(formatCell));
    for (const range of mergedRanges) markMergedCells(grid, range);
    const rows: SheetRow[] = [];
    grid.forEach((cells, index) => appendRow(rows, index + 1, cells));
    return { name, isHidden, rows };
  });
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await parseWorkbook(bytes);
  } catch (error) {
    if (error instanceof LimitExceededError || error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError('damaged_workbook');
  }
}
