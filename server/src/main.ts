// The server runs in a worker thread, because only there can a program set its own heap limit.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
// sharp's manual asks for this before any worker thread loads it.
import 'sharp';

// With a limit of 2 GB or more, which is the default, V8 lets the heap grow to four times its
// live data. Below that, it is at most twice.
const MAX_HEAP_MB = 1792;

const serverThread = new Worker(new URL('server-thread.js', import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});
for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, () => serverThread.postMessage('stop'));
}
[process.exitCode] = await once(serverThread, 'exit');
