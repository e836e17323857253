import { startTestServer } from '@tapak/dev/testing/test-server';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openJobQueue } from './job-queue';

const server = await startTestServer();
afterAll(() => server.stop());

const POLL_OPTIONS = { timeout: 30_000 };

function createJobType() {
  return {
    name: `test-${randomUUID()}`,
    retryLimit: 1,
    retryDelaySeconds: 0,
    expireInSeconds: 60,
    concurrency: 4,
  };
}

async function startQueue(type, run) {
  const queue = await openJobQueue(server.db, [type], vi.fn());
  onTestFinished(() => queue.stop());
  await queue.startWorkers([{ type, run }]);
  return queue;
}

async function countCompletedJobs(type) {
  const rows = await server.db.query(
    `SELECT FROM pgboss.job WHERE name = $1 AND state = 'completed'`,
    [type.name],
  );
  return rows.length;
}

test('two servers run each job of a backlog exactly once', async () => {
  const type = createJobType();
  const run = vi.fn();
  const queue = await startQueue(type, run);
  await startQueue(type, run);

  await queue.enqueue(
    server.db,
    type,
    Array.from({ length: 200 }, (_, index) => ({ index })),
  );

  await expect.poll(() => countCompletedJobs(type), POLL_OPTIONS).toBe(200);
  expect(run).toHaveBeenCalledTimes(200);
});

test('a failed job is retried without the rest of its batch', async () => {
  const type = createJobType();
  const run = vi.fn().mockRejectedValueOnce(new Error('first call fails'));
  const queue = await startQueue(type, run);

  await queue.enqueue(server.db, type, [{ index: 0 }, { index: 1 }, { index: 2 }]);

  await expect.poll(() => countCompletedJobs(type), POLL_OPTIONS).toBe(3);
  expect(run).toHaveBeenCalledTimes(4);
});
