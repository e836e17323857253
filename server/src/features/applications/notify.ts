import {
  listDeciders,
  type ApplicationEvent,
  type EventAction,
} from '@tapak/core/rules/application-state';
import type { Transaction } from '../../context';
import { listAdminIds } from '../../records/approvers';
import { sendNotifications, type NewNotification } from '../../records/notifications';
import type { StoredApplication } from './queries';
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
    const adminIds = await listAdminIds(tx, application.regencyId, tx.now());
    return adminIds.map((userId) => ({ userId, kind: 'approver_needed' }));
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

/** Keeps the unread badge from counting requests on which nobody can act any more. */
async function markActionRequestsRead(tx: Transaction, applicationId: string): Promise<void> {
  await tx.query(
    `UPDATE notifications SET read = true
     WHERE application_id = $1 AND NOT read AND kind IN ('application_waiting', 'approver_needed')`,
    [applicationId],
  );
}

/** Notifies everyone whom `event` concerns. It supersedes the application's earlier requests. */
export async function sendEventNotifications(
  tx: Transaction,
  application: StoredApplication,
  village: LoadedVillage,
  event: ApplicationEvent,
): Promise<void> {
  await markActionRequestsRead(tx, application.id);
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
      resumesOn: event.resumesOn,
    })),
  );
}
