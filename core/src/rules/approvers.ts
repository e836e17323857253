import type { Role, Tier } from './scope';

/** Someone who has a post's queue in one village, as its holder or in an acting term. */
export interface Approver {
  userId: string;
  tier: Tier;
  /** The user who named an acting approver. Null for the post's holder. */
  namedBy: string | null;
}

/** Why an application does not take the usual two steps. The timeline shows it. */
export const ROUTE_NOTES = [
  'secretary_applicant',
  'secretary_vacant',
  'secretary_ineligible',
  'head_applicant',
  'both_tiers',
] as const;
export type RouteNote = (typeof ROUTE_NOTES)[number];

interface ApprovalRoute {
  tier: Tier;
  note: RouteNote | null;
}

function isHolder(approvers: readonly Approver[], userId: string, tier: Tier): boolean {
  return approvers.some(
    (approver) => approver.userId === userId && approver.tier === tier && approver.namedBy === null,
  );
}

/**
 * The approvers of `tier` who may decide for `applicantId`. Someone whom the applicant named has no
 * acting authority over them. A post's holder keeps the authority of that post, which the applicant
 * did not grant.
 */
export function listEligibleApprovers<Item extends Approver>(
  approvers: readonly Item[],
  applicantId: string,
  tier: Tier,
): Item[] {
  const appointeeIds = approvers
    .filter((approver) => approver.namedBy === applicantId)
    .map((approver) => approver.userId);
  return approvers
    .filter((approver) => approver.tier === tier && approver.userId !== applicantId)
    .filter((approver) => approver.namedBy === null || !appointeeIds.includes(approver.userId));
}

/** The tier that should decide next. It may have no eligible approver. */
export function selectRoute(
  approvers: readonly Approver[],
  applicantId: string,
  hasFirstApproval: boolean,
): ApprovalRoute {
  const canTierDecide = (tier: Tier): boolean =>
    listEligibleApprovers(approvers, applicantId, tier).length > 0;
  const isSecretaryVacant = !approvers.some((approver) => approver.tier === 'secretary');
  const fallbackRoute: ApprovalRoute = {
    tier: 'head',
    note: isSecretaryVacant ? 'secretary_vacant' : 'secretary_ineligible',
  };

  if (isHolder(approvers, applicantId, 'head')) {
    const needsActingHead = !canTierDecide('secretary') && canTierDecide('head');
    return needsActingHead ? fallbackRoute : { tier: 'secretary', note: 'head_applicant' };
  }
  if (hasFirstApproval) return { tier: 'head', note: null };
  if (isHolder(approvers, applicantId, 'secretary')) {
    return { tier: 'head', note: 'secretary_applicant' };
  }
  return canTierDecide('secretary') ? { tier: 'secretary', note: null } : fallbackRoute;
}

/** Why an approval by `approverId` at the Secretary's tier is final; null where the Head is next. */
export function findFinalityNote(
  approvers: readonly Approver[],
  applicantId: string,
  approverId: string,
): RouteNote | null {
  if (isHolder(approvers, applicantId, 'head')) return 'head_applicant';
  const headApprovers = listEligibleApprovers(approvers, applicantId, 'head');
  return headApprovers.some((approver) => approver.userId === approverId) ? 'both_tiers' : null;
}

/** Acting approvers have the role of their own post, so they cannot name another. */
export function canNameActingApprover(role: Role, tier: Tier): boolean {
  return role === 'admin' || role === tier;
}
