import type { Tap } from '@tapak/core/api/taps';
import { ApiError, createFieldError } from '../../api-error';
import { runTransaction, type ServerContext } from '../../context';
import { createBatchQueue } from '../../db/batch-queue';
import { isDatabaseUnavailable } from '../../db/errors';
import { validateImage } from '../../records/images';
import { processTaps, type TapOutcome, type TapSubmission } from './process-taps';
import type { Selfie, TapAttempt } from './store-tap';

interface VillageAttempt extends TapAttempt {
  villageId: string | null;
}

type TapQueue = (submission: VillageAttempt & TapSubmission) => Promise<TapOutcome>;

const CONCURRENT_BATCHES = 2;
const MAX_BATCH_SIZE = 32;
// Bounds how long one locked village can delay the taps of others.
const BATCH_LOCK_TIMEOUT_MS = 100;

const queuesByContext = new WeakMap<ServerContext, TapQueue>();

/** In a rush, taps share a transaction, and with it the locking, loading, settling and commit. */
function createTapQueue(context: ServerContext): TapQueue {
  return createBatchQueue({
    concurrency: CONCURRENT_BATCHES,
    maxBatchSize: MAX_BATCH_SIZE,
    getKey: (submission) => submission.villageId,
    processBatch: (submissions) =>
      runTransaction(context, async (tx) => {
        const [, outcomes] = await Promise.all([
          tx.query(`SET LOCAL lock_timeout = ${BATCH_LOCK_TIMEOUT_MS}`),
          processTaps(tx, submissions),
        ]);
        return outcomes;
      }),
  });
}

function getTapQueue(context: ServerContext): TapQueue {
  const queue = queuesByContext.get(context) ?? createTapQueue(context);
  queuesByContext.set(context, queue);
  return queue;
}

async function processTapAlone(
  context: ServerContext,
  submission: TapSubmission,
): Promise<TapOutcome> {
  const [outcome] = await runTransaction(context, (tx) => processTaps(tx, [submission]));
  if (!outcome) throw new Error('processTaps returned no outcome for 1 submission');
  return outcome;
}

async function decodeSelfie(bytes: Buffer | undefined): Promise<Selfie | ApiError> {
  if (!bytes) return createFieldError('selfie', 'required');
  try {
    return { bytes, contentType: await validateImage(bytes) };
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

/** Stores the tap, its selfie, its chain link and its day's record together, or nothing. */
export async function submitTap(
  context: ServerContext,
  attempt: VillageAttempt,
  selfieBytes: Buffer | undefined,
): Promise<Tap> {
  // Decoding is the slowest step, so it runs before the village is locked.
  const submission = { ...attempt, selfie: await decodeSelfie(selfieBytes) };
  const processInBatch = getTapQueue(context);
  const outcome = await processInBatch(submission).catch((error: unknown) => {
    if (isDatabaseUnavailable(error)) throw error;
    // The batch was rolled back, possibly because of another tap or another village's lock.
    return processTapAlone(context, submission);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
