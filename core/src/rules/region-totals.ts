import type { IsoDate } from '../time';
import { computeAttendancePct, type DayCounts } from './recap';

/** One month of a village, or of all the villages below a region. */
export interface RegionTotals extends DayCounts {
  officialCount: number;
  attendancePct: number | null;
  /** The last closed day that the figures include. */
  throughDate: IsoDate | null;
}

export function sumRegionTotals(villages: readonly RegionTotals[]): RegionTotals {
  const sumField = (field: keyof DayCounts | 'officialCount'): number =>
    villages.reduce((total, village) => total + village[field], 0);
  const counts: DayCounts = {
    workDays: sumField('workDays'),
    presentDays: sumField('presentDays'),
    leaveDays: sumField('leaveDays'),
    permissionDays: sumField('permissionDays'),
    sickDays: sumField('sickDays'),
    dutyDays: sumField('dutyDays'),
    absentDays: sumField('absentDays'),
    lateCount: sumField('lateCount'),
    earlyCount: sumField('earlyCount'),
    excusedDays: sumField('excusedDays'),
  };
  const throughDates = villages.flatMap((village) => village.throughDate ?? []).sort();
  return {
    ...counts,
    officialCount: sumField('officialCount'),
    attendancePct: computeAttendancePct(counts),
    throughDate: throughDates.at(-1) ?? null,
  };
}
