/* eslint-disable no-control-regex -- File signatures contain control characters. */
import { decodeText } from './decode-text';
import { UnreadableFileError } from './errors';
import { readCsv } from './read-csv';
import { readHtml } from './read-html';
import { readXlsx } from './read-xlsx';
import type { Sheet } from './sheet';

type FileFormat = 'xlsx' | 'legacy_excel' | 'document' | 'ics' | 'html' | 'csv';

const SIGNATURES: [FileFormat, RegExp][] = [
  ['xlsx', /^PK\x03\x04/],
  // The container of Excel 97-2003 workbooks and of password-protected ones.
  ['legacy_excel', /^\xD0\xCF\x11\xE0/],
  ['document', /^(%PDF|\x89PNG|\xFF\xD8\xFF)/],
  ['ics', /^(\xEF\xBB\xBF)?\s*BEGIN:VCALENDAR/i],
  ['html', /^(\xEF\xBB\xBF)?\s*</],
];

/** Goes by content, since file names mislead: OpenSID's `.xls` is HTML. */
export function detectFormat(bytes: Uint8Array): FileFormat {
  const prefix = String.fromCharCode(...bytes.subarray(0, 256));
  return SIGNATURES.find(([, signature]) => signature.test(prefix))?.[0] ?? 'csv';
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  switch (detectFormat(bytes)) {
    case 'xlsx':
      return readXlsx(bytes);
    case 'html':
      return [readHtml(decodeText(bytes))];
    case 'csv':
      return [readCsv(decodeText(bytes))];
    case 'legacy_excel':
      throw new UnreadableFileError('legacy_workbook');
    case 'document':
    case 'ics':
      throw new UnreadableFileError('unsupported_format');
  }
}
