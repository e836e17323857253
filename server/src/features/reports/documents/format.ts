// Official documents are always in Indonesian, whatever the language of the user who exports them.
import { RATE_DECIMALS } from '@tapak/core/rules/recap';
import {
  getLocalDate,
  getLocalTime,
  TIME_ZONES,
  type IsoDate,
  type TimeZone,
} from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import type { CellValue, ValueType } from './document';

export const NO_VALUE = '–';

const NUMBER_FORMAT = new Intl.NumberFormat('id-ID', { maximumFractionDigits: RATE_DECIMALS });

/** `8 Februari 2027 s.d. 9 Februari 2027` */
export function formatPeriod(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDate(startDate, 'id');
  return `${formatDate(startDate, 'id')} s.d. ${formatDate(endDate, 'id')}`;
}

/** `1 Maret 2027` */
export function formatLocalDate(timestamp: Date, timezone: TimeZone): string {
  return formatDate(getLocalDate(timestamp.getTime(), timezone), 'id');
}

/** `1 Maret 2027, 08.05 WIB` */
export function formatTimestamp(timestamp: Date, timezone: TimeZone): string {
  const date = formatLocalDate(timestamp, timezone);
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
