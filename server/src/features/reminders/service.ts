import type { ShiftReminder } from '@tapak/core/api/reminders';
import { planReminders } from '@tapak/core/rules/reminders';
import { resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import { addDays, listDates } from '@tapak/core/time';
import type { Queryable } from '../../db/database';
import { getActorToday, type Actor } from '../../records/sessions';
import { loadPersonFacts } from '../../records/settlement/load-facts';

/** Long enough to reach the first work day after the Idul Fitri break. */
const LOOKAHEAD_DAYS = 14;

export async function listReminders(
  db: Queryable,
  actor: Actor,
  now: Date,
): Promise<ShiftReminder[]> {
  const today = getActorToday(actor);
  // Yesterday's overnight shift can still be running.
  const range = { startDate: addDays(today, -1), endDate: addDays(today, LOOKAHEAD_DAYS) };
  const person = await loadPersonFacts(db, actor.id, range);
  return listDates(range.startDate, range.endDate).flatMap((date) => {
    const day = resolveDayFacts(person, date);
    return planReminders(day, now.getTime()).map(({ kind, at, dueAt }) => ({
      kind,
      date,
      at: new Date(at).toISOString(),
      dueAt: new Date(dueAt).toISOString(),
      timezone: day.timezone,
    }));
  });
}
