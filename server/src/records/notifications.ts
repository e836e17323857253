import type { NotificationEvent } from '@tapak/core/api/notifications';
import type { Transaction } from '../context';
import { prepareStatement } from '../db/database';
import { NOTIFICATION_MAIL_JOB, type NotificationMailJob } from './mail-job';

export type NewNotification = NotificationEvent & { userId: string };

/**
 * Stores notifications in the transaction of the change that they report, and queues one mail
 * for each recipient with an address.
 */
export async function sendNotifications(
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const mailJobs = await tx.query<NotificationMailJob>(
    prepareStatement(`WITH stored AS (
       INSERT INTO notifications (user_id, kind, params, application_id, date, at)
       SELECT (n->>'userId')::uuid, n->>'kind', n - 'userId' - 'kind', (n->>'applicationId')::uuid,
         (n->>'date')::date, $2
       FROM jsonb_array_elements($1) AS n
       RETURNING id, user_id
     )
     SELECT stored.user_id, json_agg(stored.id) AS notification_ids
     FROM stored WHERE (SELECT email FROM users WHERE id = stored.user_id) IS NOT NULL
     GROUP BY stored.user_id`),
    [JSON.stringify(notifications), tx.now()],
  );
  await tx.enqueueJobs(NOTIFICATION_MAIL_JOB, mailJobs);
}
