import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A batch of training work takes a few milliseconds. */
const BATCH_SIZE = 50;

/** Like `Array.prototype.map`, but returns to the event loop after each batch, so that requests are not blocked. */
export async function mapInBatches<Item, Result>(items: Item[], callback: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(...items.slice(start, start + BATCH_SIZE).map((item) => callback(item)));
    await yieldToEventLoop();
  }
  return results;
}
