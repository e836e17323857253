import type { Cell, Feature, FileContent, Row } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';

// The library's time goes into styling and escaping each cell, and nine cells in ten repeat another.
// So it is given one row of a sheet's distinct cells, and a feature copies their XML into place.

const CELL_START = /<c r="[A-Z]+1"/;
const SHEET_PARTS = /^(.*<sheetData>)<row [^>]*>(.*)<\/row>(<\/sheetData>.*)$/s;

/** Cell objects are compared by identity. */
export function listDistinctCells(rows: Row[]): Cell[] {
  const cells = new Set<Cell>();
  for (const row of rows) {
    for (const cell of row) cells.add(cell);
  }
  return [...cells].filter((cell) => cell !== null && cell !== undefined && cell !== '');
}

function getCellHeight(cell: Cell): number {
  return cell && typeof cell === 'object' && 'height' in cell ? (cell.height ?? 0) : 0;
}

function expandSheetXml(sheetXml: string, rows: Row[]): string {
  const [, head = '', rowXml = '', tail = ''] = SHEET_PARTS.exec(sheetXml) ?? [];
  const cells = listDistinctCells(rows);
  const xmlSuffixes = rowXml.split(CELL_START).slice(1);
  if (xmlSuffixes.length !== cells.length) {
    throw new Error(`sheetXml has ${xmlSuffixes.length} cells, expected ${cells.length}`);
  }

  const suffixesByCell = new Map(cells.map((cell, index) => [cell, xmlSuffixes[index]]));
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const columnNames = Array.from({ length: columnCount }, (_, index) =>
    getCellAddress(0, index).replace('1', ''),
  );
  const rowXmls = rows.map((row, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const height = Math.max(0, ...row.map(getCellHeight));
    const heightAttributes = height > 0 ? ` ht="${height}" customHeight="1"` : '';
    const cellXmls = row.map((cell, columnIndex) => {
      const suffix = suffixesByCell.get(cell);
      return suffix ? `<c r="${columnNames[columnIndex]}${rowNumber}"${suffix}` : '';
    });
    return `<row r="${rowNumber}"${heightAttributes}>${cellXmls.join('')}</row>`;
  });
  const dimension = `<dimension ref="A1:${columnNames.at(-1)}${rows.length}"/>`;
  return [head.replace(/<dimension [^>]*>/, dimension), ...rowXmls, tail].join('');
}

/** Expands each sheet from the one row of `listDistinctCells(rows)` to its `rows`. */
export function createCellExpansion(rowsBySheetIndex: Row[][]): Feature<string | FileContent> {
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          transform: (xml, _options, { sheetIndex }) =>
            expandSheetXml(xml, rowsBySheetIndex[sheetIndex] ?? []),
        },
      },
    },
  };
}
