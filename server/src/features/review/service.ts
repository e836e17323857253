import type { Review, ReviewSummary, TapEvidence, TapReviewRequest } from '@tapak/core/api/review';
import {
  findCheckRefusal,
  findTapReviewRefusal,
  listAllowedActions,
} from '@tapak/core/rules/review';
import type { IsoMonth } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../api-error';
import type { Transaction } from '../../context';
import type { Queryable } from '../../db/database';
import { appendRecord } from '../../records/chain';
import { lockUserVillages } from '../../records/locks';
import { sendNotifications } from '../../records/notifications';
import { getActorRegionId, type ScopedRegion } from '../../records/scope';
import type { Actor } from '../../records/sessions';
import { settleUsers } from '../../records/settlement/settle';
import { SECURITY_EVENT_REVIEWS, TAP_REVIEWS } from './chained-tables';
import {
  findTapTarget,
  listEarlierTaps,
  listSharedDeviceTaps,
  listTapReviews,
  loadPersonTap,
} from './evidence-queries';
import { countUncheckedAttemptsByVillage, findCheckTarget } from './security-event-queries';
import { countUncheckedTaps } from './tap-queries';

function requireTarget<Target>(target: Target | undefined): Target {
  if (!target) throw new ApiError('not_found');
  return target;
}

/** The first read only names whose villages to lock; the second sees what others committed. */
async function lockTarget<Target extends { userId: string }>(
  tx: Transaction,
  findTarget: () => Promise<Target | undefined>,
): Promise<Target> {
  const { userId } = requireTarget(await findTarget());
  await lockUserVillages(tx, [userId]);
  return requireTarget(await findTarget());
}

function createReview(actor: Actor, request: TapReviewRequest, now: Date): Review {
  return {
    ...request,
    id: randomUUID(),
    reviewerId: actor.id,
    reviewerName: actor.fullName,
    at: now.toISOString(),
  };
}

export async function loadReviewSummary(
  db: Queryable,
  { id, type, name }: ScopedRegion,
  month: IsoMonth,
): Promise<ReviewSummary> {
  const [uncheckedTapCount, mockCounts] = await Promise.all([
    countUncheckedTaps(db, id, month),
    countUncheckedAttemptsByVillage(db, { id, type }, month),
  ]);
  const uncheckedMockCount = [...mockCounts.values()].reduce((total, count) => total + count, 0);
  return { region: { id, type, name }, uncheckedTapCount, uncheckedMockCount };
}

export async function loadTapEvidence(
  db: Queryable,
  actor: Actor,
  tapId: string,
): Promise<TapEvidence> {
  const target = requireTarget(await findTapTarget(db, actor, tapId));
  const personTap = await loadPersonTap(db, tapId);
  const regionId = getActorRegionId(actor);
  const [reviews, earlierTaps, sharedDeviceTaps] = await Promise.all([
    listTapReviews(db, tapId),
    listEarlierTaps(db, regionId, personTap.tap),
    target.flags.includes('shared_device') ? listSharedDeviceTaps(db, regionId, personTap.tap) : [],
  ]);
  return {
    ...personTap,
    isMonthFinal: target.isMonthFinal,
    allowedActions: listAllowedActions(actor, target),
    reviews,
    earlierTaps,
    sharedDeviceTaps,
  };
}

export async function reviewTap(
  tx: Transaction,
  actor: Actor,
  tapId: string,
  request: TapReviewRequest,
): Promise<Review> {
  const target = await lockTarget(tx, () => findTapTarget(tx, actor, tapId));
  const refusal = findTapReviewRefusal(actor, target, request.action);
  if (refusal) throw new ApiError(refusal);

  const { userId, villageId, date, flags } = target;
  const review = createReview(actor, request, tx.now());
  await appendRecord(tx, villageId, TAP_REVIEWS, {
    ...review,
    tap_id: tapId,
    village_id: villageId,
    reviewer_id: actor.id,
    flags,
  });
  if (review.action !== 'checked') {
    await settleUsers(tx, [userId], { startDate: date, endDate: date });
    await sendNotifications(tx, [{ userId, date, kind: `tap_${review.action}` }]);
  }
  return review;
}

export async function checkSecurityEvent(
  tx: Transaction,
  actor: Actor,
  eventId: string,
  note: string,
): Promise<Review> {
  const target = await lockTarget(tx, () => findCheckTarget(tx, getActorRegionId(actor), eventId));
  const refusal = findCheckRefusal(actor, target);
  if (refusal) throw new ApiError(refusal);

  const review = createReview(actor, { action: 'checked', note }, tx.now());
  await appendRecord(tx, target.villageId, SECURITY_EVENT_REVIEWS, {
    ...review,
    security_event_id: eventId,
    village_id: target.villageId,
    reviewer_id: actor.id,
  });
  return review;
}
