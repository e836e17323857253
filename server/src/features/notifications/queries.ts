import type { InboxSummary, Notification } from '@tapak/core/api/notifications';
import { queryOne, type Queryable } from '../../db/database';

export type NotificationRow = Omit<Notification, 'title' | 'body'> & { sequence: number };

const COLUMNS = `id, sequence, user_id, application_id AS leave_id, read, at,
  params || jsonb_build_object('kind', kind) AS event`;

/** Newest first. */
export function selectNotifications(
  db: Queryable,
  userId: string,
  filter: { limit: number; beforeSequence?: number | null; unreadOnly?: boolean },
): Promise<NotificationRow[]> {
  return db.query<NotificationRow>(
    `SELECT ${COLUMNS} FROM notifications
     WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2) AND NOT (read AND $3)
     ORDER BY sequence DESC LIMIT $4`,
    [userId, filter.beforeSequence, filter.unreadOnly ?? false, filter.limit],
  );
}

export function countNotifications(
  db: Queryable,
  userId: string,
): Promise<Omit<InboxSummary, 'latest'>> {
  return queryOne(
    db,
    {
      name: 'count-notifications',
      text: `SELECT count(*) AS total_count, count(*) FILTER (WHERE NOT read) AS unread_count
             FROM notifications WHERE user_id = $1`,
    },
    [userId],
  );
}

/** Returns undefined if `id` is not a notification of `userId`. */
export async function markNotificationRead(
  db: Queryable,
  userId: string,
  id: string,
): Promise<NotificationRow | undefined> {
  const [row] = await db.query<NotificationRow>(
    `UPDATE notifications SET read = true WHERE id = $2 AND user_id = $1 RETURNING ${COLUMNS}`,
    [userId, id],
  );
  return row;
}

/** A null `throughSequence` marks all of the user's notifications. */
export async function markNotificationsReadThrough(
  db: Queryable,
  userId: string,
  throughSequence: number | null,
): Promise<void> {
  await db.query(
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND NOT read AND ($2::bigint IS NULL OR sequence <= $2)`,
    [userId, throughSequence],
  );
}
