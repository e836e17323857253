import type { ScheduleTerms } from '@tapak/core/rules/shift';
import type { IsoDate } from '@tapak/core/time';
import type { Transaction } from '../../../context';

export interface ScheduleWrite {
  id: string;
  villageId: string;
  /** Null adds no version. */
  effectiveFrom: IsoDate | null;
  /** Null leaves the village's default schedule unchanged. */
  defaultFrom: IsoDate | null;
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
