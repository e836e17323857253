import type { SpecialHours } from '@tapak/core/api/schedules';
import type { DateRange } from '@tapak/core/rules/facts';
import { addDays } from '@tapak/core/time';

/** The dates on which `hours` apply, or null if they were withdrawn before their first date. */
export function getAppliedRange(hours: SpecialHours): DateRange | null {
  const endDate = hours.withdrawnFrom ? addDays(hours.withdrawnFrom, -1) : hours.endDate;
  return endDate < hours.startDate ? null : { startDate: hours.startDate, endDate };
}
