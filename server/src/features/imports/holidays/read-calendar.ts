import { holidayNameSchema } from '@tapak/core/api/holidays';
import type { RowLocation } from '@tapak/core/api/imports';
import { getLaterDate, getLocalDate, type IsoDate, type TimeZone } from '@tapak/core/time';
import ICAL from 'ical.js';
import { UnreadableFileError } from '../files/errors';
import { assertDimensions, normalizeCell } from '../files/sheet';
import { RowError, type ImportReport } from '../report';
import { requireDate, validateCell } from '../tables/data-row';
import { HOLIDAY_COLUMNS } from './columns';
import { requireRange, type ListedHoliday } from './read-holiday-row';

// Google's calendar of Indonesia also lists days that are observed but worked.
const OBSERVANCE_DESCRIPTION = /^(observance|perayaan)\s*(\n|$)/i;

function toLocalDate(time: ICAL.Time, timezone: TimeZone): IsoDate {
  const isUtc = !time.isDate && time.zone === ICAL.Timezone.utcTimezone;
  const text = isUtc
    ? getLocalDate(time.toUnixTime() * 1000, timezone)
    : time.toString().slice(0, 10);
  return requireDate(HOLIDAY_COLUMNS.date, text);
}

function readEvent(
  component: ICAL.Component,
  location: RowLocation,
  timezone: TimeZone,
): ListedHoliday {
  // Without `exceptions`, the constructor scans every other event of the calendar.
  const event = new ICAL.Event(component, { exceptions: [] });
  const name = validateCell(
    HOLIDAY_COLUMNS.name,
    holidayNameSchema,
    normalizeCell(event.summary ?? '') || undefined,
  );
  const start = component.getFirstProperty('dtstart');
  if (!start) throw new RowError('missing_value', { column: HOLIDAY_COLUMNS.date });
  if (event.isRecurring()) throw new RowError('recurring_event', { value: name });
  // ical.js would roll 30 February over into March.
  requireDate(HOLIDAY_COLUMNS.date, String(start.toJSON().at(-1)).slice(0, 10));

  const startDate = toLocalDate(event.startDate, timezone);
  // The end of an event is exclusive.
  const end = event.endDate.clone();
  const lastDate = toLocalDate(
    end.isDate ? end.adjust(-1, 0, 0, 0) : end.adjust(0, 0, 0, -1),
    timezone,
  );
  const isCancelled = component.getFirstPropertyValue('status') === 'CANCELLED';
  return {
    location,
    name,
    dates: requireRange(startDate, getLaterDate(startDate, lastDate)),
    isDayOff: !isCancelled && !OBSERVANCE_DESCRIPTION.test(event.description ?? ''),
  };
}

export function readCalendar(
  text: string,
  timezone: TimeZone,
  report: ImportReport,
): ListedHoliday[] {
  // A space before a folded line belongs to the value. ical.js refuses any other trailing space.
  const lines = text
    .split('\n')
    .map((line, index, all) => (/^[ \t]/.test(all[index + 1] ?? '') ? line : line.trimEnd()));
  const eventLines = lines.flatMap((line, index) =>
    /^BEGIN:VEVENT/i.test(line) ? [index + 1] : [],
  );
  assertDimensions(eventLines.length, 0);
  if (eventLines.length === 0) throw new UnreadableFileError('no_rows');
  try {
    const events = ICAL.Component.fromString(lines.join('\n').trim()).getAllSubcomponents('vevent');
    if (events.length !== eventLines.length) throw new UnreadableFileError('damaged_calendar');
    return events.flatMap((event, index) => {
      const location = { sheet: null, row: eventLines[index] ?? 0 };
      return report.attemptRow(location, () => readEvent(event, location, timezone)) ?? [];
    });
  } catch {
    // ical.js decodes values lazily, so a malformed one throws while its event is read.
    throw new UnreadableFileError('damaged_calendar');
  }
}
