import type { ApiError } from './api-error';
import type { ServerContext } from './context';
import type { JobType } from './db/job-queue';
import type { Route } from './http/route';

export interface JobHandler<Data extends object = object> {
  type: JobType<Data>;
  run(context: ServerContext, data: Data): Promise<void>;
}

/** Runs about once a minute on every server, so it must be idempotent and cheap when idle. */
export type PeriodicTask = (context: ServerContext) => Promise<void>;

/** What a directory under `features/` adds to the server. */
export interface Feature {
  routes?: Route[];
  jobHandlers?: JobHandler[];
  periodicTasks?: PeriodicTask[];
  /** The refusal for a violation of each named database constraint. */
  constraintErrors?: Record<string, ApiError>;
}
