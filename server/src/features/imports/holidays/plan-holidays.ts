import type { NewHoliday } from '@tapak/core/api/holidays';
import type { RowLocation } from '@tapak/core/api/imports';
import type { IsoDate } from '@tapak/core/time';
import { formatDateWithWeekday } from '../../../date-format';
import { decodeText } from '../files/decode-text';
import { detectFormat } from '../files/read-sheets';
import type { PlanInput } from '../plan';
import { formatLocation, type ImportReport } from '../report';
import { readDataRows } from '../tables/read-data-rows';
import { isSameText } from '../values/text';
import { HOLIDAY_COLUMNS, HOLIDAY_LAYOUT } from './columns';
import { readCalendar } from './read-calendar';
import { isSectionRow, readHolidayRow, type ListedHoliday } from './read-holiday-row';

/** One for each date: the holiday in force, or else a withdrawn one. */
export interface StoredHoliday {
  date: IsoDate;
  name: string;
  isWithdrawn: boolean;
}

export interface PlannedHoliday {
  before: NewHoliday | null;
  after: NewHoliday;
}

async function readHolidays(input: PlanInput, report: ImportReport): Promise<ListedHoliday[]> {
  if (detectFormat(input.bytes) === 'ics')
    return readCalendar(decodeText(input.bytes), input.timezone, report);
  const rows = await readDataRows(input, HOLIDAY_LAYOUT, report);
  return rows.flatMap((row) => {
    if (isSectionRow(row.values)) {
      report.addNoticeItem('ignored_rows', formatLocation(row.location));
      return [];
    }
    return report.attemptRow(row.location, () => readHolidayRow(row)) ?? [];
  });
}

export async function planHolidays(
  input: PlanInput<StoredHoliday[]>,
  report: ImportReport,
): Promise<PlannedHoliday[]> {
  const regionId = input.chosenVillageId ?? input.regency.id;
  const storedHolidays = new Map(input.stored.map((holiday) => [holiday.date, holiday]));
  const firstLocations = new Map<IsoDate, RowLocation>();
  const changes: PlannedHoliday[] = [];

  for (const { location, name, dates, isDayOff } of await readHolidays(input, report)) {
    for (const date of dates) {
      const summary = {
        location,
        title: name,
        subtitle: formatDateWithWeekday(date, report.language),
      };
      const stored = storedHolidays.get(date);
      const firstLocation = firstLocations.get(date);
      if (isDayOff && !firstLocation) firstLocations.set(date, location);

      if (!isDayOff) {
        report.addSkip(summary, 'not_a_day_off');
      } else if (firstLocation) {
        report.addSkip(summary, 'repeated_date', { otherRow: formatLocation(firstLocation) });
      } else if (stored?.isWithdrawn) {
        report.addSkip(summary, 'withdrawn_holiday');
      } else if (stored && isSameText(stored.name, name)) {
        report.addEntry('unchanged', summary);
      } else {
        const details = stored
          ? [report.formatChange(HOLIDAY_COLUMNS.name, stored.name, name)]
          : [];
        report.addEntry(stored ? 'updated' : 'created', summary, details);
        const after = { regionId, date, name };
        changes.push({ before: stored ? { ...after, name: stored.name } : null, after });
      }
    }
  }
  return changes;
}
