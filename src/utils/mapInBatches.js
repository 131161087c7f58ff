import chunk from 'lodash/chunk';
import { waitForNextTask } from './waitForNextTask';

/** Like `items.map(mapItem)`, but reports progress (0-1) and yields the thread after each batch. */
export async function mapInBatches(items, mapItem, { batchSize, onProgress }) {
  const results = [];
  for (const batch of chunk(items, batchSize)) {
    results.push(...batch.map(item => mapItem(item)));
    onProgress?.(results.length / items.length);
    await waitForNextTask();
  }
  return results;
}
