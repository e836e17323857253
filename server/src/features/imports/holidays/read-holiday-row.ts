import { holidayNameSchema } from '@tapak/core/api/holidays';
import type { RowLocation } from '@tapak/core/api/imports';
import type { IsoDate } from '@tapak/core/time';
import { RowError } from '../report';
import {
  createDateError,
  requireDate,
  requireText,
  validateCell,
  type DataRow,
} from '../tables/data-row';
import { expandRange, MAX_RANGE_DAYS, parseDates } from '../values/date-lists';
import { expandShortYear, isMonthName, type YearWindow } from '../values/dates';
import { HOLIDAY_COLUMNS, type HolidayField } from './columns';
import { assertSeasonMatches, assertWeekdayMatches } from './date-checks';

export interface ListedHoliday {
  location: RowLocation;
  name: string;
  dates: IsoDate[];
  isDayOff: boolean;
}

type HolidayValues = DataRow<HolidayField>['values'];

// Narrow, so that a file of year-first dates such as 27-01-05 is reported and not read as 2005.
const HOLIDAY_YEARS: YearWindow = { firstYear: 2024, lastYear: 2069 };
const WORK_DAY_CATEGORY =
  /^(false|no|tidak|(bukan|tidak) (hari )?libur|(hari )?(peringatan|kerja)|observance|batal|dibatalkan|cancelled)$/i;
const YES_OR_NO = /^(ya|tidak|yes|no|true|false|0|1)$/i;
const SECTION_TITLE = /^(\w\. )?((hari )?libur nasional|cuti bersama)$/i;

/** A row that holds only a month or a kind of holiday, such as "Cuti Bersama". */
export function isSectionRow({ date = '', name }: HolidayValues): boolean {
  return !name && (SECTION_TITLE.test(date) || isMonthName(date));
}

/** The day, the month and the year can each have a column. */
function readDateText({ date, month }: HolidayValues, year = ''): string {
  const text = requireText(HOLIDAY_COLUMNS.date, date);
  return month && /^\d\d?(\D+\d\d?)?$/.test(text)
    ? `${text} ${month} ${year}`.trim()
    : expandShortYear(text, HOLIDAY_YEARS);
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
  if (values.name && YES_OR_NO.test(values.name)) {
    throw new RowError('not_a_name', { column: HOLIDAY_COLUMNS.name, value: values.name });
  }
  const year = values.year ?? heading.year;
  const dateText = readDateText(values, year);
  const dates = parseDates(dateText, year) ?? [];
  const [startDate] = dates;
  if (!startDate) throw createDateError(HOLIDAY_COLUMNS.date, dateText);

  const name = validateCell(HOLIDAY_COLUMNS.name, holidayNameSchema, values.name);
  assertWeekdayMatches(startDate, dateText, values.weekday ?? dateText);
  assertSeasonMatches(startDate, dateText, name);

  const endDate =
    values.endDate &&
    requireDate(HOLIDAY_COLUMNS.endDate, expandShortYear(values.endDate, HOLIDAY_YEARS), year);
  return {
    location,
    name,
    dates: endDate ? requireRange(startDate, endDate) : dates,
    isDayOff: !WORK_DAY_CATEGORY.test(values.category ?? ''),
  };
}
