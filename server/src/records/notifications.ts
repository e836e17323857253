import type { NotificationEvent } from '@tapak/core/api/notifications';
import type { Transaction } from '../context';

export type NewNotification = NotificationEvent & { userId: string };

/** Stores notifications in the transaction of the change that they report. */
export async function sendNotifications(
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await tx.query(
    `INSERT INTO notifications (user_id, kind, params, application_id, date, at)
     SELECT (n->>'userId')::uuid, n->>'kind', n - 'userId' - 'kind', (n->>'applicationId')::uuid,
       (n->>'date')::date, $2
     FROM jsonb_array_elements($1) AS n`,
    [JSON.stringify(notifications), tx.now()],
  );
}
