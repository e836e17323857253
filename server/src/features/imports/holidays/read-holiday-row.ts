import { holidayNameSchema } from '@tapak/core/api/holidays';
import type { RowLocation } from '@tapak/core/api/imports';
import { getWeekday, type IsoDate } from '@tapak/core/time';
import { RowError } from '../report';
import { requireDate, requireText, validateCell, type DataRow } from '../tables/data-row';
import { expandRange, MAX_RANGE_DAYS, parseDates, parseWeekday } from '../values/dates';
import { localizeDateWithWeekday } from '../values/format-date';
import { HOLIDAY_COLUMNS, type HolidayField } from './columns';

export interface ListedHoliday {
  location: RowLocation;
  name: string;
  dates: IsoDate[];
  isDayOff: boolean;
}

export function requireRange(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const dates = expandRange(startDate, endDate);
  if (!dates) throw new RowError('invalid_range', { limit: MAX_RANGE_DAYS });
  return dates;
}

export function readHolidayRow({
  location,
  heading,
  values,
}: DataRow<HolidayField>): ListedHoliday {
  const value = requireText(HOLIDAY_COLUMNS.date, values.date);
  const dates = parseDates(value, heading.year) ?? [];
  const [startDate] = dates;
  if (!startDate) throw new RowError('invalid_date', { column: HOLIDAY_COLUMNS.date, value });

  // The weekday exposes a file that was saved with the month first, or under the wrong year.
  const weekdayText = values.weekday ?? value;
  const weekday = parseWeekday(weekdayText);
  if (weekday && weekday !== getWeekday(startDate)) {
    const [weekdayName = ''] = weekdayText.split(/[ ,]/);
    throw new RowError('weekday_mismatch', {
      value,
      date: localizeDateWithWeekday(startDate),
      weekday: weekdayName,
    });
  }

  const endDate =
    values.endDate && requireDate(HOLIDAY_COLUMNS.endDate, values.endDate, heading.year);
  return {
    location,
    name: validateCell(HOLIDAY_COLUMNS.name, holidayNameSchema, values.name),
    dates: endDate ? requireRange(startDate, endDate) : dates,
    isDayOff: true,
  };
}
