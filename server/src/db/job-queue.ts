import { splitIntoBatches } from '@tapak/core/batches';
import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Database, Queryable } from './database';

export interface JobType<Data extends object> {
  name: string;
  retryLimit: number;
  retryDelaySeconds: number;
  /** A job that has run for this long counts as failed, as after its server was killed. */
  expireInSeconds: number;
  /** How many jobs of this type one server runs at once. Defaults to 1. */
  concurrency?: number;
  /** Never set. It ties the type of the job's data to its name. */
  dataType?: Data;
}

export interface JobWorker {
  type: JobType<object>;
  run(data: object): Promise<void>;
}

export interface JobQueue {
  /** The jobs become visible when `connection` commits. */
  enqueue<Data extends object>(
    connection: Queryable,
    type: JobType<Data>,
    items: Data[],
  ): Promise<void>;
  /** Polls for jobs until `stop`. */
  startWorkers(workers: JobWorker[]): Promise<void>;
  /** Makes this server's workers poll now, for a committed job that a user is waiting for. */
  wakeWorkers(): void;
  /** Runs every queued job once, without waiting for its retry delay. */
  drain(workers: JobWorker[]): Promise<void>;
  stop(): Promise<void>;
}

/** A job that throws this is cancelled instead of retried. */
export class PermanentJobError extends Error {}

const POLLING_INTERVAL_MS = 500;
const MAINTENANCE_INTERVAL_SECONDS = 10;
const DRAIN_BATCH_SIZE = 10_000;
const STOP_TIMEOUT_MS = 15_000;

/** pg-boss creates a table for each queue, which two servers must not do at the same time. */
async function installQueues(db: Database, boss: PgBoss, types: JobType<object>[]): Promise<void> {
  await db.transact(async (connection) => {
    await connection.query(`SELECT pg_advisory_xact_lock(hashtext('install job queues'))`);
    await boss.start();
    for (const type of types) await boss.createQueue(type.name);
  });
}

export async function openJobQueue(
  db: Database,
  types: JobType<object>[],
  onError: (error: unknown) => void,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', onError);
  await installQueues(db, boss, types);

  const runningBatches = new Set<Promise<unknown>>();
  let pollingLoops: Promise<void>[] = [];
  let isStopping = false;
  let wakeController = new AbortController();

  /** Resolves to whether the job succeeded. */
  async function runJob(worker: JobWorker, job: PgBoss.Job<object>): Promise<boolean> {
    const { name } = worker.type;
    try {
      await worker.run(job.data);
      await boss.complete(name, job.id);
      return true;
    } catch (error) {
      onError(error);
      // If the database is unreachable, the job stays active until it expires and is retried.
      if (error instanceof PermanentJobError) await boss.cancel(name, job.id).catch(onError);
      else await boss.fail(name, job.id).catch(onError);
      return false;
    }
  }

  /** Runs `jobs` concurrently, and resolves to whether any of them succeeded. */
  async function runBatch(worker: JobWorker, jobs: PgBoss.Job<object>[]): Promise<boolean> {
    const batch = Promise.all(jobs.map((job) => runJob(worker, job)));
    runningBatches.add(batch);
    const results = await batch;
    runningBatches.delete(batch);
    return results.includes(true);
  }

  // `boss.work` sleeps after every batch, even with a backlog, and fails a batch as a whole.
  async function pollQueue(worker: JobWorker): Promise<void> {
    const { name, concurrency = 1 } = worker.type;
    while (!isStopping) {
      const jobs = await boss.fetch<object>(name, { batchSize: concurrency });
      const hasProgressed = await runBatch(worker, jobs);
      if (hasProgressed) continue;
      await sleep(POLLING_INTERVAL_MS, null, { signal: wakeController.signal }).catch(() => null);
    }
  }

  return {
    async enqueue(connection, type, items) {
      if (items.length === 0) return;
      const { name, retryLimit, retryDelaySeconds: retryDelay, expireInSeconds } = type;
      await boss.insert(
        items.map((data) => ({ name, data, retryLimit, retryDelay, expireInSeconds })),
        {
          db: {
            executeSql: async (text, values) => ({ rows: await connection.query(text, values) }),
          },
        },
      );
    },
    async startWorkers(workers) {
      pollingLoops = workers.map(pollQueue);
    },
    wakeWorkers() {
      wakeController.abort();
      wakeController = new AbortController();
    },
    async drain(workers) {
      for (const worker of workers) {
        const { name, concurrency = 1 } = worker.type;
        const jobs = await boss.fetch<object>(name, {
          batchSize: DRAIN_BATCH_SIZE,
          ignoreStartAfter: true,
        });
        for (const batch of splitIntoBatches(jobs, concurrency)) await runBatch(worker, batch);
      }
      await Promise.all(runningBatches);
    },
    async stop() {
      isStopping = true;
      await Promise.race([Promise.all(pollingLoops), sleep(STOP_TIMEOUT_MS, null, { ref: false })]);
      await boss.stop();
    },
  };
}
