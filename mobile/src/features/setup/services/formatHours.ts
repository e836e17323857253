import type { Hours, ScheduleTerms, WeeklyHours } from '@tapak/core/rules/shift';
import { ISO_WEEKDAYS, type Formatters } from '../../../shared/i18n/formatters';

// The word joiners keep a range on one line.
const RANGE_DASH = '\u2060–\u2060';

/** `08.00–16.00` */
function formatHours(hours: Hours, { formatClockTime }: Formatters): string {
  return [hours.startTime, hours.endTime].map(formatClockTime).join(RANGE_DASH);
}

/** `08.00–16.00 · Jum 08.00–11.00` */
export function formatWeeklyHours(hours: WeeklyHours, formatters: Formatters): string {
  const exceptions = ISO_WEEKDAYS.flatMap((weekday) => {
    const dayHours = hours.dayHours[weekday];
    if (!dayHours) return [];
    return `${formatters.formatWeekday(weekday, 'short')}\u00A0${formatHours(dayHours, formatters)}`;
  });
  return [formatHours(hours, formatters), ...exceptions].join(' · ');
}

/** `Sen–Jum` for three or more consecutive days, otherwise `Sen, Rab`. `workDays` is sorted. */
function formatWorkDays(workDays: readonly number[], { formatWeekday }: Formatters): string {
  const names = workDays.map((weekday) => formatWeekday(weekday, 'short'));
  const isConsecutive = Math.max(...workDays) - Math.min(...workDays) + 1 === workDays.length;
  return isConsecutive && names.length >= 3
    ? [names[0], names.at(-1)].join(RANGE_DASH)
    : names.join(', ');
}

/** `Sen–Jum 08.00–16.00 · Jum 08.00–11.00` */
export function formatScheduleTerms(terms: ScheduleTerms, formatters: Formatters): string {
  return `${formatWorkDays(terms.workDays, formatters)} ${formatWeeklyHours(terms, formatters)}`;
}
