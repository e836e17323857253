import { countDays, listDates, type IsoDate } from '@tapak/core/time';
import { createDate, LEADING_WEEKDAYS, parseDate } from './dates';

export const MAX_RANGE_DAYS = 31;
const RANGE_SEPARATOR = / ?(?:s[./]d\.?|sampai(?: dengan)?|hingga|–|—) ?| (?:-|to|sd) /;

/** Null if the range is reversed or longer than `MAX_RANGE_DAYS`. */
export function expandRange(startDate: IsoDate | null, endDate: IsoDate | null): IsoDate[] | null {
  if (!startDate || !endDate || endDate < startDate) return null;
  return countDays(startDate, endDate) > MAX_RANGE_DAYS ? null : listDates(startDate, endDate);
}

/** Parses one date, a range (`10–11 Maret 2027`) or a list (`9, 12 dan 15 Maret 2027`). */
export function parseDates(text: string, defaultYear = ''): IsoDate[] | null {
  const singleDate = parseDate(text, defaultYear);
  if (singleDate) return [singleDate];

  const bareText = text
    .toLowerCase()
    .replace(LEADING_WEEKDAYS, '')
    .replace(/^(\d{1,2})-(?=\d{1,2} [a-z])/, '$1–');
  const isRange = RANGE_SEPARATOR.test(bareText);
  const parts = bareText.split(isRange ? RANGE_SEPARATOR : /,? (?:dan|and|&) |, ?/);
  const lastDate = parseDate(parts.at(-1) ?? '', defaultYear);
  if (!lastDate) return null;

  // Earlier parts take the month and the year that they omit from the last part.
  const [year = '', month = ''] = lastDate.split('-');
  const dates = parts.map((part) =>
    /^\d{1,2}$/.test(part) ? createDate(year, month, part) : parseDate(part, year),
  );
  if (isRange) return dates.length === 2 ? expandRange(dates[0] ?? null, lastDate) : null;
  return dates.every((date) => date !== null) ? dates : null;
}
