import type { DailyStatus, ExcusePart } from './day';

interface RecordedDay {
  status: DailyStatus | null;
  closed: boolean;
  outTap: { disallowed: boolean } | null;
}

/**
 * The parts whose correction can change the day's result, the most likely first. Of two parts with
 * the same effect, only one is listed.
 */
export function listCorrectableParts({ status, closed, outTap }: RecordedDay): ExcusePart[] {
  const awaitsOutTap = !closed && (outTap === null || outTap.disallowed);
  switch (status) {
    case null:
      return ['in', 'day'];
    case 'absent':
      return ['day'];
    case 'present':
      return awaitsOutTap ? ['out'] : [];
    case 'late':
      return awaitsOutTap ? ['in', 'out', 'day'] : ['in'];
    case 'early':
      return ['out'];
    case 'late_early':
      return ['day', 'in', 'out'];
    default:
      return [];
  }
}
