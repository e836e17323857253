import { MINUTE_MS, type Instant } from '../time';
import { judgeDay, PRESENT_STATUSES, type DayFacts } from './day';
import type { TapKind } from './tap';

const IN_REMINDER_LEAD_MIN = 15;

interface PlannedReminder {
  kind: TapKind;
  at: Instant;
  /** The start of the shift for `in`, and its end for `out`. */
  dueAt: Instant;
}

function requiresTaps(day: DayFacts, now: Instant): boolean {
  const { status } = judgeDay(day, now);
  return (status === null || PRESENT_STATUSES.includes(status)) && !day.excuses.includes('day');
}

/**
 * The reminders after `now` for the taps that `day` still lacks. The `out` reminder does not wait
 * for the in-tap, because the phone may lose its connection right after that tap.
 */
export function planReminders(day: DayFacts, now: Instant): PlannedReminder[] {
  if (!day.shift || !requiresTaps(day, now)) return [];
  const { startsAt, endsAt } = day.shift;
  const reminders: PlannedReminder[] = [];
  if (!day.inTap) {
    reminders.push({
      kind: 'in',
      at: startsAt - IN_REMINDER_LEAD_MIN * MINUTE_MS,
      dueAt: startsAt,
    });
  }
  if (!day.outTap) reminders.push({ kind: 'out', at: endsAt, dueAt: endsAt });
  return reminders.filter((reminder) => reminder.at > now);
}
