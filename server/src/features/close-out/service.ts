import { splitIntoBatches } from '@tapak/core/batches';
import { getEarlierDate, type IsoDate } from '@tapak/core/time';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import { prepareStatement } from '../../db/database';
import { toOpaqueIdsSql } from '../../db/sql-fragments';
import { lockVillages } from '../../records/locks';
import { getOpenRange, settleVillages } from '../../records/settlement/settle';

interface DueVillage {
  villageId: string;
  startDate: IsoDate;
}

// A tap waits for its village's lock, so each transaction holds few villages and ends soon.
const VILLAGES_PER_TRANSACTION = 10;
// Leaves one of four cores to taps.
const CONCURRENT_TRANSACTIONS = 3;

/**
 * SQL for those villages `v` that meet `condition` and are due at the instant $1: their date has
 * changed since their last close-out, or they have a day to close.
 */
function createDueVillagesSql(condition: string): string {
  return `
    SELECT v.id AS village_id, least(p.resumes_on, closing.date) AS start_date
    FROM zoned_regions v
    JOIN close_out_progress p ON p.village_id = v.id
    CROSS JOIN LATERAL (
      SELECT min(date) AS date FROM daily_records
      WHERE village_id = v.id AND NOT closed AND closes_at <= $1
    ) closing
    WHERE ${condition}
      AND (closing.date IS NOT NULL OR p.resumes_on < ($1 AT TIME ZONE v.timezone)::date)
    ORDER BY start_date, v.id`;
}

const IS_IN_BATCH = `v.id = ANY(${toOpaqueIdsSql('$2')})`;
const LIST_DUE_VILLAGES = createDueVillagesSql('true');
const LIST_DUE_VILLAGES_IN_BATCH = prepareStatement(createDueVillagesSql(IS_IN_BATCH));
const UPDATE_PROGRESS = prepareStatement(`
  UPDATE close_out_progress p
  SET resumes_on = ($1::timestamptz AT TIME ZONE v.timezone)::date, ran_at = $1
  FROM zoned_regions v WHERE v.id = p.village_id AND ${IS_IN_BATCH}`);

async function closeVillages(tx: Transaction, candidateIds: string[]): Promise<void> {
  await lockVillages(tx, candidateIds);
  // Another server may have closed them while this one waited for the locks.
  const now = tx.now();
  const dueVillages = await tx.query<DueVillage>(LIST_DUE_VILLAGES_IN_BATCH, [now, candidateIds]);
  if (dueVillages.length === 0) return;

  const villageIds = dueVillages.map((village) => village.villageId);
  const startDate = dueVillages.map((village) => village.startDate).reduce(getEarlierDate);
  await settleVillages(tx, villageIds, { startDate, endDate: getOpenRange(now).endDate });
  await tx.query(UPDATE_PROGRESS, [now, villageIds]);
}

/** Closes every day that is due, including missed nights, and opens today and tomorrow. */
export async function runCloseOut(context: ServerContext): Promise<void> {
  const dueVillages = await context.db.query<DueVillage>(LIST_DUE_VILLAGES, [context.clock.now()]);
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
