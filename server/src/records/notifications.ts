import type { IsoDate } from '@tapak/core/time';
import type { Transaction } from '../context';

export interface NewNotification {
  userId: string;
  kind: 'absence' | 'missing_out_tap';
  /** The day that the notification opens. */
  date: IsoDate;
}

/** Stores notifications in the transaction of the change that they report. */
export async function sendNotifications(
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await tx.query(
    `INSERT INTO notifications (user_id, kind, params, date, at)
     SELECT n."userId", n.kind, '{}', n.date, $2
     FROM json_to_recordset($1) AS n("userId" uuid, kind text, date date)`,
    [JSON.stringify(notifications), tx.now()],
  );
}
