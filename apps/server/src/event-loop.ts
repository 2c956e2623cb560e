import { setImmediate } from 'node:timers/promises';
import { inBatches } from './db/expressions';

/** `Array.map` that yields to the event loop between batches, so that other requests are served. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of inBatches(items)) {
    if (results.length > 0) await setImmediate();
    for (const item of batch) results.push(mapItem(item));
  }
  return results;
}
