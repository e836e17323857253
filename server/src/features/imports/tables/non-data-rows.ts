import { DITTO_MARK } from '../files/sheet';

const TOTAL = /^(jumlah|total|sub ?total|grand total)\b/i;
const NOTE = /^(catatan|keterangan|ket|sumber|notes?|source)( data)?\.? ?:/i;
const FOOTNOTE = /^[*#]/;
const CLOSING =
  /^(mengetahui|menyetujui|ttd|dibuat|dicetak|diunduh|ditetapkan|printed|generated|exported|signed|approved|prepared)\b/i;
const SIGNER =
  /^((pjs?|plt|plh|a\.? ?n)\.? )?(kepala (desa|dinas)|sekretaris desa|keuchik|wali nagari|camat|bupati)\b/i;
// The day and the month are often left open, to be written by hand.
const PLACE_AND_DATE = /^[^\d,]+,[^,]*\b20\d\d(-\d\d-\d\d)?$/;
const MAX_SIGNATURE_COLUMN_COUNT = 3;

export function listFilledCells(cells: string[]): string[] {
  return cells.filter((cell) => cell !== '' && cell !== DITTO_MARK);
}

/** The row `1 | 2 | 3 …` that government forms put under a header, or a row of dashes. */
export function isDecorationRow(filledCells: string[]): boolean {
  // Excel reads "(1)" as -1.
  const numbers = filledCells.map((cell) => Number(/^[(-]?(\d{1,2})\)?\.?$/.exec(cell)?.[1]));
  const isNumbering = numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
  return isNumbering || filledCells.every((cell) => /^[-=_.…]+$/.test(cell));
}

/** A total, or a note that stands alone in its row. */
export function isRemarkRow([firstCell = '', ...otherCells]: string[]): boolean {
  return (
    TOTAL.test(firstCell) ||
    (otherCells.length === 0 && (NOTE.test(firstCell) || FOOTNOTE.test(firstCell)))
  );
}

/** A data row has more cells than a signature block, or starts with a number, a code or a date. */
export function canBeFooterRow(filledCells: string[]): boolean {
  const startsWithDigit = /^\d/.test(filledCells[0] ?? '') && filledCells.length > 1;
  return filledCells.length <= MAX_SIGNATURE_COLUMN_COUNT && !startsWithDigit;
}

/** Whether the row opens a signature block or the notes under a table. */
export function startsFooter(filledCells: string[], nameCell: string): boolean {
  if (!canBeFooterRow(filledCells)) return false;
  if (NOTE.test(filledCells[0] ?? '') || filledCells.some((cell) => CLOSING.test(cell)))
    return true;
  if (filledCells.length > 1) return SIGNER.test(nameCell);
  return filledCells.some((cell) => SIGNER.test(cell) || PLACE_AND_DATE.test(cell));
}
