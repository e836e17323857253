import type { TodayEntry, TodayListQuery } from '@tapak/core/api/dashboard';
import { createTextSchema, idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import { groupByKey } from '@tapak/core/grouping';
import { CATEGORY_STATUSES, type LiveStatusGroup } from '@tapak/core/rules/today-counts';
import { truncateToMinute } from '@tapak/core/time';
import { z } from 'zod';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { createPersonLabelSql } from '../../records/person-label';

// Each person's current day in region $1 at minute $2: last night's shift until it ends, and
// otherwise the date at their office. An in-tap made at $2 would belong to the same day.
// OFFSET 0 keeps each lateral subquery an index lookup. As a plain join, it is several times slower.
const CURRENT_DAYS = `
  WITH village AS (
    SELECT id, ($2::timestamptz AT TIME ZONE z.timezone)::date AS today
    FROM villages_in($1) JOIN zoned_regions z USING (id)
  ), overnight AS (
    SELECT d.* FROM village v, LATERAL (
      SELECT * FROM daily_records
      WHERE village_id = v.id AND date = v.today - 1 AND NOT closed AND ends_at > $2 OFFSET 0
    ) d
  ), current_day AS (
    SELECT * FROM overnight
    UNION ALL
    SELECT d.* FROM village v, LATERAL (
      SELECT * FROM daily_records WHERE village_id = v.id AND date = v.today OFFSET 0
    ) d
    WHERE d.user_id NOT IN (SELECT user_id FROM overnight)
  )
  SELECT *, coalesce(status::text, CASE WHEN late_after < $2 THEN 'absent' ELSE 'not_yet' END)
    AS live_status
  FROM current_day`;

const cursorSchema = z.tuple([createTextSchema(0, 500), idSchema]);

function getCurrentMinute(now: Date): Date {
  return new Date(truncateToMinute(now.getTime()));
}

export async function countLiveStatusesByVillage(
  db: Queryable,
  regionId: string,
  now: Date,
): Promise<Map<string, LiveStatusGroup[]>> {
  const groups = await db.query<LiveStatusGroup & { villageId: string }>(
    `SELECT village_id, live_status, count(*) AS person_count
     FROM (${CURRENT_DAYS}) day GROUP BY village_id, live_status`,
    [regionId, getCurrentMinute(now)],
  );
  return groupByKey(groups, (group) => group.villageId);
}

export async function listTodayEntries(
  db: Queryable,
  regionId: string,
  { category, cursor, limit }: TodayListQuery,
  now: Date,
): Promise<Page<TodayEntry>> {
  const [lastName, lastId] = decodeCursor(cursor, cursorSchema) ?? [];
  const entries = await db.query<TodayEntry>(
    `SELECT label.*, page.date, page.timezone, page.late_min, page.leave_type, page.excused,
       page.starts_at, tap.server_time AS in_at, tap.selfie_key
     FROM (
       SELECT day.* FROM (${CURRENT_DAYS}) day JOIN users u ON u.id = day.user_id
       WHERE day.live_status = ANY($3) AND ($4::text IS NULL OR (u.full_name, u.id) > ($4, $5))
       ORDER BY u.full_name, u.id LIMIT $6
     ) page
     CROSS JOIN ${createPersonLabelSql('page.user_id', 'page.village_id', '$2')}
     LEFT JOIN taps tap ON tap.id = page.in_tap_id
       AND NOT EXISTS (SELECT FROM disallowed_taps WHERE tap_id = page.in_tap_id)
     ORDER BY label.full_name, label.user_id`,
    [regionId, getCurrentMinute(now), CATEGORY_STATUSES[category], lastName, lastId, limit + 1],
  );
  return createPage(entries, limit, (entry) => [entry.fullName, entry.userId]);
}
