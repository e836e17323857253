import { Parser } from 'htmlparser2';
import { posix } from 'node:path';
import { assertDimensions } from './sheet';

/** Row and column numbers start at 1. */
interface CellAddress {
  row: number;
  column: number;
}

export interface MergedRange {
  start: CellAddress;
  end: CellAddress;
}

interface SheetProperties {
  isHidden: boolean;
  mergedRanges: MergedRange[];
}

type Attributes = Record<string, string | undefined>;

function visitElements(
  xml: Buffer | undefined,
  visit: (localName: string, attributes: Attributes) => void,
): void {
  const onopentag = (name: string, attributes: Attributes): void =>
    visit(name.slice(name.indexOf(':') + 1), attributes);
  new Parser({ onopentag }, { xmlMode: true }).end(xml?.toString());
}

function parseAddress(address = ''): CellAddress {
  const [, letters = '', digits = ''] = /^([A-Z]*)(\d*)/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(digits), column };
}

/**
 * Returns the properties of each sheet, by name, which read-excel-file does not report. Also
 * enforces the limits first, because that library allocates every cell up to the last value.
 */
export function scanWorkbook(entries: Record<string, Buffer>): Map<string, SheetProperties> {
  const sheetPaths = new Map<string | undefined, string>();
  visitElements(entries['xl/_rels/workbook.xml.rels'], (_name, { Id, Target = '' }) => {
    sheetPaths.set(Id, posix.resolve('/xl', Target).slice(1));
  });

  const propertiesBySheet = new Map<string, SheetProperties>();
  let previousRowCount = 0;
  visitElements(entries['xl/workbook.xml'], (workbookElement, sheet) => {
    if (workbookElement !== 'sheet') return;
    const mergedRanges: MergedRange[] = [];
    let cellAddress: string | undefined;
    let rowCount = 0;
    visitElements(entries[sheetPaths.get(sheet['r:id']) ?? ''], (name, attributes) => {
      if (name === 'c') cellAddress = attributes.r;
      // Formatted empty rows can reach Excel's last row; a higher number is not from a spreadsheet.
      if (name === 'row' && Number(attributes.r) > 2 ** 20) assertDimensions(Infinity, 0);
      if (name === 'v' || name === 'is') {
        const { row, column } = parseAddress(cellAddress);
        rowCount = row;
        assertDimensions(previousRowCount + row, column);
      }
      if (name === 'mergeCell') {
        const [start, end] = (attributes.ref ?? '').split(':');
        mergedRanges.push({ start: parseAddress(start), end: parseAddress(end) });
      }
    });
    previousRowCount += rowCount;
    const isHidden = sheet.state === 'hidden' || sheet.state === 'veryHidden';
    propertiesBySheet.set(sheet.name ?? '', { isHidden, mergedRanges });
  });
  return propertiesBySheet;
}
