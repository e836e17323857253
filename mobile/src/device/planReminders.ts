import { HOUR_MS, type Instant } from '@tapak/core/time';
import type { Reminder } from '../ports';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;
/** Android delivers an inexact alarm up to this long after its trigger. */
const MAX_INEXACT_DELAY_MS = HOUR_MS;

/** A near reminder moves by half of its remaining time, so that its trigger stays in the future. */
function compensateForDelay(reminder: Reminder, now: Instant): Reminder {
  if (!reminder.allowsEarlyDelivery) return reminder;
  const advanceMs = Math.min(MAX_INEXACT_DELAY_MS, Math.floor((reminder.at - now) / 2));
  return { ...reminder, at: reminder.at - advanceMs };
}

/** Returns the reminders to schedule, earliest first, with `at` set to each one's trigger. */
export function planReminders(
  reminders: Reminder[],
  { now, isTimingExact }: { now: Instant; isTimingExact: boolean },
): Reminder[] {
  return reminders
    .filter((reminder) => reminder.at > now)
    .map((reminder) => (isTimingExact ? reminder : compensateForDelay(reminder, now)))
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_REMINDER_COUNT);
}
