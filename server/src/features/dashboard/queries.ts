import type { MonthPoint, VillageChoice, VillageSearchQuery } from '@tapak/core/api/dashboard';
import { createTextSchema, idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import { computeAttendancePct, type DayCounts } from '@tapak/core/rules/recap';
import type { IsoMonth } from '@tapak/core/time';
import { z } from 'zod';
import { prepareStatement, toContainsPattern, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { createVillagesSql, type RegionKey } from '../../records/region-villages';

type MonthSum = Pick<DayCounts, 'workDays' | 'presentDays' | 'leaveDays'> & { month: IsoMonth };

const cursorSchema = z.tuple([createTextSchema(0, 500), idSchema]);

export async function listMonthPoints(
  db: Queryable,
  region: RegionKey,
  months: IsoMonth[],
): Promise<MonthPoint[]> {
  const sums = await db.query<MonthSum>(
    prepareStatement(`SELECT t.month, sum(t.work_days) AS work_days,
       sum(t.present_days) AS present_days, sum(t.leave_days) AS leave_days
     FROM ${createVillagesSql(region)} v JOIN village_month_totals t ON t.village_id = v.id
     WHERE t.month = ANY($2) GROUP BY t.month`),
    [region.id, months],
  );
  return months.map((month) => {
    const sum = sums.find((candidate) => candidate.month === month);
    return { month, attendancePct: sum ? computeAttendancePct(sum) : null };
  });
}

export async function searchVillages(
  db: Queryable,
  regionId: string,
  { search, cursor, limit }: VillageSearchQuery,
): Promise<Page<VillageChoice>> {
  const [lastName, lastId] = decodeCursor(cursor, cursorSchema) ?? [];
  const villages = await db.query<VillageChoice>(
    `SELECT v.id, v.name, s.name AS subdistrict_name
     FROM villages_in($1) v JOIN regions s ON s.id = v.parent_id
     WHERE v.name || ' ' || s.name ILIKE $2 AND ($3::text IS NULL OR (v.name, v.id) > ($3, $4))
     ORDER BY v.name, v.id LIMIT $5`,
    [regionId, toContainsPattern(search), lastName, lastId, limit + 1],
  );
  return createPage(villages, limit, (village) => [village.name, village.id]);
}
