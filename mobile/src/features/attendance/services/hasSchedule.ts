import type { ScheduleOverview } from '@tapak/core/api/attendance';

export function hasSchedule({ week }: ScheduleOverview): boolean {
  return week.some((day) => day.shift !== null);
}
