import type { TodayEntry, TodayListQuery } from '@tapak/core/api/dashboard';
import { createTextSchema, idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import { groupByKey } from '@tapak/core/grouping';
import { CATEGORY_STATUSES, type LiveStatusGroup } from '@tapak/core/rules/today-counts';
import { truncateToMinute } from '@tapak/core/time';
import { z } from 'zod';
import { prepareStatement, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { createPersonLabelSql } from '../../records/person-label';
import { createVillagesSql, type RegionKey } from '../../records/region-villages';

// Each person's current day in region $1 at minute $2: last night's shift until it ends, and
// otherwise the date at their office. An in-tap made at $2 would belong to the same day.
// OFFSET 0 keeps each lateral subquery an index lookup. As a plain join, it is several times slower.
function createCurrentDaysSql(region: RegionKey): string {
  return `
  WITH village AS (
    SELECT id, ($2::timestamptz AT TIME ZONE timezone)::date AS today
    FROM ${createVillagesSql(region)}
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
}

const cursorSchema = z.tuple([createTextSchema(0, 500), idSchema]);

function getCurrentMinute(now: Date): Date {
  return new Date(truncateToMinute(now.getTime()));
}

export async function countLiveStatusesByVillage(
  db: Queryable,
  region: RegionKey,
  now: Date,
): Promise<Map<string, LiveStatusGroup[]>> {
  const groups = await db.query<LiveStatusGroup & { villageId: string }>(
    prepareStatement(`SELECT village_id, live_status, count(*) AS person_count
     FROM (${createCurrentDaysSql(region)}) day GROUP BY village_id, live_status`),
    [region.id, getCurrentMinute(now)],
  );
  return groupByKey(groups, (group) => group.villageId);
}

export async function listTodayEntries(
  db: Queryable,
  region: RegionKey,
  { category, cursor, limit }: TodayListQuery,
  now: Date,
): Promise<Page<TodayEntry>> {
  const [lastName, lastId] = decodeCursor(cursor, cursorSchema) ?? [];
  const entries = await db.query<TodayEntry>(
    `SELECT label.*, page.date, page.timezone, page.late_min, page.leave_type, page.excused,
       page.starts_at, tap.server_time AS in_at, tap.selfie_key
     FROM (
       SELECT day.* FROM (${createCurrentDaysSql(region)}) day JOIN users u ON u.id = day.user_id
       WHERE day.live_status = ANY($3) AND ($4::text IS NULL OR (u.full_name, u.id) > ($4, $5))
       ORDER BY u.full_name, u.id LIMIT $6
     ) page
     CROSS JOIN ${createPersonLabelSql('page.user_id', 'page.village_id', '$2')}
     LEFT JOIN taps tap ON tap.id = page.in_tap_id
       AND NOT EXISTS (SELECT FROM disallowed_taps WHERE tap_id = page.in_tap_id)
     ORDER BY label.full_name, label.user_id`,
    [region.id, getCurrentMinute(now), CATEGORY_STATUSES[category], lastName, lastId, limit + 1],
  );
  return createPage(entries, limit, (entry) => [entry.fullName, entry.userId]);
}
