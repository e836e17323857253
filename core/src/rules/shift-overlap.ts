import { getWeekdayHours, isOvernight, type ScheduleTerms } from './shift';

/**
 * The first work day whose overnight shift ends after the next day's shift starts. An on-time
 * in-tap on that next day would be assigned to the previous shift.
 */
export function findOverlappingWeekday(terms: ScheduleTerms): number | undefined {
  return terms.workDays.find((weekday) => {
    const hours = getWeekdayHours(terms, weekday);
    const nextWeekday = (weekday % 7) + 1;
    return (
      isOvernight(hours) &&
      terms.workDays.includes(nextWeekday) &&
      hours.endTime > getWeekdayHours(terms, nextWeekday).startTime
    );
  });
}
