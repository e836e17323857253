import { expect, test } from 'vitest';
import { formatDayMark } from './day-mark';

const CLOSED_DAY = { date: '2027-02-01', leaveType: null, excused: null, closed: true };

test.each([
  [{ status: 'leave', leaveType: 'permission' }, 'I'],
  [{ status: 'leave', leaveType: 'sick' }, 'S'],
  [{ status: 'leave', leaveType: 'duty' }, 'DL'],
  [{ status: 'holiday', leaveType: 'sick' }, 'L'],
  [{ status: 'early', excused: 'in' }, 'PC*'],
  [{ status: 'present', closed: false }, ''],
] as const)('%j has the mark %j', (day, expectedMark) => {
  expect(formatDayMark({ ...CLOSED_DAY, ...day })).toBe(expectedMark);
});
