import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listAllowedActions } from './review';
import { ROLES, TIERS } from './scope';

const SEEDED = { seed: 6 };
const reviewers = fc.record({
  id: fc.constant('reviewer'),
  role: fc.constantFrom(...ROLES),
  actingTiers: fc.subarray([...TIERS]),
});
const targets = fc.record({
  userId: fc.constant('owner'),
  needsCheck: fc.boolean(),
  isFlagged: fc.boolean(),
  isDisallowed: fc.boolean(),
  isMonthFinal: fc.boolean(),
  isMonthInScope: fc.boolean(),
  hasNamedReviewer: fc.boolean(),
});

test('nobody has an action on their own tap', () => {
  fc.assert(
    fc.property(reviewers, targets, (reviewer, target) => {
      expect(listAllowedActions(reviewer, { ...target, userId: reviewer.id })).toEqual([]);
    }),
    SEEDED,
  );
});

test('a final month allows no action that changes a day', () => {
  fc.assert(
    fc.property(reviewers, targets, (reviewer, target) => {
      const actions = listAllowedActions(reviewer, { ...target, isMonthFinal: true });
      expect(actions.filter((action) => action !== 'checked')).toEqual([]);
    }),
    SEEDED,
  );
});

test.each([
  [false, ['restored']],
  [true, []],
])(
  'an acting Head with hasNamedReviewer %s has the actions %j',
  (hasNamedReviewer, expectedActions) => {
    const target = {
      userId: 'head',
      needsCheck: false,
      isFlagged: false,
      isDisallowed: true,
      isMonthFinal: false,
      isMonthInScope: true,
      hasNamedReviewer,
    };

    const actions = listAllowedActions(
      { id: 'reviewer', role: 'official', actingTiers: ['head'] },
      target,
    );

    expect(actions).toEqual(expectedActions);
  },
);
