import type { Express } from 'express';
import type { ServerContext, ServerDependencies } from './context';
import { openJobQueue, type JobWorker } from './db/job-queue';
import { CONSTRAINT_ERRORS, JOB_HANDLERS, PERIODIC_TASKS, ROUTES } from './features';
import { createExpressApp } from './http/express-app';
import { startPeriodicTasks } from './periodic-tasks';
import { createWorkerPool } from './worker-pool';

export interface TapakServer {
  app: Express;
  context: ServerContext;
  /** Starts the close-out, the other periodic tasks and the job workers. */
  startBackgroundWork(): Promise<void>;
  /** Runs each periodic task and each queued job once, and resolves when they are done. */
  runPendingWork(): Promise<void>;
  /** Waits for running work. The caller closes the database. */
  stop(): Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<TapakServer> {
  const { config, db, log } = dependencies;
  const jobs = await openJobQueue(
    db,
    JOB_HANDLERS.map((handler) => handler.type),
    (error) => log.error({ err: error }, 'job failed'),
  );
  const workers = createWorkerPool(config.workerUrl);
  const context: ServerContext = { ...dependencies, jobs, workers };
  const jobWorkers = JOB_HANDLERS.map((handler): JobWorker => ({
    type: handler.type,
    run: (data) => handler.run(context, data),
  }));
  let stopPeriodicTasks: (() => Promise<void>) | undefined;

  return {
    app: createExpressApp(context, ROUTES, CONSTRAINT_ERRORS),
    context,
    async startBackgroundWork() {
      stopPeriodicTasks = startPeriodicTasks(context, PERIODIC_TASKS);
      await jobs.startWorkers(jobWorkers);
    },
    async runPendingWork() {
      for (const task of PERIODIC_TASKS) await task(context);
      await jobs.drain(jobWorkers);
    },
    async stop() {
      await Promise.all([stopPeriodicTasks?.(), jobs.stop()]);
      await workers.stop();
    },
  };
}
