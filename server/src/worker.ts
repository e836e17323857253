// The entry of worker threads.
import * as importTasks from './features/imports/worker-tasks';
import * as reportTasks from './features/reports/worker-tasks';
import type { WorkerRequest } from './worker-pool';

const TASKS: Record<string, (input: never) => unknown> = {
  ...importTasks,
  ...reportTasks,
};

export default function runTask({ name, input }: WorkerRequest): unknown {
  const task = TASKS[name];
  if (!task) throw new Error(`No worker task has the name "${name}"`);
  return task(input as never);
}
