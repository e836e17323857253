import { createTextSchema, idSchema } from '@tapak/core/api/fields';
import {
  READINESS_CHECKS,
  type Readiness,
  type ReadinessCheck,
  type ReadinessGap,
} from '@tapak/core/api/onboarding';
import type { Page, PageQuery } from '@tapak/core/api/paging';
import { z } from 'zod';
import { queryOne, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import { getActorToday, type Actor } from '../../../records/sessions';

// $1 is the regency and $2 the current instant. Each subject has the columns of a ReadinessGap.
const SUBJECTS = `
  WITH person AS NOT MATERIALIZED (
    SELECT u.id, u.full_name AS name, u.village_id, u.village_name, u.subdistrict_name,
      u.subdistrict_id, u.role, u.schedule_id
    FROM users_at($2) u WHERE u.regency_id = $1 AND u.active
  ), staff AS (
    SELECT village_id, count(*) AS staff_count, bool_or(role = 'head') AS has_head,
      bool_or(role = 'secretary') AS has_secretary
    FROM person GROUP BY village_id
  ), village AS (
    SELECT v.id, v.name, v.id AS village_id, v.name AS village_name, s.name AS subdistrict_name,
      o.id IS NOT NULL AS has_pin, o.starts_on IS NOT NULL AS has_start_date,
      v.id IN (SELECT village_id FROM default_schedule_versions) AS has_schedule,
      staff.has_head IS TRUE AS has_head, staff.has_secretary IS TRUE AS has_secretary,
      staff.staff_count
    FROM villages_in($1) v
    JOIN regions s ON s.id = v.parent_id
    LEFT JOIN offices o ON o.village_id = v.id
    LEFT JOIN staff ON staff.village_id = v.id
  ), subdistrict AS (
    SELECT id, name, village_id, NULL AS village_name, name AS subdistrict_name
    FROM regions WHERE parent_id = $1
  )`;

const GAPS: Record<ReadinessCheck, string> = {
  pin: 'village WHERE NOT has_pin',
  schedule: 'village WHERE NOT has_schedule',
  start_date: 'village WHERE NOT has_start_date',
  head: 'village WHERE NOT has_head',
  secretary: 'village WHERE NOT has_secretary',
  monitor: `subdistrict WHERE id NOT IN (SELECT subdistrict_id FROM person WHERE role = 'monitor')`,
  staff_schedule: `person WHERE schedule_id IS NULL
    AND village_id IN (SELECT id FROM village WHERE NOT has_schedule)`,
  sign_in: `person WHERE village_id IS NOT NULL
    AND id IN (SELECT id FROM users WHERE regency_id = $1 AND first_sign_in_at IS NULL)`,
};

const GAP_COUNTS = READINESS_CHECKS.map(
  (check) => `'${check}', (SELECT count(*) FROM ${GAPS[check]})`,
).join(', ');
const SORT_KEY = `subdistrict_name, coalesce(village_name, ''), name, id`;
const nameKeySchema = createTextSchema(0, 200);
const sortKeySchema = z.tuple([nameKeySchema, nameKeySchema, nameKeySchema, idSchema]);

export function loadReadiness(db: Queryable, actor: Actor): Promise<Readiness> {
  const currentYear = Number(getActorToday(actor).slice(0, 4));
  return queryOne(
    db,
    `${SUBJECTS}
     SELECT (SELECT count(*) FROM subdistrict) AS subdistrict_count,
       (SELECT count(*) FROM village) AS village_count,
       (SELECT count(*) FROM village
         WHERE has_start_date AND has_schedule AND has_head AND has_secretary) AS ready_village_count,
       (SELECT coalesce(sum(staff_count), 0) FROM village) AS staff_count,
       (SELECT count(*) FROM pin_proposals JOIN village USING (village_id)
         WHERE status = 'pending') AS pending_pin_count,
       json_build_object(${GAP_COUNTS}) AS gap_counts,
       (SELECT json_agg(json_build_object('year', year, 'holidayCount', (
           SELECT count(*) FROM holidays
           WHERE region_id = $1 AND withdrawn_at IS NULL AND extract(year FROM date) = year)))
         FROM generate_series($3::integer, $3 + 1) AS year) AS holiday_years`,
    [actor.regencyId, actor.serverTime, currentYear],
  );
}

export async function listGaps(
  db: Queryable,
  actor: Actor,
  check: ReadinessCheck,
  { cursor, limit }: PageQuery,
): Promise<Page<ReadinessGap>> {
  const sortKey = decodeCursor(cursor, sortKeySchema) ?? [null, null, null, null];
  const gaps = await db.query<ReadinessGap>(
    `${SUBJECTS}
     SELECT id, name, village_id, village_name, subdistrict_name
     FROM ${GAPS[check]} AND ($7::uuid IS NULL OR (${SORT_KEY}) > ($4, $5, $6, $7))
     ORDER BY ${SORT_KEY} LIMIT $3`,
    [actor.regencyId, actor.serverTime, limit + 1, ...sortKey],
  );
  return createPage(gaps, limit, (gap) => [
    gap.subdistrictName,
    gap.villageName ?? '',
    gap.name,
    gap.id,
  ]);
}
