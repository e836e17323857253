// The server runs in a worker thread, because only there can a program set its own heap limit.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
// sharp's manual asks for this before any worker thread loads it.
import 'sharp';

// Without a limit, V8 lets garbage grow to three times the live data on a large machine.
const MAX_HEAP_MB = 1024;

const serverThread = new Worker(new URL('server-thread.js', import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});
for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, () => serverThread.postMessage('stop'));
}
[process.exitCode] = await once(serverThread, 'exit');
