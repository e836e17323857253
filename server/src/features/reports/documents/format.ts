import { RATE_DECIMALS } from '@tapak/core/rules/recap';
import type { IsoDate } from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import type { CellValue, ValueType } from './document';

export const NO_VALUE = '–';

const NUMBER_FORMAT = new Intl.NumberFormat('id-ID', { maximumFractionDigits: RATE_DECIMALS });

/** `8 Februari 2027 s.d. 9 Februari 2027` */
export function formatPeriod(startDate: IsoDate, endDate: IsoDate): string {
  if (startDate === endDate) return formatDate(startDate, 'id');
  return `${formatDate(startDate, 'id')} s.d. ${formatDate(endDate, 'id')}`;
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
