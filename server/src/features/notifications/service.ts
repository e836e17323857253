import type { InboxSummary, Notification } from '@tapak/core/api/notifications';
import type { Page, PageQuery } from '@tapak/core/api/paging';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { composeNotificationText, type ReaderLocale } from './compose-text';
import {
  countNotifications,
  setReadFlag,
  setReadFlagsThrough,
  listNotificationRows,
  type NotificationRow,
} from './queries';

interface Reader extends ReaderLocale {
  id: string;
}

function toNotification(row: NotificationRow, reader: Reader): Notification {
  const { id, userId, leaveId, read, at, event } = row;
  return { id, userId, ...composeNotificationText(event, reader), leaveId, read, at, event };
}

export async function listNotifications(
  db: Queryable,
  reader: Reader,
  query: PageQuery,
): Promise<Page<Notification>> {
  const rows = await listNotificationRows(db, reader.id, {
    limit: query.limit + 1,
    beforeSequence: decodeCursor(query.cursor, z.int()),
  });
  const { items, next } = createPage(rows, query.limit, (row) => row.sequence);
  return { items: items.map((row) => toNotification(row, reader)), next };
}

export async function loadInboxSummary(db: Queryable, reader: Reader): Promise<InboxSummary> {
  const counts = await countNotifications(db, reader.id);
  const [latestRow] = await listNotificationRows(db, reader.id, { limit: 1 });
  return { ...counts, latest: latestRow ? toNotification(latestRow, reader) : null };
}

export async function markNotificationRead(
  db: Queryable,
  reader: Reader,
  id: string,
): Promise<Notification> {
  const row = await setReadFlag(db, reader.id, id);
  if (!row) throw new ApiError('not_found');
  return toNotification(row, reader);
}

export async function markAllNotificationsRead(
  db: Queryable,
  reader: Reader,
  throughId?: string,
): Promise<InboxSummary> {
  const newestRow = throughId ? await setReadFlag(db, reader.id, throughId) : null;
  if (throughId && !newestRow) throw new ApiError('not_found');
  await setReadFlagsThrough(db, reader.id, newestRow?.sequence ?? null);
  return loadInboxSummary(db, reader);
}
