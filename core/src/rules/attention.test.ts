import { expect, test } from 'vitest';
import { compareByAttention, findAttentionReason } from './attention';

test.each([
  [89.9, 'low_attendance'],
  [90, null],
  [null, null],
])('attendancePct %s gives the reason %s', (attendancePct, expectedReason) => {
  expect(findAttentionReason({ today: null, uncheckedMockCount: 0, attendancePct })).toBe(
    expectedReason,
  );
});

test('a village with no taps needs no attention during the grace period', () => {
  const today = { present: 0, late: 0, absent: 0, notYet: 9, leave: 0 };

  expect(findAttentionReason({ today, uncheckedMockCount: 0, attendancePct: 100 })).toBeNull();
});

test('regions with no reason sort by rising attendance, and a missing figure sorts last', () => {
  const regions = [null, 100, 92].map((attendancePct) => ({
    name: 'Mekarsari',
    attendancePct,
    attentionReason: null,
    attentionVillageCount: 0,
  }));

  expect(regions.sort(compareByAttention).map((region) => region.attendancePct)).toEqual([
    92,
    100,
    null,
  ]);
});
