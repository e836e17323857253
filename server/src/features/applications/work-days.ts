import type { DateRange } from '@tapak/core/rules/facts';
import { resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import { listDates } from '@tapak/core/time';
import type { Queryable } from '../../db/database';
import { loadPersonFacts } from '../../records/settlement/load-facts';

/** The dates in `range` that would count as leave days if leave covered them. */
export async function countWorkDays(
  db: Queryable,
  userId: string,
  range: DateRange,
): Promise<number> {
  const dates = listDates(range.startDate, range.endDate);
  if (dates.length === 0) return 0;
  const person = await loadPersonFacts(db, userId, range);
  const days = dates.map((date) => resolveDayFacts(person, date));
  return days.filter((day) => day.shift !== null && day.holidayName === null).length;
}
