export const REPORT_STATES = ['not_started', 'draft', 'reopened', 'final'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

interface VillageMonthFacts {
  hasStarted: boolean;
  officialCount: number;
  isFinal: boolean;
  /** Null until the month is first finalised. */
  revision: number | null;
}

export interface FinalCounts {
  startedCount: number;
  finalCount: number;
}

/** A village with no staff counts as not started, because nobody could finalise its month. */
export function getReportState(village: VillageMonthFacts): ReportState {
  if (village.isFinal) return 'final';
  if (village.revision !== null) return 'reopened';
  return village.hasStarted && village.officialCount > 0 ? 'draft' : 'not_started';
}

export function isAwaitingFinalisation(state: ReportState): boolean {
  return state === 'draft' || state === 'reopened';
}

export function countFinalVillages(villages: readonly { state: ReportState }[]): FinalCounts {
  return {
    startedCount: villages.filter((village) => village.state !== 'not_started').length,
    finalCount: villages.filter((village) => village.state === 'final').length,
  };
}

/** A region's report is a draft until all of its started villages are final. */
export function isRegionFinal({ startedCount, finalCount }: FinalCounts): boolean {
  return finalCount > 0 && finalCount === startedCount;
}
