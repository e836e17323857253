import { hasRole, type Role, type Viewer } from './scope';

export const REVIEW_ACTIONS = ['checked', 'disallowed', 'restored'] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

/** The roles that mark a flagged tap or a mock attempt as checked. A Monitor only reads. */
export const REVIEWER_ROLES = ['secretary', 'head', 'admin'] as const satisfies Role[];
const DISALLOWING_ROLES = ['head', 'admin'] as const satisfies Role[];

type Reviewer = Pick<Viewer, 'id' | 'role' | 'actingTiers'>;

type ReviewRefusal = 'forbidden' | 'own_review' | 'tap_not_flagged' | 'month_final' | 'conflict';

/** A flagged tap or a mock attempt. */
export interface CheckTarget {
  userId: string;
  needsCheck: boolean;
}

export interface TapReviewTarget extends CheckTarget {
  isFlagged: boolean;
  isDisallowed: boolean;
  isMonthFinal: boolean;
  /** False where a transfer has moved the tap's month to a village outside the reviewer's scope. */
  isMonthInScope: boolean;
  /** The tap's owner named the reviewer as acting approver. */
  hasNamedReviewer: boolean;
}

export function findCheckRefusal(reviewer: Reviewer, target: CheckTarget): ReviewRefusal | null {
  if (reviewer.id === target.userId) return 'own_review';
  if (!hasRole(reviewer, REVIEWER_ROLES)) return 'forbidden';
  return target.needsCheck ? null : 'conflict';
}

function canDisallow(reviewer: Reviewer, target: TapReviewTarget): boolean {
  // Otherwise a Head could name an acting Head to restore the Head's own tap.
  const actingTiers = target.hasNamedReviewer ? [] : reviewer.actingTiers;
  return target.isMonthInScope && hasRole({ role: reviewer.role, actingTiers }, DISALLOWING_ROLES);
}

/** The first reason for which `reviewer` cannot take `action` on a tap in their scope. */
export function findTapReviewRefusal(
  reviewer: Reviewer,
  target: TapReviewTarget,
  action: ReviewAction,
): ReviewRefusal | null {
  if (reviewer.id === target.userId) return 'own_review';
  if (action === 'checked') {
    return target.isFlagged ? findCheckRefusal(reviewer, target) : 'tap_not_flagged';
  }
  if (!canDisallow(reviewer, target)) return 'forbidden';
  if (target.isMonthFinal) return 'month_final';
  const expectedAction = target.isDisallowed ? 'restored' : 'disallowed';
  return action === expectedAction ? null : 'conflict';
}

export function listAllowedActions(reviewer: Reviewer, target: TapReviewTarget): ReviewAction[] {
  return REVIEW_ACTIONS.filter((action) => findTapReviewRefusal(reviewer, target, action) === null);
}

export function countUnchecked(summary: {
  uncheckedTapCount: number;
  uncheckedMockCount: number;
}): number {
  return summary.uncheckedTapCount + summary.uncheckedMockCount;
}
