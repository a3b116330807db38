import { throwIfAborted } from "./abort";
import { splitIntoBatches, yieldToEventLoop } from "./batches";

const BATCH_SIZE = 200;

/** Like `values.map(mapValue)`, but a long list takes one task for each batch. */
export async function mapInBatches(values, mapValue, { onProgress, signal } = {}) {
  const results = [];
  for (const batch of splitIntoBatches(values, BATCH_SIZE)) {
    if (values.length > BATCH_SIZE) await yieldToEventLoop();
    throwIfAborted(signal);
    results.push(...batch.map((value) => mapValue(value)));
    onProgress?.(results.length / values.length);
  }
  return results;
}
