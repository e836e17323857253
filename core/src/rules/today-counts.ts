import { LATE_STATUSES, PRESENT_STATUSES, type DailyStatus } from './day';

export const TODAY_CATEGORIES = ['present', 'late', 'leave', 'absent', 'notYet'] as const;
export type TodayCategory = (typeof TODAY_CATEGORIES)[number];
export type TodayCounts = Record<TodayCategory, number>;

/** An open work day with no in-tap is `not_yet` through the grace period, and then `absent`. */
type LiveStatus = DailyStatus | 'not_yet';

/** `personCount` people whose current day has the same status. */
export interface LiveStatusGroup {
  liveStatus: LiveStatus;
  personCount: number;
}

/** `late` is a subset of `present`. A holiday or a day off is in no category. */
export const CATEGORY_STATUSES: Record<TodayCategory, readonly LiveStatus[]> = {
  present: PRESENT_STATUSES,
  late: LATE_STATUSES,
  absent: ['absent'],
  notYet: ['not_yet'],
  leave: ['leave'],
};

function createTodayCounts(countCategory: (category: TodayCategory) => number): TodayCounts {
  return {
    present: countCategory('present'),
    late: countCategory('late'),
    absent: countCategory('absent'),
    notYet: countCategory('notYet'),
    leave: countCategory('leave'),
  };
}

export function countByCategory(groups: readonly LiveStatusGroup[]): TodayCounts {
  return createTodayCounts((category) =>
    groups
      .filter((group) => CATEGORY_STATUSES[category].includes(group.liveStatus))
      .reduce((total, group) => total + group.personCount, 0),
  );
}

export function sumTodayCounts(villages: readonly TodayCounts[]): TodayCounts {
  return createTodayCounts((category) =>
    villages.reduce((total, counts) => total + counts[category], 0),
  );
}

/** The number of people for whom today is a work day. */
export function countScheduled(counts: TodayCounts): number {
  return counts.present + counts.absent + counts.notYet + counts.leave;
}
