import Papa from 'papaparse';
import { UnreadableFileError } from './errors';
import { appendRow, type Sheet, type SheetRow } from './sheet';

// In order of preference: a comma also occurs in names and as the decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/**
 * The delimiter that splits the most rows. Papa Parse's own choice favors a constant row width,
 * which title rows and decimal commas mislead.
 */
function selectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const splitRowCounts = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter }).data;
    const splitRowCount = rows.filter((cells) => cells.length > 1).length;
    // With decimal commas, a comma splits as many rows as the semicolon does, plus any title.
    return delimiter === ',' ? splitRowCount * 0.75 : splitRowCount;
  });
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

export function readCsv(text: string): Sheet {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new UnreadableFileError('unclosed_quote', { sheet: null, row: rowNumber });
      }
      appendRow(rows, rowNumber, data);
    },
  });
  return { name: null, rows };
}
