/** A calendar date in an office's time zone, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A calendar month, as `YYYY-MM`. */
export type IsoMonth = string;
/** A time of day, as `HH:mm`. */
export type ClockTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONE_NAMES = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'] as const;
export type TimeZone = (typeof TIME_ZONE_NAMES)[number];

/** Indonesia has no daylight saving time, so each zone is a fixed UTC offset. */
export const TIME_ZONES: Record<TimeZone, { abbreviation: string; utcOffsetMin: number }> = {
  'Asia/Jakarta': { abbreviation: 'WIB', utcOffsetMin: 420 },
  'Asia/Makassar': { abbreviation: 'WITA', utcOffsetMin: 480 },
  'Asia/Jayapura': { abbreviation: 'WIT', utcOffsetMin: 540 },
};

function getUtcOffsetMs(timezone: TimeZone): number {
  return TIME_ZONES[timezone].utcOffsetMin * MINUTE_MS;
}

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Several times faster than `toISOString`, which matters in a close-out of 30,000 days. */
function formatUtcDate(instant: Instant): IsoDate {
  const date = new Date(instant);
  if (Number.isNaN(date.getTime())) throw new RangeError(`instant ${instant} is not a valid time`);
  const year = padDigits(date.getUTCFullYear(), 4);
  return `${year}-${padDigits(date.getUTCMonth() + 1, 2)}-${padDigits(date.getUTCDate(), 2)}`;
}

export function getLocalDate(instant: Instant, timezone: TimeZone): IsoDate {
  return formatUtcDate(instant + getUtcOffsetMs(timezone));
}

export function getLocalTime(instant: Instant, timezone: TimeZone): ClockTime {
  return new Date(instant + getUtcOffsetMs(timezone)).toISOString().slice(11, 16);
}

export function toInstant(date: IsoDate, time: ClockTime, timezone: TimeZone): Instant {
  return Date.parse(`${date}T${time}:00Z`) - getUtcOffsetMs(timezone);
}

/** The midnight at which `date` begins. */
export function getDayStart(date: IsoDate, timezone: TimeZone): Instant {
  return Date.parse(date) - getUtcOffsetMs(timezone);
}

/** The midnight at which `date` ends, which is the first instant of the next date. */
export function getDayEnd(date: IsoDate, timezone: TimeZone): Instant {
  return getDayStart(date, timezone) + DAY_MS;
}

export function truncateToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The number of dates from `startDate` to `endDate`, both included. */
export function countDays(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** The dates from `startDate` to `endDate`, both included; empty if `endDate` is earlier. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  return Array.from({ length: countDays(startDate, endDate) }, (_, index) =>
    addDays(startDate, index),
  );
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** The ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const firstDay = new Date(getFirstDate(month));
  return getMonth(formatUtcDate(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

/** The months that contain a date from `startDate` to `endDate`. */
export function listMonths(startDate: IsoDate, endDate: IsoDate): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDate(month: IsoMonth): IsoDate {
  return addDays(getFirstDate(addMonths(month, 1)), -1);
}

export function listMonthDates(month: IsoMonth): IsoDate[] {
  return listDates(getFirstDate(month), getLastDate(month));
}
