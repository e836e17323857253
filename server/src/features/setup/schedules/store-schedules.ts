import type { ScheduleTerms } from '@tapak/core/rules/shift';
import type { IsoDate } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import type { Actor } from '../../../records/sessions';

/** A village to which a schedule is about to be written. */
export interface ScheduleTarget {
  villageId: string;
  today: IsoDate;
  /** Null until the village has a schedule. */
  defaultScheduleId: string | null;
  defaultFrom: IsoDate | null;
  /** The schedule to change, or null to add one. */
  scheduleId: string | null;
}

export interface ScheduleWrite {
  id: string;
  villageId: string;
  /** Null adds no version. */
  effectiveFrom: IsoDate | null;
  /** Null leaves the village's default schedule unchanged. */
  defaultFrom: IsoDate | null;
}

/** Each village's most recent choice of default schedule. */
export const LATEST_DEFAULTS = `SELECT DISTINCT ON (village_id) * FROM default_schedule_versions
  ORDER BY village_id, sequence DESC`;

/** Throws `not_found` unless every region is in the actor's regency. */
export async function loadRegionNames(
  tx: Transaction,
  actor: Actor,
  regionIds: string[],
): Promise<string[]> {
  const regions = await tx.query<{ name: string }>(
    'SELECT name FROM regions WHERE regency_id = $1 AND id = ANY($2) ORDER BY type, name',
    [actor.regencyId, regionIds],
  );
  if (regions.length < new Set(regionIds).size) throw new ApiError('not_found');
  return regions.map((region) => region.name);
}

/** The villages in `regionIds`, each with its schedule named `scheduleName`, if it has one. */
export function listScheduleTargets(
  tx: Transaction,
  regionIds: string[],
  scheduleName: string | null,
): Promise<ScheduleTarget[]> {
  return tx.query<ScheduleTarget>(
    `SELECT v.id AS village_id, ($3::timestamptz AT TIME ZONE v.timezone)::date AS today,
       chosen.schedule_id AS default_schedule_id, chosen.effective_from AS default_from,
       (SELECT id FROM schedules WHERE village_id = v.id AND lower(name) = lower($2)
        ORDER BY id = chosen.schedule_id DESC, id LIMIT 1) AS schedule_id
     FROM zoned_regions v LEFT JOIN (${LATEST_DEFAULTS}) chosen ON chosen.village_id = v.id
     WHERE v.type = 'village' AND ARRAY[v.id, v.parent_id, v.regency_id] && $1`,
    [regionIds, scheduleName, tx.now()],
  );
}

export async function storeSchedules(
  tx: Transaction,
  writes: ScheduleWrite[],
  name: string,
  terms: ScheduleTerms,
): Promise<void> {
  await tx.query(
    `WITH writes AS (
       SELECT * FROM json_to_recordset($1)
         AS w(id uuid, "villageId" uuid, "effectiveFrom" date, "defaultFrom" date)
     ), named AS (
       INSERT INTO schedules (id, village_id, name) SELECT id, "villageId", $2 FROM writes
       ON CONFLICT (id) DO UPDATE SET name = excluded.name
     ), versions AS (
       INSERT INTO schedule_versions (schedule_id, effective_from, work_days, start_time, end_time,
         grace_min, day_hours, entered_at)
       SELECT id, "effectiveFrom", $3, $4, $5, $6, $7, $8
       FROM writes WHERE "effectiveFrom" IS NOT NULL
     )
     -- A new default also supersedes each default planned for a later date. Its own row is
     -- inserted last, so that LATEST_DEFAULTS returns it.
     INSERT INTO default_schedule_versions (village_id, schedule_id, effective_from, entered_at)
     SELECT w."villageId", w.id, dates.effective_from, $8
     FROM writes w, LATERAL (
       SELECT effective_from FROM default_schedule_versions
       WHERE village_id = w."villageId" AND effective_from > w."defaultFrom"
       UNION SELECT w."defaultFrom") dates
     WHERE w."defaultFrom" IS NOT NULL ORDER BY dates.effective_from DESC`,
    [
      JSON.stringify(writes),
      name,
      terms.workDays,
      terms.startTime,
      terms.endTime,
      terms.graceMin,
      terms.dayHours,
      tx.now(),
    ],
  );
}
