import { dateSchema } from '@tapak/core/api/fields';
import { addDays, type IsoDate } from '@tapak/core/time';

/** The plausible years of a kind of date. It spans at most 100 years. */
export interface YearWindow {
  firstYear: number;
  lastYear: number;
}

// Indonesian, English and older Indonesian spellings. A prefix of three or more letters matches.
const MONTH_NAMES = [
  ['januari', 'january'],
  ['februari', 'february', 'pebruari'],
  ['maret', 'march', 'mrt'],
  ['april'],
  ['mei', 'may'],
  ['juni', 'june'],
  ['juli', 'july'],
  ['agustus', 'august', 'agst', 'agt'],
  ['september'],
  ['oktober', 'october'],
  ['november', 'nopember'],
  ['desember', 'december'],
];
const WEEKDAY_PATTERNS = [
  'senin|sen|monday|mon',
  'selasa|sel|tuesday|tue',
  'rabu|rab|wednesday|wed',
  'kamis|kam|thursday|thu',
  "jum['’]?at|jum|friday|fri",
  'sabtu|sab|saturday|sat',
  'minggu|ahad|min|sunday|sun',
];
export const LEADING_WEEKDAYS = new RegExp(`^((${WEEKDAY_PATTERNS.join('|')})\\b[ ,./–-]*)+`, 'i');
// A time in UTC is left out, except midnight: its date can differ from the office's.
const TRAILING_TIME =
  /[ t](\d{1,2}[:.]\d\d([:.]\d\d(\.\d+)?)?( ?[ap]m|\+0[789]:?00)?|00:00:00(\.0+)?(z|\+00:00))$/;
const SHORT_YEAR = /(?<=^\D*\d\d?[ ./-](?:\d\d?|[a-z]{3,9})[ ./-])\d\d$/i;
const NUMERIC_DAY_AND_MONTH = /^(\d\d?)([ ./-])(\d\d?)\b/;
const EXCEL_EPOCH = '1899-12-30';

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  if (text.length < 3) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

export function isMonthName(text: string): boolean {
  return MONTH_NAMES.flat().includes(text.toLowerCase());
}

export function createDate(year: string, month: string, day: string): IsoDate | null {
  const date = `${year}-${String(parseMonth(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

/** The ISO weekday that `text` starts with, or null. */
export function parseWeekday(text: string): number | null {
  const index = WEEKDAY_PATTERNS.findIndex((names) => new RegExp(`^(${names})\\b`, 'i').test(text));
  return index === -1 ? null : index + 1;
}

/**
 * Parses an ISO, day-first or written-out date, or Excel's serial number. A two-digit year gives
 * null. `defaultYear` completes a written-out date that has no year, as in a decree's table.
 */
export function parseDate(text: string, defaultYear = ''): IsoDate | null {
  const bareText = text.toLowerCase().replace(LEADING_WEEKDAYS, '').replace(TRAILING_TIME, '');
  if (/^[1-6]\d{4}$/.test(bareText)) return addDays(EXCEL_EPOCH, Number(bareText));

  const parts = bareText.replace(/(?<=\d)(st|nd|rd|th)\b/, '').split(/[ ,./–-]+/);
  const [first = '', second = '', third] = parts;
  if (parts.length > 3) return null;
  if (/^\d{4}$/.test(first)) return createDate(first, second, third ?? '');
  if (/^[a-z]/.test(first)) return createDate(third ?? defaultYear, first, second);
  return createDate(third ?? (/^[a-z]/.test(second) ? defaultYear : ''), second, first);
}

/** Writes a two-digit year in full, as in `17-Aug-27`, unless it lies outside the window. */
export function expandShortYear(text: string, { firstYear, lastYear }: YearWindow): string {
  return text.replace(SHORT_YEAR, (digits) => {
    const years = [1900 + Number(digits), 2000 + Number(digits)];
    return String(years.find((year) => year >= firstYear && year <= lastYear) ?? digits);
  });
}

/** Parses a numeric date as an American spreadsheet saves it, such as `8/17/2027`. */
export function parseMonthFirstDate(text: string): IsoDate | null {
  if (!NUMERIC_DAY_AND_MONTH.test(text)) return null;
  return parseDate(text.replace(NUMERIC_DAY_AND_MONTH, '$3$2$1'));
}
