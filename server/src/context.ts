import type { Logger } from 'pino';
import type { Database, Queryable } from './db/database';
import type { JobQueue, JobType } from './db/job-queue';
import type { WorkerPool } from './worker-pool';

export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface ServerConfig {
  /** The origin at which users reach the server, with no trailing slash. */
  publicUrl: string;
  /** Express's `trust proxy` value: a hop count or a list of addresses. False with no proxy. */
  trustProxy: number | string | false;
  /** Phone apps older than this are asked to update. */
  minAppVersion: string | null;
  /** The limit for one session, and for one address on routes that need no session. */
  requestsPerMinute: number;
  /** The module that worker threads load: `worker.ts`, in a form that Node can run. */
  workerUrl: URL;
}

/** Everything that touches the outside. An entry passes these to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  db: Database;
  clock: Clock;
  /** Null where no SMTP server is configured. */
  mailer: Mailer | null;
  log: Logger;
}

export interface ServerContext extends ServerDependencies {
  jobs: JobQueue;
  workers: WorkerPool;
}

export interface Transaction extends Queryable, Clock {
  /** The jobs are queued only if the transaction commits. */
  enqueueJobs<Data extends object>(type: JobType<Data>, items: Data[]): Promise<void>;
}

/** Runs one write, with its audit entry, notifications and jobs, atomically. */
export function runTransaction<Result>(
  context: Pick<ServerContext, 'db' | 'clock' | 'jobs'>,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transact((connection) =>
    work({
      query: connection.query,
      now: () => context.clock.now(),
      enqueueJobs: (type, items) => context.jobs.enqueue(connection, type, items),
    }),
  );
}
