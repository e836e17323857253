import { getFirstDate, getLastDate, type IsoMonth } from '@tapak/core/time';
import { queryOne, type Queryable } from '../../db/database';
import { IS_PENDING_SQL } from './queries';

/**
 * The number of pending applications that could still change the village's report of `month`.
 * That includes one that has followed its applicant to another village since.
 */
export async function countUndecidedApplications(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
): Promise<number> {
  const { applicationCount } = await queryOne<{ applicationCount: number }>(
    db,
    `SELECT count(*) AS application_count
     FROM recaps r JOIN applications a USING (user_id)
     WHERE r.village_id = $1 AND r.month = $2 AND a.covered_dates && daterange($3, $4, '[]')
       AND ${IS_PENDING_SQL}`,
    [villageId, month, getFirstDate(month), getLastDate(month)],
  );
  return applicationCount;
}
