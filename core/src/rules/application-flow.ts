import type { ErrorCode } from '../errors/catalog';
import type { IsoDate } from '../time';
import {
  getPendingTier,
  getResumableRange,
  listDeciders,
  type ApplicationEvent,
  type ApplicationState,
  type Decision,
} from './application-state';
import { findFinalityNote, listEligibleApprovers, selectRoute, type Approver } from './approvers';

interface DecideCommand {
  type: 'decide';
  actorId: string;
  decision: Decision;
  comment: string | null;
}

interface EndCommand {
  type: 'end';
  actorId: string;
  resumesOn: IsoDate;
  comment: string | null;
}

export type UserCommand = DecideCommand | EndCommand | { type: 'cancel'; actorId: string };
type ApplicationCommand = UserCommand | { type: 'submit' } | { type: 'reroute' };

/** The village that is responsible for the application, at the time of the command. */
export interface DecidingVillage {
  id: string;
  today: IsoDate;
  approvers: readonly Approver[];
}

/** A refused command has no events. */
interface FlowResult {
  events: ApplicationEvent[];
  refusal: ErrorCode | null;
}

type Change = Pick<ApplicationEvent, 'action'> & Partial<ApplicationEvent>;

function planSubmission({ userId }: ApplicationState, { approvers }: DecidingVillage): Change {
  const { tier, note } = selectRoute(approvers, userId, false);
  return { action: 'submitted', actorId: userId, status: `pending_${tier}`, note };
}

function planDecision(
  application: ApplicationState,
  { approvers }: DecidingVillage,
  { actorId, decision, comment }: DecideCommand,
): Change | ErrorCode {
  if (actorId === application.userId) return 'own_application';
  const tier = getPendingTier(application.status);
  if (!tier) return 'conflict';

  const decider = listDeciders(approvers, application).find(({ userId }) => userId === actorId);
  if (!decider) {
    const hasTier = approvers.some((item) => item.userId === actorId && item.tier === tier);
    if (hasTier) return 'named_by_applicant';
    return tier === 'head' ? 'conflict' : 'awaiting_secretary';
  }

  const change = { action: decision, actorId, tier, acting: decider.namedBy !== null, comment };
  if (decision === 'rejected' || tier === 'head') return { ...change, status: decision };
  const note = findFinalityNote(approvers, application.userId, actorId);
  return { ...change, note, status: note ? 'approved' : 'pending_head' };
}

function planCancellation(application: ApplicationState, actorId: string): Change | ErrorCode {
  if (actorId !== application.userId) return 'forbidden';
  if (!getPendingTier(application.status)) return 'conflict';
  return { action: 'cancelled', actorId, status: 'cancelled' };
}

function planEarlyEnd(
  application: ApplicationState,
  { approvers, today }: DecidingVillage,
  { actorId, resumesOn, comment }: EndCommand,
): Change | ErrorCode {
  const { tier } = selectRoute(approvers, application.userId, true);
  const finalApprovers = listEligibleApprovers(approvers, application.userId, tier);
  const approver = finalApprovers.find(({ userId }) => userId === actorId);
  if (!approver || application.kind !== 'leave') return 'forbidden';
  if (application.status !== 'approved') return 'conflict';

  const range = getResumableRange(application, today);
  if (!range || resumesOn < range.startDate || resumesOn > range.endDate) {
    return 'invalid_resume_date';
  }
  return { action: 'ended', actorId, tier, acting: approver.namedBy !== null, comment, resumesOn };
}

function planReroute(application: ApplicationState, village: DecidingVillage): Change | null {
  const isTransfer = village.id !== application.villageId;
  const currentTier = getPendingTier(application.status);
  if (!currentTier) return isTransfer ? { action: 'transferred' } : null;

  const route = selectRoute(village.approvers, application.userId, application.hasFirstApproval);
  const change = { status: `pending_${route.tier}`, note: route.note } as const;
  if (isTransfer) return { ...change, action: 'transferred' };
  // A new Secretary does not take back an application that the Head can decide.
  const staysWithHead =
    currentTier === 'head' && listDeciders(village.approvers, application).length > 0;
  return staysWithHead || route.tier === currentTier ? null : { ...change, action: 'rerouted' };
}

function planChange(
  application: ApplicationState,
  village: DecidingVillage,
  command: ApplicationCommand,
): Change | ErrorCode | null {
  switch (command.type) {
    case 'submit':
      return planSubmission(application, village);
    case 'decide':
      return planDecision(application, village, command);
    case 'cancel':
      return planCancellation(application, command.actorId);
    case 'end':
      return planEarlyEnd(application, village, command);
    case 'reroute':
      return planReroute(application, village);
  }
}

/** The state machine of leave and corrections: the events that `command` causes, or its refusal. */
export function applyCommand(
  application: ApplicationState,
  village: DecidingVillage,
  command: ApplicationCommand,
): FlowResult {
  const change = planChange(application, village, command);
  if (typeof change === 'string') return { events: [], refusal: change };

  const status = change?.status ?? application.status;
  const defaults = {
    actorId: null,
    tier: null,
    acting: false,
    note: null,
    comment: null,
    status,
    villageId: village.id,
    resumesOn: application.resumesOn,
  };
  const events: ApplicationEvent[] = change ? [{ ...defaults, ...change }] : [];

  const deciders = listDeciders(village.approvers, { ...application, status });
  const isBlocked = getPendingTier(status) !== null && deciders.length === 0;
  // A change moves the application out of the queue in which it was blocked.
  const wasBlocked = application.blocked && change === null;
  if (isBlocked !== wasBlocked) {
    events.push({ ...defaults, action: isBlocked ? 'blocked' : 'unblocked' });
  }
  return { events, refusal: null };
}
