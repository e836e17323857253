import type { DayRecord } from '@tapak/core/api/attendance';
import type { DayStatus, ExcusePart } from '@tapak/core/rules/day';

const PARTS_BY_STATUS: Partial<Record<DayStatus, ExcusePart>> = {
  absent: 'day',
  late_early: 'day',
  late: 'in',
  early: 'out',
};

/** The part that a correction of `day` most likely covers; null where none could change the day. */
export function suggestCorrectionPart({
  status,
  closed,
  inTap,
  outTap,
}: DayRecord): ExcusePart | null {
  if (status === null) return 'in';
  const awaitsOutTap = status === 'present' && !closed && inTap !== null && outTap === null;
  return awaitsOutTap ? 'out' : (PARTS_BY_STATUS[status] ?? null);
}
