import type { SkippedMonths } from '@tapak/core/api/regions';
import type { DateRange } from '@tapak/core/rules/facts';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { ApiError } from '../api-error';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';

export type FinalMonth = SkippedMonths['finalMonths'][number];

/**
 * Throws `month_final` if `range` touches a month of the user's that is in a final report.
 * Call `lockUserVillages` first, or the month can become final before the caller commits.
 */
export async function assertMonthsOpen(
  tx: Transaction,
  userId: string,
  range: DateRange,
): Promise<void> {
  const [finalMonth] = await tx.query<{ month: IsoMonth }>(
    `SELECT month FROM recaps JOIN village_months USING (village_id, month)
     WHERE user_id = $1 AND month BETWEEN $2 AND $3 AND is_final ORDER BY month LIMIT 1`,
    [userId, getMonth(range.startDate), getMonth(range.endDate)],
  );
  if (finalMonth) throw new ApiError('month_final', finalMonth);
}

/**
 * The final months that a change to a region over `range` leaves as they are. They include that of
 * a village elsewhere to which one of the region's officials was transferred during the month.
 */
export function listFinalMonths(
  db: Queryable,
  regionId: string,
  range: DateRange,
): Promise<FinalMonth[]> {
  return db.query<FinalMonth>(
    `SELECT m.village_id, v.name AS village_name, s.name AS subdistrict_name, m.month
     FROM village_months m JOIN regions v ON v.id = m.village_id
     JOIN regions s ON s.id = v.parent_id
     WHERE m.month BETWEEN $2 AND $3 AND m.is_final AND (
       m.village_id IN (SELECT id FROM villages_in($1)) OR (m.village_id, m.month) IN (
         SELECT r.village_id, r.month
         FROM villages_in($1) posted
         JOIN postings p ON p.village_id = posted.id AND p.end_date >= $4 AND p.start_date <= $5
         JOIN recaps r ON r.user_id = p.user_id AND r.month = to_char(p.end_date, 'YYYY-MM')))
     ORDER BY m.month, s.name, v.name`,
    [regionId, getMonth(range.startDate), getMonth(range.endDate), range.startDate, range.endDate],
  );
}
