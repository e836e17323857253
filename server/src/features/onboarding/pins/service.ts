import type {
  PinApproval,
  PinDecisionResult,
  PinProposal,
  PinProposalRequest,
  PinRejection,
} from '@tapak/core/api/onboarding';
import { findFixRefusal } from '@tapak/core/rules/pin-proposal';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertDateNotPast } from '../../../input-checks';
import { listAdminIds } from '../../../records/approvers';
import { recordAudit } from '../../../records/audit';
import { lockRegency, lockVillages } from '../../../records/locks';
import { sendNotifications } from '../../../records/notifications';
import { getActorRegionId } from '../../../records/scope';
import { recordMockAttempt } from '../../../records/security-events';
import { getActorToday, type Actor } from '../../../records/sessions';
import { storeOffices } from '../../../records/settings/store-offices';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import {
  closeProposals,
  findLatestProposal,
  findProposals,
  insertProposal,
  listAllowedMockApps,
} from './queries';

/** Returns a refusal instead of throwing it, so that a mock attempt's security event commits. */
export async function proposePin(
  tx: Transaction,
  actor: Actor,
  request: PinProposalRequest,
): Promise<PinProposal | ApiError> {
  const villageId = getActorRegionId(actor);
  await lockVillages(tx, [villageId]);
  const allowedMockApps = await listAllowedMockApps(tx, actor.regencyId);
  const refusal = findFixRefusal(request, allowedMockApps);
  if (refusal?.code === 'mock') {
    await recordMockAttempt(tx, {
      userId: actor.id,
      villageId,
      source: 'pin_proposal',
      report: request,
    });
  }
  if (refusal) return new ApiError(refusal.code, { ...refusal });

  const previousProposal = await findLatestProposal(tx, villageId);
  const proposal = await insertProposal(tx, villageId, actor.id, request);
  if (previousProposal?.status !== 'pending') {
    const adminIds = await listAdminIds(tx, actor.regencyId, tx.now());
    await sendNotifications(
      tx,
      adminIds.map((userId) => ({
        userId,
        kind: 'pin_proposed',
        villageName: proposal.villageName,
      })),
    );
  }
  return proposal;
}

/** Decides all of the proposals or none, and tells their proposers. */
async function decideProposals(
  tx: Transaction,
  actor: Actor,
  proposalIds: string[],
  status: 'approved' | 'rejected',
  comment: string | null,
): Promise<PinProposal[]> {
  await lockRegency(tx, actor.regencyId);
  const proposals = await findProposals(tx, actor.regencyId, proposalIds);
  if (proposals.length < new Set(proposalIds).size) throw new ApiError('not_found');
  if ((await closeProposals(tx, proposalIds, status, comment)) < proposals.length)
    throw new ApiError('conflict');
  await sendNotifications(
    tx,
    proposals.map(({ proposerId, villageName }) => ({
      userId: proposerId,
      kind: `pin_${status}`,
      villageName,
    })),
  );
  return proposals;
}

export async function approveProposals(
  tx: Transaction,
  actor: Actor,
  approval: PinApproval,
): Promise<PinDecisionResult> {
  const today = getActorToday(actor);
  const startsOn = approval.startsOn ?? undefined;
  const radiusM = approval.radiusM ?? undefined;
  if (startsOn) assertDateNotPast('startsOn', startsOn, today);

  const proposals = await decideProposals(tx, actor, approval.proposalIds, 'approved', null);
  const writes = proposals.map(({ villageId, lat, lng, office }) => {
    const hasStarted = Boolean(office?.startsOn && office.startsOn <= today);
    return { villageId, lat, lng, radiusM, startsOn: hasStarted ? undefined : startsOn };
  });
  const villageNames = new Map(
    proposals.map(({ villageId, villageName }) => [villageId, villageName]),
  );
  for (const { before, after } of await storeOffices(tx, writes)) {
    const entityName = villageNames.get(after.villageId) ?? '';
    await recordAudit(tx, actor, {
      action: 'approve',
      entityType: 'office',
      entityId: after.id,
      entityName,
      before,
      after,
    });
  }
  await requestSettlement(tx, [...villageNames.keys()]);
  return { decidedCount: proposals.length };
}

export async function rejectProposals(
  tx: Transaction,
  actor: Actor,
  { proposalIds, comment }: PinRejection,
): Promise<PinDecisionResult> {
  const proposals = await decideProposals(tx, actor, proposalIds, 'rejected', comment);
  for (const { id, villageName, lat, lng } of proposals) {
    await recordAudit(tx, actor, {
      action: 'reject',
      entityType: 'pin_proposal',
      entityId: id,
      entityName: villageName,
      before: null,
      after: { lat, lng, comment },
    });
  }
  return { decidedCount: proposals.length };
}
