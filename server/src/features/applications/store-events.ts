import {
  listDeciders,
  type ApplicationEvent,
  type EventAction,
} from '@tapak/core/rules/application-state';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../context';
import { appendRecord } from '../../records/chain';
import { sendNotifications, type NewNotification } from '../../records/notifications';
import { APPLICATION_EVENTS } from './chained-tables';
import { listAdministratorIds, type StoredApplication } from './queries';
import type { LoadedVillage } from './villages';

type ApplicationNotification = Extract<NewNotification, { applicationId: string }>;
type Recipient = Pick<ApplicationNotification, 'userId' | 'kind'>;

const APPLICANT_NOTIFICATION_KINDS: Partial<Record<EventAction, Recipient['kind']>> = {
  approved: 'application_approved',
  rejected: 'application_rejected',
  cancelled: 'application_cancelled',
  ended: 'leave_ended_early',
  rerouted: 'application_rerouted',
  transferred: 'application_rerouted',
};

function findApplicantKind({ action, status }: ApplicationEvent): Recipient['kind'] | undefined {
  if (action === 'approved' && status === 'pending_head') return 'application_first_approved';
  // Approved leave that follows a transfer changes nothing for the applicant.
  if (action === 'transferred' && status === 'approved') return undefined;
  return APPLICANT_NOTIFICATION_KINDS[action];
}

async function listRecipients(
  tx: Transaction,
  application: StoredApplication,
  village: LoadedVillage,
  event: ApplicationEvent,
): Promise<Recipient[]> {
  if (event.action === 'blocked') {
    const administratorIds = await listAdministratorIds(tx, application.regencyId, tx.now());
    return administratorIds.map((userId) => ({ userId, kind: 'approver_needed' }));
  }
  const deciders = listDeciders(village.approvers, { ...application, status: event.status });
  const deciderIds = new Set(deciders.map((decider) => decider.userId));
  const recipients = [...deciderIds].map((userId): Recipient => ({
    userId,
    kind: 'application_waiting',
  }));
  const kind = findApplicantKind(event);
  return kind ? [{ userId: application.userId, kind }, ...recipients] : recipients;
}

/**
 * The only writer of an application's mutable columns. It chains each event and notifies everyone
 * concerned. The caller holds the applicant's village locks.
 */
export async function storeEvents(
  tx: Transaction,
  application: StoredApplication,
  village: LoadedVillage,
  events: ApplicationEvent[],
): Promise<void> {
  for (const [index, event] of events.entries()) {
    await appendRecord(tx, event.villageId, APPLICATION_EVENTS, {
      id: randomUUID(),
      application_id: application.id,
      version: application.version + index + 1,
      action: event.action,
      actor_id: event.actorId,
      tier: event.tier,
      acting: event.acting,
      note: event.note,
      comment: event.comment,
      status: event.status,
      village_id: event.villageId,
      resumes_on: event.resumesOn,
      at: tx.now(),
    });
    await tx.query(
      'UPDATE applications SET status = $2, village_id = $3, resumes_on = $4 WHERE id = $1',
      [application.id, event.status, event.villageId, event.resumesOn],
    );
    const recipients = await listRecipients(tx, application, village, event);
    await sendNotifications(
      tx,
      recipients.map((recipient) => ({
        ...recipient,
        applicationId: application.id,
        applicationKind: application.kind,
        applicantName: application.applicantName,
        villageId: event.villageId,
        startDate: application.startDate,
        endDate: application.endDate,
      })),
    );
  }
}
