import type { IsoDate } from '../time';
import type { DailyStatus, ExcusePart, LeaveType } from './day';

/** The letters of the official attendance list. They are the same in every language. */
const DAY_MARKS = ['H', 'TL', 'PC', 'TL/PC', 'I', 'S', 'DL', 'TK', 'L'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export const EXCUSED_SUFFIX = '*';

/** The fields of a daily record that a cell of the day matrix needs. */
export interface MatrixDay {
  date: IsoDate;
  /** Null while an open work day has no in-tap. */
  status: DailyStatus | null;
  leaveType: LeaveType | null;
  excused: ExcusePart | null;
  closed: boolean;
}

const STATUS_MARKS: Record<Exclude<DailyStatus, 'leave'>, DayMark> = {
  present: 'H',
  late: 'TL',
  early: 'PC',
  late_early: 'TL/PC',
  absent: 'TK',
  holiday: 'L',
  off: 'L',
};
const LEAVE_MARKS: Record<LeaveType, DayMark> = { permission: 'I', sick: 'S', duty: 'DL' };

export function getDayMark({ status, leaveType }: Omit<MatrixDay, 'date'>): DayMark | null {
  if (status === 'leave') return leaveType && LEAVE_MARKS[leaveType];
  return status && STATUS_MARKS[status];
}

/** A report cell, such as `H*`. Empty for an open day, because the recap does not count it yet. */
export function formatDayMark(day: Omit<MatrixDay, 'date'> | undefined): string {
  if (!day?.closed) return '';
  return `${getDayMark(day) ?? ''}${day.excused ? EXCUSED_SUFFIX : ''}`;
}

/** The inverse of `formatDayMark`. Null for an empty cell. */
export function parseDayMark(cell: string): { mark: DayMark; isExcused: boolean } | null {
  const mark = DAY_MARKS.find((candidate) => candidate === cell.replace(EXCUSED_SUFFIX, ''));
  return mark ? { mark, isExcused: cell.endsWith(EXCUSED_SUFFIX) } : null;
}
