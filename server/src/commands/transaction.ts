import { runTransaction, type Transaction } from '../context';
import type { Database } from '../db/database';
import { openJobQueue } from '../db/job-queue';

/** `runTransaction` for an operator command, which has no running server. */
export async function runCommandTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const jobs = await openJobQueue(db, [], (error) => process.stderr.write(`${String(error)}\n`));
  try {
    return await runTransaction({ db, jobs, clock: { now: () => new Date() } }, work);
  } finally {
    await jobs.stop();
  }
}
