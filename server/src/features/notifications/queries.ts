import type { InboxSummary, Notification } from '@tapak/core/api/notifications';
import { prepareStatement, queryOne, type Queryable } from '../../db/database';
import type { ReaderLocale } from './compose-text';

export type NotificationRow = Omit<Notification, 'title' | 'body'> & { sequence: number };

const COLUMNS = `id, sequence, user_id, application_id AS leave_id, read, at,
  params || jsonb_build_object('kind', kind) AS event`;

/** Newest first. */
export function listNotificationRows(
  db: Queryable,
  userId: string,
  filter: { limit: number; beforeSequence?: number | null },
): Promise<NotificationRow[]> {
  return db.query<NotificationRow>(
    `SELECT ${COLUMNS} FROM notifications
     WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC LIMIT $3`,
    [userId, filter.beforeSequence, filter.limit],
  );
}

export function countNotifications(
  db: Queryable,
  userId: string,
): Promise<Omit<InboxSummary, 'latest'>> {
  return queryOne(
    db,
    prepareStatement(`SELECT count(*) AS total_count, count(*) FILTER (WHERE NOT read) AS unread_count
             FROM notifications WHERE user_id = $1`),
    [userId],
  );
}

/** Returns null if `id` is not a notification of `userId`. */
export async function setReadFlag(
  db: Queryable,
  userId: string,
  id: string,
): Promise<NotificationRow | null> {
  const [row] = await db.query<NotificationRow>(
    `UPDATE notifications SET read = true WHERE id = $2 AND user_id = $1 RETURNING ${COLUMNS}`,
    [userId, id],
  );
  return row ?? null;
}

/** A null `throughSequence` marks all of the user's notifications. */
export async function setReadFlagsThrough(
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

/** Oldest first. */
export function listNotificationRowsByIds(
  db: Queryable,
  ids: string[],
): Promise<NotificationRow[]> {
  return db.query<NotificationRow>(
    `SELECT ${COLUMNS} FROM notifications WHERE id = ANY($1) ORDER BY sequence`,
    [ids],
  );
}

export interface MailRecipient extends ReaderLocale {
  email: string;
  fullName: string;
}

/** Returns null for a user who is deactivated, has no address, or has the toggle off. */
export async function findMailRecipient(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<MailRecipient | null> {
  const [recipient] = await db.query<MailRecipient>(
    prepareStatement(`SELECT u.email, u.full_name, account.language, settings.terms
             FROM users_at($2) u
             JOIN users account ON account.id = u.id
             JOIN regency_settings settings ON settings.regency_id = u.regency_id
             WHERE u.id = $1 AND u.active AND u.email IS NOT NULL AND account.notifications_enabled`),
    [userId, now],
  );
  return recipient ?? null;
}
