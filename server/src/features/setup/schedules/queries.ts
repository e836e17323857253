import { idSchema } from '@tapak/core/api/fields';
import type { VillageSettingsQuery } from '@tapak/core/api/offices';
import type { Page } from '@tapak/core/api/paging';
import { regionNameSchema } from '@tapak/core/api/regions';
import type { Schedule, ScheduleVersion } from '@tapak/core/api/schedules';
import { selectVersion } from '@tapak/core/rules/effective-dates';
import type { IsoDate } from '@tapak/core/time';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import { toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';

type ScheduleRow = Omit<Schedule, keyof ScheduleVersion> & { today: IsoDate };

/** Each village's most recent choice of default schedule. */
export const LATEST_DEFAULTS = `SELECT DISTINCT ON (village_id) * FROM default_schedule_versions
  ORDER BY village_id, sequence DESC`;

// $1 is the regency's id and $2 the current time.
const SELECT_SCHEDULES = `
  SELECT s.id, s.village_id, s.name, v.name AS village_name, subdistrict.name AS subdistrict_name,
    ($2::timestamptz AT TIME ZONE v.timezone)::date AS today,
    chosen.schedule_id IS NOT NULL AS is_default, chosen.effective_from AS default_from,
    array_to_json(ARRAY(
      SELECT DISTINCT ON (effective_from) json_build_object('effectiveFrom', effective_from,
        'workDays', work_days, 'startTime', start_time, 'endTime', end_time,
        'graceMin', grace_min, 'dayHours', day_hours)
      FROM schedule_versions WHERE schedule_id = s.id
      ORDER BY effective_from DESC, sequence DESC)) AS versions
  FROM schedules s
  JOIN zoned_regions v ON v.id = s.village_id AND v.regency_id = $1
  JOIN regions subdistrict ON subdistrict.id = v.parent_id
  LEFT JOIN (${LATEST_DEFAULTS}) chosen ON chosen.schedule_id = s.id`;

const sortKeySchema = z.tuple([regionNameSchema, idSchema, idSchema]);

function toSchedule({ today, ...row }: ScheduleRow, date: IsoDate = today): Schedule {
  return { ...row, ...selectVersion(row.versions, (version) => version.effectiveFrom <= date) };
}

export async function listSchedules(
  db: Queryable,
  actor: Actor,
  query: VillageSettingsQuery,
): Promise<Page<Schedule>> {
  const [villageName, villageId, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<ScheduleRow>(
    `${SELECT_SCHEDULES}
     WHERE ($3::uuid IS NULL OR v.id = $3) AND concat_ws(' ', s.name, v.name, subdistrict.name) ILIKE $4
       AND ($5::text IS NULL OR (lower(v.name), v.id, s.id) > (lower($5), $6, $7))
     ORDER BY lower(v.name), v.id, s.id LIMIT $8`,
    [
      actor.regencyId,
      actor.serverTime,
      query.villageId,
      toContainsPattern(query.search),
      villageName,
      villageId,
      id,
      query.limit + 1,
    ],
  );
  const schedules = rows.map((row) => toSchedule(row));
  return createPage(schedules, query.limit, (row) => [row.villageName, row.villageId, row.id]);
}

/** The schedule with the terms that are in force on `date`, which defaults to the village's today. */
export async function loadSchedule(
  db: Queryable,
  actor: Actor,
  scheduleId: string,
  date?: IsoDate,
): Promise<Schedule> {
  const [row] = await db.query<ScheduleRow>(`${SELECT_SCHEDULES} WHERE s.id = $3`, [
    actor.regencyId,
    actor.serverTime,
    scheduleId,
  ]);
  if (!row) throw new ApiError('not_found');
  return toSchedule(row, date);
}

/** The schedules by id, with the terms that are in force on `date`. */
export async function loadSchedulesById(
  db: Queryable,
  actor: Actor,
  scheduleIds: string[],
  date: IsoDate,
): Promise<Map<string, Schedule>> {
  const rows = await db.query<ScheduleRow>(`${SELECT_SCHEDULES} WHERE s.id = ANY($3)`, [
    actor.regencyId,
    actor.serverTime,
    scheduleIds,
  ]);
  return new Map(rows.map((row) => [row.id, toSchedule(row, date)]));
}
