import { addDays, getFirstDate, type IsoDate, type IsoMonth } from '../time';

/** The printed values of an official's row, in the order of the report's columns. */
export const COMPARED_FIELDS = [
  'fullName',
  'position',
  'workDays',
  'presentDays',
  'permissionDays',
  'sickDays',
  'dutyDays',
  'absentDays',
  'lateCount',
  'earlyCount',
  'excusedDays',
  'attendancePct',
  'deductionPct',
] as const;
export type ComparedField = (typeof COMPARED_FIELDS)[number];
export type ComparedValue = string | number | null;

interface ComparedOfficial extends Record<ComparedField, ComparedValue> {
  userId: string;
  fullName: string;
  /** One day mark for each date of the month. */
  marks: string[];
}

export interface OfficialChange {
  userId: string;
  fullName: string;
  kind: 'added' | 'removed' | 'changed';
  fields: { field: ComparedField; before: ComparedValue; after: ComparedValue }[];
  days: { date: IsoDate; before: string; after: string }[];
}

function createMembershipChange(
  official: ComparedOfficial,
  kind: 'added' | 'removed',
): OfficialChange {
  return { userId: official.userId, fullName: official.fullName, kind, fields: [], days: [] };
}

function compareOfficial(
  month: IsoMonth,
  previous: ComparedOfficial,
  current: ComparedOfficial,
): OfficialChange | null {
  const fields = COMPARED_FIELDS.map((field) => ({
    field,
    before: previous[field],
    after: current[field],
  })).filter(({ before, after }) => before !== after);
  const days = current.marks
    .map((mark, index) => ({
      date: addDays(getFirstDate(month), index),
      before: previous.marks[index] ?? '',
      after: mark,
    }))
    .filter(({ before, after }) => before !== after);
  if (fields.length === 0 && days.length === 0) return null;
  return { userId: current.userId, fullName: current.fullName, kind: 'changed', fields, days };
}

/** What a revision lists: every row, figure and day that differs from the previous report. */
export function listReportChanges(
  month: IsoMonth,
  previousOfficials: readonly ComparedOfficial[],
  currentOfficials: readonly ComparedOfficial[],
): OfficialChange[] {
  const previousById = new Map(previousOfficials.map((official) => [official.userId, official]));
  const currentIds = new Set(currentOfficials.map((official) => official.userId));

  const changes = currentOfficials.flatMap((current) => {
    const previous = previousById.get(current.userId);
    if (!previous) return createMembershipChange(current, 'added');
    return compareOfficial(month, previous, current) ?? [];
  });
  const removals = previousOfficials
    .filter((previous) => !currentIds.has(previous.userId))
    .map((previous) => createMembershipChange(previous, 'removed'));
  return [...changes, ...removals];
}
