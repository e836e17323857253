import { expect, test } from 'vitest';
import { listReportChanges } from './report-changes';

const siti = { userId: 'siti', fullName: 'Siti', absentDays: 1, marks: ['H', 'TK'] };
const budi = { userId: 'budi', fullName: 'Budi', absentDays: 0, marks: ['H', 'H'] };

test('equal rows in another order are no change', () => {
  expect(listReportChanges('2027-02', [siti, budi], [budi, siti])).toEqual([]);
});

test('a changed figure is listed with both values', () => {
  const [change] = listReportChanges('2027-02', [siti], [{ ...siti, absentDays: 0 }]);

  expect(change.fields).toEqual([{ field: 'absentDays', before: 1, after: 0 }]);
});

test('changed days are listed even when the figures are equal', () => {
  const [change] = listReportChanges('2027-02', [siti], [{ ...siti, marks: ['TK', 'H'] }]);

  expect(change.days).toEqual([
    { date: '2027-02-01', before: 'H', after: 'TK' },
    { date: '2027-02-02', before: 'TK', after: 'H' },
  ]);
});

test('added and removed rows are listed', () => {
  expect(listReportChanges('2027-02', [siti], [budi])).toMatchObject([
    { userId: 'budi', kind: 'added' },
    { userId: 'siti', kind: 'removed' },
  ]);
});
