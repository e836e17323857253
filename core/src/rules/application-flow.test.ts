import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyCommand } from './application-flow';
import { DECISIONS, getPendingTier, listDeciders } from './application-state';
import { TIERS } from './scope';

const USER_IDS = ['applicant', 'first', 'second', 'third'];
const userIdArbitrary = fc.constantFrom(...USER_IDS);

/** Either post may be vacant, and anyone may act in it. */
const villageArbitrary = fc
  .record({
    id: fc.constantFrom('village', 'other village'),
    holderIds: fc.shuffledSubarray(USER_IDS, { minLength: 2, maxLength: 2 }),
    heldTiers: fc.subarray([...TIERS]),
    terms: fc.array(
      fc.record({
        userId: userIdArbitrary,
        tier: fc.constantFrom(...TIERS),
        namedBy: fc.constantFrom('admin', ...USER_IDS),
      }),
      { maxLength: 3 },
    ),
  })
  .map(({ id, holderIds, heldTiers, terms }) => {
    const holders = heldTiers.map((tier, index) => ({
      userId: holderIds[index],
      tier,
      namedBy: null,
    }));
    return { id, today: '2027-02-01', approvers: [...holders, ...terms] };
  });

const pendingApplicationArbitrary = fc.record({
  kind: fc.constant('leave' as const),
  userId: fc.constant('applicant'),
  villageId: fc.constant('village'),
  startDate: fc.constant('2027-02-08'),
  endDate: fc.constant('2027-02-09'),
  resumesOn: fc.constant(null),
  status: fc.constantFrom('pending_secretary' as const, 'pending_head' as const),
  blocked: fc.boolean(),
  hasFirstApproval: fc.boolean(),
});

const decisionArbitrary = fc.record({
  type: fc.constant('decide' as const),
  actorId: userIdArbitrary,
  decision: fc.constantFrom(...DECISIONS),
  comment: fc.constant('Comment'),
});

function assertProperty(predicate) {
  const property = fc.property(
    pendingApplicationArbitrary,
    villageArbitrary,
    decisionArbitrary,
    predicate,
  );
  fc.assert(property, { seed: 2027, numRuns: 1000 });
}

function rerouteApplication(application, village) {
  const event = applyCommand(application, village, { type: 'reroute' }).events.at(-1);
  if (!event) return application;
  const { status, villageId, action } = event;
  return { ...application, status, villageId, blocked: action === 'blocked' };
}

describe('for any pending application and any approvers', () => {
  test('the applicant cannot decide', () => {
    assertProperty((application, village, decision) => {
      const result = applyCommand(application, village, { ...decision, actorId: 'applicant' });
      expect(result).toEqual({ events: [], refusal: 'own_application' });
    });
  });

  test('a decision is accepted exactly from those whose queue holds the application', () => {
    assertProperty((application, village, decision) => {
      const deciderIds = listDeciders(village.approvers, application).map(({ userId }) => userId);
      const { refusal } = applyCommand(application, village, decision);
      expect(refusal === null).toBe(deciderIds.includes(decision.actorId));
    });
  });

  test('rerouting decides nothing', () => {
    assertProperty((application, village) => {
      expect(getPendingTier(rerouteApplication(application, village).status)).not.toBeNull();
    });
  });

  test('rerouting is idempotent', () => {
    assertProperty((application, village) => {
      const rerouted = rerouteApplication(application, village);
      expect(applyCommand(rerouted, village, { type: 'reroute' }).events).toEqual([]);
    });
  });

  test('after rerouting, the application is blocked exactly when nobody may decide it', () => {
    assertProperty((application, village) => {
      const rerouted = rerouteApplication(application, village);
      expect(rerouted.blocked).toBe(listDeciders(village.approvers, rerouted).length === 0);
    });
  });

  test('an acting Head named by the Administrator always unblocks it', () => {
    assertProperty((application, village) => {
      const actingHead = { userId: 'fourth', tier: 'head', namedBy: 'admin' };
      const approvers = [...village.approvers, actingHead];
      expect(rerouteApplication(application, { ...village, approvers }).blocked).toBe(false);
    });
  });
});
