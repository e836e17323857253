import { idSchema, timestampSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import type {
  MockAttemptGroup,
  ReviewListQuery,
  SecurityEvent,
  SecurityEventQuery,
} from '@tapak/core/api/review';
import type { CheckTarget } from '@tapak/core/rules/review';
import { getFirstDate, type IsoMonth } from '@tapak/core/time';
import { z } from 'zod';
import { prepareStatement, type Queryable } from '../../db/database';
import { toIsoSql } from '../../db/sql-fragments';
import { createPage, decodeCursor } from '../../http/paging';
import { createPersonLabelSql } from '../../records/person-label';
import { createVillagesSql, type RegionKey } from '../../records/region-villages';

// The events of region $1 in the office's month that begins on date $2. A null $2 is every month.
// The BETWEEN range holds that month in every zone, and is the part that an index can serve.
function createEventsSql(villagesSql = 'villages_in($1)'): string {
  return `
    SELECT e.*, v.timezone, r.id AS review_id
    FROM ${villagesSql} v
    JOIN security_events e ON e.village_id = v.id
    LEFT JOIN security_event_reviews r ON r.security_event_id = e.id
    WHERE e.at BETWEEN coalesce($2::timestamp - interval '1 day', '-infinity')
        AND coalesce($2 + interval '1 month', 'infinity')
      AND ($2 IS NULL OR date_trunc('month', e.at AT TIME ZONE v.timezone) = $2)`;
}

const instantSchema = timestampSchema.transform((timestamp) => new Date(timestamp));
const eventCursorSchema = z.tuple([instantSchema, idSchema]);
const groupCursorSchema = z.tuple([instantSchema, idSchema, idSchema]);

export async function listSecurityEvents(
  db: Queryable,
  regionId: string,
  { userId, month, cursor, limit }: SecurityEventQuery,
): Promise<Page<SecurityEvent>> {
  const [lastAt, lastId] = decodeCursor(cursor, eventCursorSchema) ?? [];
  const events = await db.query<SecurityEvent>(
    `SELECT page.id, label.*, page.kind, page.source, page.lat, page.lng, page.accuracy_m,
       page.mocked, page.mock_apps, page.at, page.timezone, (
         SELECT json_build_object('id', r.id, 'action', 'checked', 'note', r.note,
           'reviewerId', u.id, 'reviewerName', u.full_name, 'at', ${toIsoSql('r.at')})
         FROM security_event_reviews r JOIN users u ON u.id = r.reviewer_id
         WHERE r.id = page.review_id
       ) AS review
     FROM (
       SELECT * FROM (${createEventsSql()}) event
       WHERE ($3::uuid IS NULL OR user_id = $3) AND ($4::timestamptz IS NULL OR (at, id) < ($4, $5))
       ORDER BY at DESC, id DESC LIMIT $6
     ) page
     CROSS JOIN ${createPersonLabelSql('page.user_id', 'page.village_id', 'page.at')}
     ORDER BY page.at DESC, page.id DESC`,
    [regionId, month && getFirstDate(month), userId, lastAt, lastId, limit + 1],
  );
  return createPage(events, limit, (event) => [event.at, event.id]);
}

export async function listMockAttemptGroups(
  db: Queryable,
  regionId: string,
  { month, uncheckedOnly, cursor, limit }: ReviewListQuery,
): Promise<Page<MockAttemptGroup>> {
  const [lastAt, lastUserId, lastVillageId] = decodeCursor(cursor, groupCursorSchema) ?? [];
  const groups = await db.query<MockAttemptGroup>(
    `SELECT label.*, page.attempt_count, page.unchecked_count, page.last_at, page.timezone
     FROM (
       SELECT * FROM (
         SELECT user_id, village_id, timezone, max(at) AS last_at, count(*) AS attempt_count,
           count(*) FILTER (WHERE review_id IS NULL) AS unchecked_count
         FROM (${createEventsSql()}) event GROUP BY user_id, village_id, timezone
       ) attempts
       WHERE (NOT $3 OR unchecked_count > 0)
         AND ($4::timestamptz IS NULL OR (last_at, user_id, village_id) < ($4, $5, $6))
       ORDER BY last_at DESC, user_id DESC, village_id DESC LIMIT $7
     ) page
     CROSS JOIN ${createPersonLabelSql('page.user_id', 'page.village_id', 'page.last_at')}
     ORDER BY page.last_at DESC, page.user_id DESC, page.village_id DESC`,
    [regionId, getFirstDate(month), uncheckedOnly, lastAt, lastUserId, lastVillageId, limit + 1],
  );
  return createPage(groups, limit, (group) => [group.lastAt, group.userId, group.villageId]);
}

export async function countUncheckedAttemptsByVillage(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<Map<string, number>> {
  const rows = await db.query<{ villageId: string; attemptCount: number }>(
    prepareStatement(`SELECT village_id, count(*) AS attempt_count
     FROM (${createEventsSql(createVillagesSql(region))}) event
     WHERE review_id IS NULL GROUP BY village_id`),
    [region.id, getFirstDate(month)],
  );
  return new Map(rows.map((row) => [row.villageId, row.attemptCount]));
}

/** Undefined where the event does not exist or is outside `regionId`. */
export async function findCheckTarget(
  db: Queryable,
  regionId: string,
  eventId: string,
): Promise<(CheckTarget & { villageId: string }) | undefined> {
  const [target] = await db.query<CheckTarget & { villageId: string }>(
    `SELECT user_id, village_id, review_id IS NULL AS needs_check
     FROM (${createEventsSql()}) event WHERE id = $3`,
    [regionId, null, eventId],
  );
  return target;
}
