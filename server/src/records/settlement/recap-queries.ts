import type { DayGroup, DeductionRates, MonthFigures } from '@tapak/core/rules/recap';
import { getFirstDate, getLastDate, type IsoDate, type IsoMonth } from '@tapak/core/time';
import type { Transaction } from '../../context';
import { prepareStatement } from '../../db/database';
import { qualifyColumns, toOpaqueIdsSql } from '../../db/sql-fragments';

export interface MonthDays {
  userId: string;
  closedGroups: DayGroup[];
  throughDate: IsoDate | null;
  hasOpenDay: boolean;
}

export interface RecapRow extends MonthFigures {
  userId: string;
  villageId: string | null;
  rates: DeductionRates | null;
  throughDate: IsoDate | null;
  /** All of the month's days have closed. */
  isComplete: boolean;
}

/** The columns of `DayCounts`, in both `recaps` and `village_month_totals`. */
export const DAY_COUNT_COLUMNS = [
  'work_days',
  'present_days',
  'leave_days',
  'permission_days',
  'sick_days',
  'duty_days',
  'absent_days',
  'late_count',
  'early_count',
  'excused_days',
];
const RECAP_COLUMNS = [
  ...DAY_COUNT_COLUMNS,
  'attendance_pct',
  'deduction_pct',
  'village_id',
  'rates',
  'through_date',
];
const TOTAL_COLUMNS = ['official_count', 'through_date', ...DAY_COUNT_COLUMNS];

/** Each user's days of `month`, with equal days grouped so that few rows are transferred. */
export function loadMonthDays(
  tx: Transaction,
  userIds: string[],
  month: IsoMonth,
): Promise<MonthDays[]> {
  return tx.query<MonthDays>(
    prepareStatement(`SELECT person.user_id, days.*
     FROM unnest(${toOpaqueIdsSql('$1')}) AS person(user_id), LATERAL (
       SELECT max(last_date) FILTER (WHERE closed) AS through_date,
         coalesce(bool_or(NOT closed), false) AS has_open_day,
         coalesce(json_agg(json_build_object('status', status, 'leaveType', leave_type,
           'excused', excused, 'dayCount', day_count)) FILTER (WHERE closed), '[]') AS closed_groups
       FROM (
         SELECT closed, status, leave_type, excused, count(*) AS day_count, max(date) AS last_date
         FROM daily_records WHERE user_id = person.user_id AND date BETWEEN $2 AND $3
         GROUP BY closed, status, leave_type, excused
       ) day_groups
     ) days`),
    [userIds, getFirstDate(month), getLastDate(month)],
  );
}

/** Those of `villageIds` whose `month` is final. */
export async function listFinalVillageIds(
  tx: Transaction,
  villageIds: string[],
  month: IsoMonth,
): Promise<string[]> {
  const rows = await tx.query<{ villageId: string }>(
    'SELECT village_id FROM village_months WHERE village_id = ANY($1) AND month = $2 AND is_final',
    [villageIds, month],
  );
  return rows.map((row) => row.villageId);
}

/** Writes the recaps that differ. Each change to a complete month is also kept as a version. */
export async function upsertRecaps(
  tx: Transaction,
  month: IsoMonth,
  rows: RecapRow[],
): Promise<void> {
  await tx.query(
    prepareStatement(`WITH changed AS (
       INSERT INTO recaps AS stored (user_id, month, version, generated_at, ${RECAP_COLUMNS.join(', ')})
       SELECT "userId", $2, "isComplete"::integer, $3, "workDays", "presentDays", "leaveDays",
         "permissionDays", "sickDays", "dutyDays", "absentDays", "lateCount", "earlyCount",
         "excusedDays", "attendancePct", "deductionPct", "villageId", rates, "throughDate"
       FROM json_to_recordset($1) AS recap("userId" uuid, "isComplete" boolean, "workDays" integer,
         "presentDays" integer, "leaveDays" integer, "permissionDays" integer, "sickDays" integer,
         "dutyDays" integer, "absentDays" integer, "lateCount" integer, "earlyCount" integer,
         "excusedDays" integer, "attendancePct" numeric, "deductionPct" numeric, "villageId" uuid,
         rates jsonb, "throughDate" date)
       ON CONFLICT (user_id, month) DO UPDATE
         SET (${RECAP_COLUMNS.join(', ')}) = (${qualifyColumns('excluded', RECAP_COLUMNS)}),
           version = CASE stored.version WHEN 0 THEN excluded.version ELSE stored.version + 1 END,
           generated_at = excluded.generated_at
         WHERE stored.version < excluded.version OR (${qualifyColumns('stored', RECAP_COLUMNS)})
           IS DISTINCT FROM (${qualifyColumns('excluded', RECAP_COLUMNS)})
       RETURNING *
     )
     INSERT INTO recap_versions SELECT * FROM changed WHERE version > 0`),
    [JSON.stringify(rows), month, tx.now()],
  );
}

export async function refreshVillageTotals(
  tx: Transaction,
  month: IsoMonth,
  villageIds: string[],
): Promise<void> {
  const sums = DAY_COUNT_COLUMNS.map((column) => `coalesce(sum(${column}), 0)`);
  await tx.query(
    prepareStatement(`INSERT INTO village_month_totals (village_id, month, ${TOTAL_COLUMNS.join(', ')})
     SELECT village.id, $2, totals.*
     FROM unnest(${toOpaqueIdsSql('$1')}) AS village(id), LATERAL (
       SELECT count(*), max(through_date), ${sums.join(', ')}
       FROM recaps WHERE village_id = village.id AND month = $2
     ) totals
     ON CONFLICT (village_id, month) DO UPDATE
       SET (${TOTAL_COLUMNS.join(', ')}) = (${qualifyColumns('excluded', TOTAL_COLUMNS)})`),
    [villageIds, month],
  );
}
