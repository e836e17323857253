import { addDays, getLaterDate, type IsoDate } from '../time';
import { listEligibleApprovers, type Approver, type RouteNote } from './approvers';
import type { DateRange } from './facts';
import { TIERS, type Tier } from './scope';

export const APPLICATION_KINDS = ['leave', 'correction'] as const;
export type ApplicationKind = (typeof APPLICATION_KINDS)[number];

export const APPLICATION_STATUSES = [
  'pending_secretary',
  'pending_head',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const DECISIONS = ['approved', 'rejected'] as const;
export type Decision = (typeof DECISIONS)[number];

export const EVENT_ACTIONS = [
  'submitted',
  ...DECISIONS,
  'cancelled',
  'ended',
  'rerouted',
  'transferred',
  'blocked',
  'unblocked',
] as const;
export type EventAction = (typeof EVENT_ACTIONS)[number];

/** What the approval flow needs to know of leave or a correction. */
export interface ApplicationState extends DateRange {
  kind: ApplicationKind;
  userId: string;
  status: ApplicationStatus;
  villageId: string;
  /** The first date no longer covered, once approved leave has been ended early. */
  resumesOn: IsoDate | null;
  /** It is pending, and nobody may decide it. */
  blocked: boolean;
  hasFirstApproval: boolean;
}

/** One change of an application. `status`, `villageId` and `resumesOn` are the values after it. */
export interface ApplicationEvent extends Pick<
  ApplicationState,
  'status' | 'villageId' | 'resumesOn'
> {
  action: EventAction;
  /** Null for a change that follows from postings or acting terms. */
  actorId: string | null;
  tier: Tier | null;
  acting: boolean;
  note: RouteNote | null;
  comment: string | null;
}

/** The tier whose queue holds an application in `status`; null once it is no longer pending. */
export function getPendingTier(status: ApplicationStatus): Tier | null {
  return TIERS.find((tier) => status === `pending_${tier}`) ?? null;
}

/** The approvers in whose queue the application is. */
export function listDeciders<Item extends Approver>(
  approvers: readonly Item[],
  { userId, status }: Pick<ApplicationState, 'userId' | 'status'>,
): Item[] {
  const tier = getPendingTier(status);
  return tier ? listEligibleApprovers(approvers, userId, tier) : [];
}

type CoveredDates = Pick<ApplicationState, 'startDate' | 'endDate' | 'resumesOn'>;

/** The dates left after an early end. `endDate` is before `startDate` where none is left. */
export function getCoveredRange({ startDate, endDate, resumesOn }: CoveredDates): DateRange {
  return { startDate, endDate: resumesOn ? addDays(resumesOn, -1) : endDate };
}

/** The dates on which an early end may make work resume; null where no covered date is left. */
export function getResumableRange(application: CoveredDates, today: IsoDate): DateRange | null {
  const startDate = getLaterDate(application.startDate, today);
  const { endDate } = getCoveredRange(application);
  return startDate <= endDate ? { startDate, endDate } : null;
}
