import { expect, test } from 'vitest';
import { applyPostingChange, normalizeTerms } from './posting-terms';

const OFFICIAL = normalizeTerms({ role: 'official', position: 'Staf Desa', villageId: 'A' });

/** Applies each `[day of February, change]` in turn, and formats the stages that result. */
function applyChanges(...changes) {
  return changes
    .map(([day, change]) => ({ date: `2027-02-${day}`, change }))
    .reduce(applyPostingChange, [{ startDate: '2027-02-01', terms: OFFICIAL }])
    .map(({ startDate, terms }) =>
      [startDate.slice(8), terms.role, terms.villageId, terms.scheduleId].join(' ').trim(),
    );
}

test('a new role outlasts a planned change of schedule', () => {
  expect(applyChanges(['15', { scheduleId: 'night' }], ['01', { role: 'head' }])).toEqual([
    '01 head A',
    '15 head A night',
  ]);
});

test('a new role does not follow a planned transfer', () => {
  expect(applyChanges(['15', { villageId: 'B' }], ['01', { role: 'head' }])).toEqual([
    '01 head A',
    '15 official B',
  ]);
});

test('an earlier transfer drops a promotion planned in the old village', () => {
  expect(applyChanges(['15', { role: 'head' }], ['10', { villageId: 'B' }])).toEqual([
    '01 official A',
    '10 official B',
  ]);
});

test("a transfer drops the old village's schedule", () => {
  expect(applyChanges(['01', { scheduleId: 'night' }], ['10', { villageId: 'B' }])).toEqual([
    '01 official A night',
    '10 official B',
  ]);
});

test('a later change builds on the planned one before it', () => {
  expect(applyChanges(['10', { villageId: 'B' }], ['15', { role: 'head' }]).at(-1)).toBe(
    '15 head B',
  );
});

test('the old value on the same date undoes a planned change', () => {
  expect(applyChanges(['10', { villageId: 'B' }], ['10', { villageId: 'A' }])).toEqual([
    '01 official A',
  ]);
});
