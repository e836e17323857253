import { fillTemplate, type Language } from '@tapak/core/language';
import {
  getFirstDate,
  getLocalDate,
  getLocalTime,
  getMonth,
  TIME_ZONES,
  type ClockTime,
  type Instant,
  type IsoDate,
  type IsoMonth,
  type TimeZone,
} from '@tapak/core/time';
import dayjs from 'dayjs';
import 'dayjs/locale/id';
import { commonStrings } from './commonStrings';

/** Shown in place of a value that does not exist. */
export const NO_VALUE = '–';

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DATE_PATTERNS = {
  full: 'dddd, D MMMM YYYY',
  long: 'D MMMM YYYY',
  medium: 'D MMM YYYY',
  short: 'D MMM',
  weekdayAndDate: 'ddd, D MMM',
  weekday: 'dddd',
  weekdayShort: 'ddd',
  day: 'D',
};
const MONTH_PATTERNS = { long: 'MMMM YYYY', medium: 'MMM YYYY', short: 'MMM' };
const SEPARATORS = {
  en: { decimal: '.', thousands: ',', time: ':' },
  id: { decimal: ',', thousands: '.', time: '.' },
};
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** An ISO timestamp from the API, or an instant. */
type Timestamp = string | Instant;

/** Where `timezone` is optional, it defaults to the signed-in user's. */
export interface Formatters {
  formatDate(date: IsoDate, style?: keyof typeof DATE_PATTERNS): string;
  /** `23 – 24 Feb 2027` */
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string;
  formatMonth(month: IsoMonth, style?: keyof typeof MONTH_PATTERNS): string;
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday(weekday: number, style?: 'long' | 'short'): string;
  formatClockTime(time: ClockTime): string;
  /** `08.05` */
  formatTime(timestamp: Timestamp, timezone?: TimeZone): string;
  /** `08.05 WIB` */
  formatZonedTime(timestamp: Timestamp, timezone?: TimeZone): string;
  /** `7 Jan 2027, 08.05 WIB` */
  formatDateTime(timestamp: Timestamp, timezone?: TimeZone): string;
  /** `1 h 15 min` */
  formatDuration(minuteCount: number): string;
  /** Up to `maxDecimals` decimals, 4 by default, without trailing zeros. */
  formatNumber(value: number, maxDecimals?: number): string;
  /** `90,0%` or `5,25%`, and a dash for null. */
  formatPercent(value: number | null | undefined): string;
  /** `0,125%`: unlike `formatPercent`, keeps every decimal that a deduction rate can have. */
  formatRate(rate: number): string;
  formatDistance(distanceM: number): string;
  formatFileSize(byteCount: number): string;
}

function parseTimestamp(timestamp: Timestamp): Instant {
  return new Date(timestamp).getTime();
}

export function createFormatters(language: Language, defaultZone: TimeZone): Formatters {
  const separators = SEPARATORS[language];
  const { duration } = commonStrings[language];

  function formatDecimal(value: number, minDecimals: number, maxDecimals: number): string {
    const [integerDigits = '', fractionDigits = ''] = value.toFixed(maxDecimals).split('.');
    const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, separators.thousands);
    const fraction = fractionDigits.replace(/0+$/, '').padEnd(minDecimals, '0');
    return fraction ? `${integer}${separators.decimal}${fraction}` : integer;
  }

  const formatters: Formatters = {
    formatDate: (date, style = 'medium') =>
      dayjs(date).locale(language).format(DATE_PATTERNS[style]),
    formatDateRange(startDate, endDate) {
      const end = formatters.formatDate(endDate);
      if (startDate === endDate) return end;
      if (getMonth(startDate) === getMonth(endDate)) {
        return `${formatters.formatDate(startDate, 'day')} – ${end}`;
      }
      const isSameYear = dayjs(startDate).isSame(endDate, 'year');
      return `${formatters.formatDate(startDate, isSameYear ? 'short' : 'medium')} – ${end}`;
    },
    formatMonth: (month, style = 'long') =>
      dayjs(getFirstDate(month)).locale(language).format(MONTH_PATTERNS[style]),
    formatWeekday: (weekday, style = 'long') =>
      dayjs()
        .locale(language)
        .day(weekday)
        .format(style === 'long' ? DATE_PATTERNS.weekday : DATE_PATTERNS.weekdayShort),
    formatClockTime: (time) => time.replace(':', separators.time),
    formatTime: (timestamp, timezone = defaultZone) =>
      formatters.formatClockTime(getLocalTime(parseTimestamp(timestamp), timezone)),
    formatZonedTime: (timestamp, timezone = defaultZone) =>
      `${formatters.formatTime(timestamp, timezone)} ${TIME_ZONES[timezone].abbreviation}`,
    formatDateTime(timestamp, timezone = defaultZone) {
      const date = formatters.formatDate(getLocalDate(parseTimestamp(timestamp), timezone));
      return `${date}, ${formatters.formatZonedTime(timestamp, timezone)}`;
    },
    formatDuration(minuteCount) {
      const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
      if (values.hours === 0) return fillTemplate(duration.minutes, values);
      if (values.minutes === 0) return fillTemplate(duration.hours, values);
      return fillTemplate(`${duration.hours} ${duration.minutes}`, values);
    },
    formatNumber: (value, maxDecimals = 4) => formatDecimal(value, 0, maxDecimals),
    formatPercent: (value) =>
      typeof value === 'number' ? `${formatDecimal(value, 1, 2)}%` : NO_VALUE,
    formatRate: (rate) => `${formatters.formatNumber(rate)}%`,
    formatDistance: (distanceM) => `${formatDecimal(distanceM, 0, 0)} m`,
    formatFileSize(byteCount) {
      if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
      if (byteCount < GIGABYTE) return `${formatDecimal(byteCount / MEGABYTE, 0, 1)} MB`;
      return `${formatDecimal(byteCount / GIGABYTE, 0, 1)} GB`;
    },
  };
  return formatters;
}
