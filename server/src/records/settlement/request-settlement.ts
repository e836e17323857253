import { splitIntoBatches } from '@tapak/core/batches';
import type { SkippedMonths } from '@tapak/core/api/regions';
import type { DateRange } from '@tapak/core/rules/facts';
import {
  countDays,
  getEarlierDate,
  getFirstDate,
  getLaterDate,
  getMonth,
  type IsoDate,
} from '@tapak/core/time';
import { runTransaction, type Transaction } from '../../context';
import { queryOne } from '../../db/database';
import type { JobType } from '../../db/job-queue';
import type { JobHandler } from '../../feature';
import { listFinalMonths, type FinalMonth } from '../final-months';
import { listVillageIds } from '../scope';
import { getOpenRange, settleVillages } from './settle';

interface SettlementJob {
  villageIds: string[];
  range: DateRange;
}

// A tap waits for its village's lock. These limits, in villages times days, bound that wait.
const MAX_INLINE_VILLAGE_DAYS = 500;
const JOB_BATCH_VILLAGE_DAYS = 16;
// A change to more villages would make too many taps wait, however few its days.
const MAX_INLINE_VILLAGE_COUNT = 16;

const SETTLEMENT_JOB: JobType<SettlementJob> = {
  name: 'settle-villages',
  retryLimit: 20,
  retryDelaySeconds: 30,
  expireInSeconds: 600,
};

export const settlementJobHandler: JobHandler<SettlementJob> = {
  type: SETTLEMENT_JOB,
  async run(context, { villageIds, range }) {
    const batchSize = Math.ceil(JOB_BATCH_VILLAGE_DAYS / countDays(range.startDate, range.endDate));
    for (const batch of splitIntoBatches(villageIds, batchSize)) {
      await runTransaction(context, (tx) => settleVillages(tx, batch, range));
    }
  },
};

/** Settles a small change in `tx`. A large one is settled by a job that commits with `tx`. */
export async function requestSettlement(
  tx: Transaction,
  villageIds: string[],
  changedRange: DateRange = getOpenRange(tx.now()),
): Promise<void> {
  const { firstPostingDate } = await queryOne<{ firstPostingDate: IsoDate | null }>(
    tx,
    'SELECT min(start_date) AS first_posting_date FROM postings WHERE village_id = ANY($1)',
    [villageIds],
  );
  if (firstPostingDate === null) return;

  // The month of a transfer includes the earlier days in the previous village.
  const firstRecapDate = getFirstDate(getMonth(firstPostingDate));
  const range = {
    startDate: getLaterDate(changedRange.startDate, firstRecapDate),
    endDate: getEarlierDate(changedRange.endDate, getOpenRange(tx.now()).endDate),
  };
  const villageDayCount = villageIds.length * countDays(range.startDate, range.endDate);
  const isSmall =
    villageIds.length <= MAX_INLINE_VILLAGE_COUNT && villageDayCount <= MAX_INLINE_VILLAGE_DAYS;
  if (isSmall) await settleVillages(tx, villageIds, range);
  else await tx.enqueueJobs(SETTLEMENT_JOB, [{ villageIds, range }]);
}

/** Settles the region's villages over each range, and returns the final months left unchanged. */
export async function requestRegionSettlement(
  tx: Transaction,
  regionId: string,
  ranges: DateRange[] = [getOpenRange(tx.now())],
): Promise<SkippedMonths> {
  const villageIds = await listVillageIds(tx, regionId);
  const finalMonths = new Map<string, FinalMonth>();
  for (const range of ranges) {
    await requestSettlement(tx, villageIds, range);
    for (const finalMonth of await listFinalMonths(tx, regionId, range)) {
      finalMonths.set(`${finalMonth.villageId} ${finalMonth.month}`, finalMonth);
    }
  }
  return { finalMonths: [...finalMonths.values()] };
}
