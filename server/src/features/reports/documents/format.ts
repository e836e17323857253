// Official documents are always in Indonesian, whatever the language of the user who exports them.
import { RATE_DECIMALS } from '@tapak/core/rules/recap';
import {
  getFirstDate,
  getLocalDate,
  getLocalTime,
  TIME_ZONES,
  type IsoDate,
  type IsoMonth,
  type TimeZone,
} from '@tapak/core/time';
import type { CellValue, ValueType } from './document';

export const NO_VALUE = '–';

const DATE_FORMAT = new Intl.DateTimeFormat('id-ID', { dateStyle: 'long', timeZone: 'UTC' });
const MONTH_NAME_FORMAT = new Intl.DateTimeFormat('id-ID', { month: 'long', timeZone: 'UTC' });
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('id-ID', { weekday: 'short', timeZone: 'UTC' });
const NUMBER_FORMAT = new Intl.NumberFormat('id-ID', { maximumFractionDigits: RATE_DECIMALS });

export function formatDate(date: IsoDate): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} s.d. ${formatDate(endDate)}`;
}

export function formatWeekday(date: IsoDate): string {
  return WEEKDAY_FORMAT.format(new Date(date));
}

export function formatMonthName(month: IsoMonth): string {
  return MONTH_NAME_FORMAT.format(new Date(getFirstDate(month)));
}

export function formatMonth(month: IsoMonth): string {
  return `${formatMonthName(month)} ${month.slice(0, 4)}`;
}

/** `1 Maret 2027, 08.05 WIB` */
export function formatTimestamp(timestamp: Date, timezone: TimeZone): string {
  const date = formatDate(getLocalDate(timestamp.getTime(), timezone));
  const time = getLocalTime(timestamp.getTime(), timezone).replace(':', '.');
  return `${date}, ${time} ${TIME_ZONES[timezone].abbreviation}`;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** The recap has already rounded both percentages, so `toFixed` only pads them. */
export function formatCellValue(value: CellValue, type: ValueType): string {
  if (value === null) return NO_VALUE;
  if (typeof value === 'string') return value;
  if (type === 'attendancePct') return value.toFixed(1).replace('.', ',');
  if (type === 'deductionPct') return value.toFixed(2).replace('.', ',');
  return formatNumber(value);
}

/** ASCII letters, digits and hyphens only, so that every file system and share target accepts it. */
export function createFileName(parts: string[], extension: string): string {
  const words = parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .match(/[A-Za-z0-9]+/g);
  return `${(words ?? []).join('-')}.${extension}`;
}
