import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from './context';
import type { PeriodicTask } from './feature';

const INTERVAL_MS = 60_000;

/** Runs `tasks` now and after each interval. Returns a function that stops the loop. */
export function startPeriodicTasks(
  context: ServerContext,
  tasks: PeriodicTask[],
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      for (const task of tasks) {
        await task(context).catch((error: unknown) => {
          context.log.error({ err: error, task: task.name }, 'periodic task failed');
        });
      }
      await sleep(INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = runLoop();
  return () => {
    controller.abort();
    return loop;
  };
}
