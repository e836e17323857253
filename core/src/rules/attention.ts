import type { TodayCounts } from './today-counts';

/** Why a village needs a supervisor's attention, most urgent first. None of them affects pay. */
export const ATTENTION_REASONS = ['no_taps_today', 'mock_attempts', 'low_attendance'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const LOW_ATTENDANCE_PCT = 90;

interface AttentionEvidence {
  /** Null unless the selected month is the running one. */
  today: TodayCounts | null;
  uncheckedMockCount: number;
  attendancePct: number | null;
}

interface RankedRegion {
  name: string;
  attendancePct: number | null;
  attentionReason: AttentionReason | null;
  attentionVillageCount: number;
}

export function isLowAttendance(attendancePct: number | null): boolean {
  return attendancePct !== null && attendancePct < LOW_ATTENDANCE_PCT;
}

export function findAttentionReason(evidence: AttentionEvidence): AttentionReason | null {
  const { today, uncheckedMockCount, attendancePct } = evidence;
  if (today && today.present === 0 && today.absent > 0) return 'no_taps_today';
  if (uncheckedMockCount > 0) return 'mock_attempts';
  return isLowAttendance(attendancePct) ? 'low_attendance' : null;
}

function getReasonRank({ attentionReason }: RankedRegion): number {
  return attentionReason ? ATTENTION_REASONS.indexOf(attentionReason) : ATTENTION_REASONS.length;
}

/** Regions that need attention come first, then the lowest attendance. No figure sorts last. */
export function compareByAttention(first: RankedRegion, second: RankedRegion): number {
  return (
    second.attentionVillageCount - first.attentionVillageCount ||
    getReasonRank(first) - getReasonRank(second) ||
    (first.attendancePct ?? Number.MAX_VALUE) - (second.attendancePct ?? Number.MAX_VALUE) ||
    first.name.localeCompare(second.name)
  );
}
