import type { Recap } from '@tapak/core/api/attendance';
import { groupByKey } from '@tapak/core/grouping';
import type { MatrixDay } from '@tapak/core/rules/day-mark';
import { compareByReportOrder } from '@tapak/core/rules/positions';
import { computeAttendancePct } from '@tapak/core/rules/recap';
import type { RegionTotals } from '@tapak/core/rules/region-totals';
import type { Role } from '@tapak/core/rules/scope';
import { getFirstDate, getLastDate, type IsoDate, type IsoMonth } from '@tapak/core/time';
import { prepareStatement, type Queryable } from '../db/database';
import { createVillagesSql, type RegionKey } from './region-villages';
import { DAY_COUNT_COLUMNS } from './settlement/recap-queries';

// The Dashboard, the PDF and the workbook all read a month through these functions.
// The caller checks the scope.

export interface OfficialRecap extends Recap {
  villageId: string;
  employeeId: string;
  fullName: string;
  /** Of the person's last posting in this village and month, not of today's. */
  position: string;
  role: Role;
  /** False for a person with no counted day, no start date up to this month and no sign-in. */
  hasStarted: boolean;
}

export interface VillageTotals extends RegionTotals {
  id: string;
  name: string;
  code: string | null;
  subdistrictId: string;
  subdistrictName: string;
  /** The office's start date is in this month or earlier. */
  hasStarted: boolean;
  isFinal: boolean;
  /** Null until the month is first finalised. */
  revision: number | null;
}

/** Grouped by village, and in report order within each. */
export async function listOfficialRecaps(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<OfficialRecap[]> {
  const recaps = await db.query<OfficialRecap>(
    prepareStatement(`SELECT r.*, u.employee_id, u.full_name, posting.position, posting.role,
       r.work_days > 0 OR coalesce(u.starts_on, u.first_sign_in_at::date, 'infinity') <= $3
         AS has_started
     FROM ${createVillagesSql(region)} v
     JOIN recaps r ON r.village_id = v.id AND r.month = $2
     JOIN users u ON u.id = r.user_id
     CROSS JOIN LATERAL (
       SELECT p.position, p.role FROM postings p
       WHERE p.user_id = r.user_id AND p.village_id = r.village_id
       ORDER BY p.start_date <= least(coalesce(r.through_date + 1, $4), $3) DESC, p.starts_at DESC,
         p.replaced_at DESC
       LIMIT 1
     ) posting
     ORDER BY r.user_id`),
    [region.id, month, getLastDate(month), getFirstDate(month)],
  );
  return [...groupByKey(recaps, (recap) => recap.villageId).values()].flatMap((villageRecaps) =>
    villageRecaps.sort(compareByReportOrder),
  );
}

/** Every village, by sub-district and name. Pass any of them to `sumRegionTotals` for a total. */
export async function listVillageTotals(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<VillageTotals[]> {
  const counts = ['official_count', ...DAY_COUNT_COLUMNS].map(
    (column) => `coalesce(t.${column}, 0) AS ${column}`,
  );
  const villages = await db.query<Omit<VillageTotals, 'attendancePct'>>(
    prepareStatement(`SELECT v.id, v.name, v.code, v.subdistrict_id, s.name AS subdistrict_name,
       coalesce(o.starts_on <= $3, false) AS has_started, coalesce(m.is_final, false) AS is_final,
       m.revision, t.through_date, ${counts.join(', ')}
     FROM ${createVillagesSql(region)} v
     JOIN regions s ON s.id = v.parent_id
     LEFT JOIN offices o ON o.village_id = v.id
     LEFT JOIN village_month_totals t ON t.village_id = v.id AND t.month = $2
     LEFT JOIN village_months m ON m.village_id = v.id AND m.month = $2
     ORDER BY s.name, s.id, v.name, v.id`),
    [region.id, month, getLastDate(month)],
  );
  return villages.map((village) => ({ ...village, attendancePct: computeAttendancePct(village) }));
}

/** Equal days are transferred as one group, which is several times less JSON. */
export interface MatrixDayGroup extends Omit<MatrixDay, 'date'> {
  dates: IsoDate[];
}

/**
 * The days of each person in `listOfficialRecaps`, by user id. After a transfer they include the
 * days in the previous village. A date outside every posting is in no group.
 */
export async function loadDayGroups(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<Map<string, MatrixDayGroup[]>> {
  const rows = await db.query<{ userId: string; dayGroups: MatrixDayGroup[] }>(
    prepareStatement(`SELECT r.user_id, (
       SELECT coalesce(json_agg(day_group), '[]') FROM (
         SELECT status, leave_type AS "leaveType", excused, closed, array_agg(date) AS dates
         FROM daily_records WHERE user_id = r.user_id AND date BETWEEN $3 AND $4
         GROUP BY status, leave_type, excused, closed
       ) day_group
     ) AS day_groups
     FROM ${createVillagesSql(region)} v JOIN recaps r ON r.village_id = v.id AND r.month = $2`),
    [region.id, month, getFirstDate(month), getLastDate(month)],
  );
  return new Map(rows.map((row) => [row.userId, row.dayGroups]));
}
