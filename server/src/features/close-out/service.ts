import { splitIntoBatches } from '@tapak/core/batches';
import { getEarlierDate, type IsoDate } from '@tapak/core/time';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import type { Queryable } from '../../db/database';
import { lockVillages } from '../../records/locks';
import { getOpenRange, settleVillages } from '../../records/settlement/settle';

interface DueVillage {
  villageId: string;
  startDate: IsoDate;
}

// A tap waits for its village's lock, so each transaction holds few villages and ends soon.
const VILLAGES_PER_TRANSACTION = 8;
const CONCURRENT_TRANSACTIONS = 4;

/** The villages whose date has changed since their last close-out, or that have a day to close. */
function findDueVillages(
  db: Queryable,
  now: Date,
  villageIds: string[] | null,
): Promise<DueVillage[]> {
  return db.query<DueVillage>(
    `SELECT p.village_id, least(p.resumes_on, closing.date) AS start_date
     FROM close_out_progress p
     JOIN zoned_regions v ON v.id = p.village_id
     LEFT JOIN (
       SELECT village_id, min(date) AS date FROM daily_records
       WHERE NOT closed AND closes_at <= $1 AND ($2::uuid[] IS NULL OR village_id = ANY($2))
       GROUP BY village_id
     ) closing ON closing.village_id = p.village_id
     WHERE ($2::uuid[] IS NULL OR p.village_id = ANY($2))
       AND (closing.date IS NOT NULL OR p.resumes_on < ($1 AT TIME ZONE v.timezone)::date)
     ORDER BY start_date, p.village_id`,
    [now, villageIds],
  );
}

async function closeVillages(tx: Transaction, candidateIds: string[]): Promise<void> {
  await lockVillages(tx, candidateIds);
  // Another server may have closed them while this one waited for the locks.
  const now = tx.now();
  const dueVillages = await findDueVillages(tx, now, candidateIds);
  if (dueVillages.length === 0) return;

  const villageIds = dueVillages.map((village) => village.villageId);
  const startDate = dueVillages.map((village) => village.startDate).reduce(getEarlierDate);
  await settleVillages(tx, villageIds, { startDate, endDate: getOpenRange(now).endDate });
  await tx.query(
    `UPDATE close_out_progress p SET resumes_on = ($2::timestamptz AT TIME ZONE v.timezone)::date, ran_at = $2
     FROM zoned_regions v WHERE v.id = p.village_id AND p.village_id = ANY($1)`,
    [villageIds, now],
  );
}

/** Closes every day that is due, including missed nights, and opens today and tomorrow. */
export async function runCloseOut(context: ServerContext): Promise<void> {
  const dueVillages = await findDueVillages(context.db, context.clock.now(), null);
  const villageIds = dueVillages.map((village) => village.villageId);
  const batches = splitIntoBatches(villageIds, VILLAGES_PER_TRANSACTION).values();
  const errors: unknown[] = [];

  // The loops share one iterator. A failed batch does not keep the other villages open.
  async function closeBatches(): Promise<void> {
    for (const batch of batches) {
      await runTransaction(context, (tx) => closeVillages(tx, batch)).catch((error: unknown) =>
        errors.push(error),
      );
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_TRANSACTIONS }, closeBatches));
  if (errors.length > 0) throw errors[0];
}
