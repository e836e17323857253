import { expect, test } from 'vitest';
import { createBatchQueue } from './batch-queue';

/** An item's key is its first character. A batch that contains "fail" is rejected. */
function createTestQueue() {
  const batches = [];
  const processItem = createBatchQueue({
    concurrency: 1,
    maxBatchSize: 2,
    getKey: (item) => item[0],
    async processBatch(items) {
      batches.push(items);
      if (items.includes('fail')) throw new Error('batch failed');
      return items.map((item) => item.toUpperCase());
    },
  });
  return { batches, processItem };
}

test('items that arrive during a batch form the next batches', async () => {
  const { batches, processItem } = createTestQueue();

  await Promise.all(['a', 'b', 'c', 'd'].map(processItem));

  expect(batches).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('each item gets its own result', async () => {
  const { processItem } = createTestQueue();

  expect(await Promise.all(['a', 'b', 'c'].map(processItem))).toEqual(['A', 'B', 'C']);
});

test('items with the same key are in separate batches', async () => {
  const { batches, processItem } = createTestQueue();

  await Promise.all(['a', 'b1', 'b2', 'c'].map(processItem));

  expect(batches).toEqual([['a'], ['b1', 'c'], ['b2']]);
});

test('a failed batch rejects its own items only', async () => {
  const { processItem } = createTestQueue();

  const outcomes = await Promise.allSettled(['a', 'b', 'fail', 'd'].map(processItem));

  const statuses = outcomes.map((outcome) => outcome.status);
  expect(statuses).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});
