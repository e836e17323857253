import type { MessagePort } from 'node:worker_threads';
import { Piscina } from 'piscina';

export interface WorkerRequest {
  name: string;
  input: unknown;
}

export interface WorkerPool {
  /**
   * Runs the function `name` from a feature's `worker-tasks.ts` off the thread that serves taps.
   * The input and the result are structured clones, so a Buffer arrives as a Uint8Array.
   */
  runTask<Task extends (input: never) => unknown>(
    name: string,
    input: Parameters<Task>[0],
    transferList?: (ArrayBuffer | MessagePort)[],
  ): Promise<Awaited<ReturnType<Task>>>;
  stop(): Promise<void>;
}

// Two threads let a short task pass a long one, and bound the memory of exports and imports.
const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    // With a limit, V8 collects garbage sooner instead of growing the heap.
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 },
  });
  return {
    runTask: (name, input, transferList) => pool.run({ name, input }, { transferList }),
    stop: () => pool.destroy(),
  };
}
