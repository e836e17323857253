import type {
  Application,
  ApplicationDetail,
  Approval,
  TimelineEntry,
} from '@tapak/core/api/applications';
import { applyCommand } from '@tapak/core/rules/application-flow';
import { getCoveredRange, listDeciders } from '@tapak/core/rules/application-state';
import { getRecordAccess } from '@tapak/core/rules/scope';
import { ApiError } from '../../api-error';
import type { Queryable } from '../../db/database';
import { assertAccess } from '../../records/scope';
import type { Actor } from '../../records/sessions';
import { findApplication, listAttachments, listTimeline, type StoredApplication } from './queries';
import { loadVillage, type LoadedVillage } from './villages';
import { countWorkDays } from './work-days';

type Permissions = Pick<
  ApplicationDetail,
  'canDecide' | 'canCancel' | 'canEnd' | 'decisionIsFinal'
>;

export async function requireApplication(
  db: Queryable,
  actor: Actor,
  id: string,
  now: Date,
): Promise<StoredApplication> {
  const application = await findApplication(db, id, now);
  if (!application) throw new ApiError('not_found');
  assertAccess(getRecordAccess(actor, application.userId, application), 'monitor');
  return application;
}

/** Removes the fields that only the server uses. */
export function toApplication(stored: StoredApplication): Application {
  const {
    sequence,
    version,
    regencyId,
    subdistrictId,
    applicantVillageId,
    hasFirstApproval,
    ...application
  } = stored;
  return application;
}

/** Runs each command through the state machine without storing its events. */
function computePermissions(
  application: StoredApplication,
  village: LoadedVillage,
  actorId: string,
): Permissions {
  const base = { actorId, comment: null };
  const resumesOn = getCoveredRange(application).endDate;
  const approval = applyCommand(application, village, {
    ...base,
    type: 'decide',
    decision: 'approved',
  });
  const cancellation = applyCommand(application, village, { type: 'cancel', actorId });
  const earlyEnd = applyCommand(application, village, { ...base, type: 'end', resumesOn });
  return {
    canDecide: approval.refusal === null,
    canCancel: cancellation.refusal === null,
    canEnd: earlyEnd.refusal === null,
    decisionIsFinal: approval.events.some((event) => event.status === 'approved'),
  };
}

function listApprovals(leaveId: string, timeline: TimelineEntry[]): Approval[] {
  return timeline.flatMap(({ id, action, tier, actorId, comment, at }) => {
    const isDecision = action === 'approved' || action === 'rejected';
    if (!isDecision || !tier || !actorId) return [];
    return [{ id, leaveId, tier, approverId: actorId, decision: action, comment, at }];
  });
}

/** A Monitor sees no reason, comment or attachment. */
function redactDetail(detail: ApplicationDetail): ApplicationDetail {
  const timeline = detail.timeline.map((entry) => ({ ...entry, comment: null }));
  const approvals = listApprovals(detail.id, timeline);
  return { ...detail, reason: null, attachmentKeys: [], attachments: [], timeline, approvals };
}

export async function loadApplicationDetail(
  db: Queryable,
  actor: Actor,
  id: string,
  now: Date,
): Promise<ApplicationDetail> {
  const application = await requireApplication(db, actor, id, now);
  const village = await loadVillage(db, application.villageId, now);
  const timeline = await listTimeline(db, id);
  const deciders = listDeciders(village.approvers, application);
  const detail: ApplicationDetail = {
    ...toApplication(application),
    ...computePermissions(application, village, actor.id),
    workDays: await countWorkDays(db, application.userId, getCoveredRange(application)),
    attachments: await listAttachments(db, application.attachmentKeys),
    approvals: listApprovals(id, timeline),
    timeline,
    deciderNames: [...new Set(deciders.map((decider) => decider.fullName))],
  };
  const hasFullAccess = getRecordAccess(actor, application.userId, application) === 'full';
  return hasFullAccess ? detail : redactDetail(detail);
}
