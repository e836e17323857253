import type { LocalizedText } from '@tapak/core/language';
import { getWeekday, type IsoDate } from '@tapak/core/time';
import { formatDateWithWeekday } from '../../../date-format';
import { RowError } from '../report';
import { parseMonthFirstDate, parseWeekday } from '../values/dates';

function createMonthFormat(calendar: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en', { calendar, month: 'numeric', timeZone: 'UTC' });
}

const GREGORIAN = createMonthFormat('gregory');
const HIJRI = createMonthFormat('islamic-civil');

/** The months in which a national holiday, or the collective leave around it, can fall. */
const HOLIDAY_SEASONS = [
  { name: /imlek|chinese new year/i, calendar: GREGORIAN, months: [1, 2] },
  { name: /nyepi|wafat (yesus|isa)|jum.?at agung|paskah/i, calendar: GREGORIAN, months: [3, 4] },
  { name: /kenaikan (yesus|isa)|waisak/i, calendar: GREGORIAN, months: [5, 6] },
  { name: /hari buruh|labou?r day/i, calendar: GREGORIAN, months: [5] },
  { name: /pancasila/i, calendar: GREGORIAN, months: [6] },
  { name: /muharr?am|tahun baru islam/i, calendar: HIJRI, months: [12, 1] },
  { name: /maulid/i, calendar: HIJRI, months: [3] },
  { name: /\bisra/i, calendar: HIJRI, months: [7] },
  { name: /idul ?fitri/i, calendar: HIJRI, months: [9, 10] },
  { name: /idul ?adha/i, calendar: HIJRI, months: [12] },
];

function localizeDate(date: IsoDate): LocalizedText {
  return { en: formatDateWithWeekday(date, 'en'), id: formatDateWithWeekday(date, 'id') };
}

/** The weekday exposes a `dateText` that has the month first, or is under the wrong year. */
export function assertWeekdayMatches(date: IsoDate, dateText: string, weekdayText: string): void {
  const weekday = parseWeekday(weekdayText);
  if (!weekday || weekday === getWeekday(date)) return;

  const [weekdayName = ''] = weekdayText.split(/[ ,]/);
  throw new RowError('weekday_mismatch', {
    value: dateText,
    date: localizeDate(date),
    weekday: weekdayName,
  });
}

/** Throws if `dateText` is in the season of the holiday `name` only with the month read first. */
export function assertSeasonMatches(date: IsoDate, dateText: string, name: string): void {
  const season = HOLIDAY_SEASONS.find((candidate) => candidate.name.test(name));
  const monthFirstDate = parseMonthFirstDate(dateText);
  if (!season || !monthFirstDate) return;

  const isInSeason = (candidate: IsoDate): boolean =>
    season.months.includes(Number(season.calendar.format(new Date(candidate))));
  if (isInSeason(monthFirstDate) && !isInSeason(date)) {
    throw new RowError('month_first_holiday', { value: dateText, date: localizeDate(date), name });
  }
}
