import { throwIfAborted } from "./abort";
import { yieldToEventLoop } from "./batches";

const BATCH_SIZE = 200;
// Ends a batch of slow values, such as large drawings, early.
const MAX_BATCH_DURATION_MS = 25;

/** Like `values.map(mapValue)`, but a long list takes one task for each batch. */
export async function mapInBatches(values, mapValue, { onProgress, signal } = {}) {
  const results = [];
  while (results.length < values.length) {
    if (values.length > BATCH_SIZE || results.length > 0) await yieldToEventLoop();
    throwIfAborted(signal);
    const deadline = Date.now() + MAX_BATCH_DURATION_MS;
    for (const value of values.slice(results.length, results.length + BATCH_SIZE)) {
      results.push(mapValue(value));
      if (Date.now() > deadline) break;
    }
    onProgress?.(results.length / values.length);
  }
  return results;
}
