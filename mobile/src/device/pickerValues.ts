import dayjs from 'dayjs';
import type { DateTimeDialogProps } from '../ports';

type PickerMode = DateTimeDialogProps['mode'];

/** Any date without a daylight saving change serves to carry a time of day. */
const TIME_MODE_DATE = '2001-01-10';
/** Given only a maximum, Android's dialog resets any date before 1970, such as a birth date. */
const DEFAULT_MIN_DATE = '1900-01-01';

/** Native pickers work in the device's time zone, so both conversions use local time. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_MODE_DATE}T${value}`).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

/** iOS displays a value outside the limits as the nearest limit, but reports no change. */
export function clampPickerValue({
  value,
  minDate,
  maxDate,
}: Pick<DateTimeDialogProps, 'value' | 'minDate' | 'maxDate'>): string {
  if (minDate && value < minDate) return minDate;
  if (maxDate && value > maxDate) return maxDate;
  return value;
}

export function toPickerLimits({
  mode,
  minDate = DEFAULT_MIN_DATE,
  maxDate,
}: DateTimeDialogProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  if (mode === 'time') return {};
  return {
    minimumDate: dayjs(minDate).startOf('day').toDate(),
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}
