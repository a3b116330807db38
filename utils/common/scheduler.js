import { throwIfAborted } from "./abort";
import { yieldToEventLoop } from "./batches";

// By time and not by count, because one entry can be a word or many pages.
const TIME_SLICE_MS = 25;

/** Returns a scheduler, which divides long work into short tasks and reports its progress. */
export function createScheduler({ onProgress, signal } = {}) {
  let sliceStartMs = performance.now();
  const isSliceOver = () => performance.now() - sliceStartMs >= TIME_SLICE_MS;

  function createRange(start, end) {
    const toProgress = (fraction) => start + (end - start) * fraction;
    const reportProgress = (fraction) => onProgress?.(toProgress(fraction));

    async function yieldIfDue(fraction) {
      if (isSliceOver()) {
        reportProgress(fraction);
        await yieldToEventLoop();
        sliceStartMs = performance.now();
      }
      throwIfAborted(signal);
    }

    async function mapItems(items, mapItem) {
      const results = [];
      for (let index = 0; index < items.length; index += 1) {
        if (index === 0 || isSliceOver()) await yieldIfDue(index / items.length);
        results.push(mapItem(items[index], index));
      }
      return results;
    }

    return {
      yieldIfDue,
      mapItems,
      /** The options for a function that divides its own work. */
      taskOptions: { onProgress: reportProgress, signal },
      /** Returns a scheduler whose progress fills the given part of this one's. */
      getRange: (from, to) => createRange(toProgress(from), toProgress(to))
    };
  }

  return createRange(0, 1);
}
