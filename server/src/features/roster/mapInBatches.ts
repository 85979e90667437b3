import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Maps `items`, and yields to the event loop between batches so that a long roster does not stall other requests. */
export async function mapInBatches<Item, Result>(items: Item[], mapItem: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(...items.slice(start, start + BATCH_SIZE).map(mapItem));
    await setImmediate();
  }
  return results;
}
