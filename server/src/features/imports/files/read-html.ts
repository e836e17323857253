import { MAX_IMPORT_COLUMN_COUNT } from '@tapak/core/api/imports';
import { Parser } from 'htmlparser2';
import { appendRow, assertDimensions, DITTO_MARK, type Sheet, type SheetRow } from './sheet';

const CELL_TAG = /^t[dh]$/;
const TITLE_TAG = /^(h[1-6]|p|div|caption)$/;
const INVISIBLE_TAG = /^(title|style|script)$/;

function parseSpan(text: string | undefined): number {
  return Math.max(1, Number.parseInt(text ?? '') || 1);
}

/** Reads a page as Excel shows it: every table on one sheet, and each heading as a row. */
export function readHtml(html: string): Sheet {
  const rows: SheetRow[] = [];
  // For each column index, the last row number that a `rowspan` covers.
  const lastSpannedRows: number[] = [];
  let rowNumber = 1;
  let cells: string[] = [];
  let text = '';
  let cellAttributes: Record<string, string> | null = null;

  function appendSpannedCells(): void {
    while ((lastSpannedRows[cells.length] ?? 0) >= rowNumber) cells.push(DITTO_MARK);
  }

  function closeCell(): void {
    appendSpannedCells();
    lastSpannedRows[cells.length] = rowNumber + parseSpan(cellAttributes?.rowspan) - 1;
    const columnSpan = Math.min(parseSpan(cellAttributes?.colspan), MAX_IMPORT_COLUMN_COUNT);
    cells.push(text, ...Array<string>(columnSpan - 1).fill(''));
    assertDimensions(rows.length, cells.length);
    text = '';
    cellAttributes = null;
  }

  function closeRow(): void {
    if (cells.length === 0) return;
    appendSpannedCells();
    appendRow(rows, rowNumber, cells);
    rowNumber += 1;
    cells = [];
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'br') text += ' ';
      // OpenSID leaves some rows unclosed.
      if (name === 'tr') closeRow();
      if (CELL_TAG.test(name)) {
        text = '';
        cellAttributes = attributes;
      }
    },
    ontext(chunk) {
      text += chunk;
    },
    onclosetag(name) {
      if (INVISIBLE_TAG.test(name)) text = '';
      if (CELL_TAG.test(name)) closeCell();
      if (name === 'tr') closeRow();
      if (!TITLE_TAG.test(name)) return;
      text += ' ';
      if (cellAttributes === null && text.trim() !== '') {
        closeCell();
        closeRow();
      }
    },
  });
  parser.end(html);
  return { name: null, rows };
}
