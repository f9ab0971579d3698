import { splitIntoBatches } from '../../sync/batches';

/** Resolves after pending touches and renders have run. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` for consecutive batches, and yields before each to keep the UI responsive. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (const batch of splitIntoBatches(items, batchSize)) {
    await yieldToEventLoop();
    await processBatch(batch);
  }
}

/** Like `Array.map`, with the yields of `forEachBatch`. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(items, batchSize, (batch) => {
    results.push(...batch.map((item) => mapItem(item)));
  });
  return results;
}
