import type { DateRange } from '@tapak/core/rules/facts';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { ApiError } from '../api-error';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';

export interface FinalMonth {
  villageId: string;
  villageName: string;
  month: IsoMonth;
}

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

/** The final months that a change to a region over `range` leaves as they are. */
export function listFinalMonths(
  db: Queryable,
  regionId: string,
  range: DateRange,
): Promise<FinalMonth[]> {
  return db.query<FinalMonth>(
    `SELECT m.village_id, v.name AS village_name, m.month
     FROM villages_in($1) v JOIN village_months m ON m.village_id = v.id
     WHERE m.month BETWEEN $2 AND $3 AND m.is_final ORDER BY m.month, v.name`,
    [regionId, getMonth(range.startDate), getMonth(range.endDate)],
  );
}
