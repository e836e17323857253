export interface BatchQueueOptions<Item, Result> {
  /** How many batches are processed at once. */
  concurrency: number;
  maxBatchSize: number;
  /** Two items with the same key are never in the same batch. */
  getKey(item: Item): unknown;
  /** Resolves to one result for each item, in the same order. A rejection rejects every item. */
  processBatch(items: Item[]): Promise<Result[]>;
}

interface Entry<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that processes an item. No item waits for a batch to fill: batches form only
 * from the items that arrive while `concurrency` batches are running.
 */
export function createBatchQueue<Item, Result>(
  options: BatchQueueOptions<Item, Result>,
): (item: Item) => Promise<Result> {
  const waitingEntries = new Set<Entry<Item, Result>>();
  let runningCount = 0;

  function takeBatch(): Entry<Item, Result>[] {
    const entriesByKey = new Map<unknown, Entry<Item, Result>>();
    for (const entry of waitingEntries) {
      const key = options.getKey(entry.item);
      if (entriesByKey.has(key)) continue;
      entriesByKey.set(key, entry);
      waitingEntries.delete(entry);
      if (entriesByKey.size === options.maxBatchSize) break;
    }
    return [...entriesByKey.values()];
  }

  async function drainQueue(): Promise<void> {
    runningCount += 1;
    while (waitingEntries.size > 0) {
      const batch = takeBatch();
      try {
        const results = await options.processBatch(batch.map((entry) => entry.item));
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const entry of batch) entry.reject(error);
      }
    }
    runningCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waitingEntries.add({ item, resolve, reject });
      if (runningCount < options.concurrency) void drainQueue();
    });
}
