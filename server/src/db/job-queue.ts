import PgBoss from 'pg-boss';
import type { Database, Queryable } from './database';

export interface JobType<Data extends object> {
  name: string;
  retryLimit: number;
  retryDelaySeconds: number;
  /** A job that has run for this long counts as failed, as after its server was killed. */
  expireInSeconds: number;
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
  /** Runs every queued job once, without waiting for its retry delay. */
  drain(workers: JobWorker[]): Promise<void>;
  stop(): Promise<void>;
}

const POLLING_INTERVAL_SECONDS = 0.5;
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

  async function runJob(worker: JobWorker, data: object): Promise<void> {
    try {
      await worker.run(data);
    } catch (error) {
      onError(error);
      throw error;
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
      for (const worker of workers) {
        const options = { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS };
        await boss.work<object>(worker.type.name, options, async (jobs) => {
          for (const job of jobs) await runJob(worker, job.data);
        });
      }
    },
    async drain(workers) {
      for (const worker of workers) {
        const { name } = worker.type;
        const jobs = await boss.fetch<object>(name, {
          batchSize: DRAIN_BATCH_SIZE,
          ignoreStartAfter: true,
        });
        for (const job of jobs) {
          await runJob(worker, job.data).then(
            () => boss.complete(name, job.id),
            () => boss.fail(name, job.id),
          );
        }
      }
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
