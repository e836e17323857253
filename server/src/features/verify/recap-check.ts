import { sumMonth } from '@tapak/core/rules/recap';
import type { IsoMonth } from '@tapak/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../db/database';
import {
  listOfficialRecaps,
  loadDayGroups,
  type MatrixDayGroup,
  type OfficialRecap,
} from '../../records/month-figures';

function isSumOfDays(recap: OfficialRecap, groups: MatrixDayGroup[]): boolean {
  const closedGroups = groups.flatMap(({ closed, status, leaveType, excused, dates }) =>
    closed && status ? [{ status, leaveType, excused, dayCount: dates.length }] : [],
  );
  return isDeepStrictEqual(recap, { ...recap, ...sumMonth(closedGroups, recap.rates) });
}

/** The recaps that are not the sum of their daily records, as reports read the two. */
export async function findInconsistentRecaps(db: Queryable): Promise<OfficialRecap[]> {
  // One sub-district's month at a time bounds the memory.
  const batches = await db.query<{ month: IsoMonth; subdistrictId: string }>(
    `SELECT DISTINCT r.month, v.subdistrict_id
     FROM recaps r JOIN regions v ON v.id = r.village_id ORDER BY r.month`,
  );
  const inconsistentRecaps: OfficialRecap[] = [];
  for (const { month, subdistrictId } of batches) {
    const subdistrict = { id: subdistrictId, type: 'subdistrict' } as const;
    const daysByUserId = await loadDayGroups(db, subdistrict, month);
    for (const recap of await listOfficialRecaps(db, subdistrict, month)) {
      if (!isSumOfDays(recap, daysByUserId.get(recap.userId) ?? [])) inconsistentRecaps.push(recap);
    }
  }
  return inconsistentRecaps;
}
