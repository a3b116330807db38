import { throwIfAborted } from "../../utils/common/abort";
import { yieldToEventLoop } from "../../utils/common/batches";

const MAX_TASK_DURATION_MS = 25;

/**
 * Returns `reportSteps(stepCount)` for an operation of `totalStepCount` steps. It calls
 * `onProgress(fraction)`, ends the current task if that has run for too long, and rejects with an
 * AbortError once `signal` is aborted.
 */
export function createProgressTracker(totalStepCount, { onProgress, signal }) {
  let completedStepCount = 0;
  let taskStartTime = Date.now();

  return async function reportSteps(stepCount) {
    completedStepCount += stepCount;
    if (stepCount > 0) onProgress?.(completedStepCount / totalStepCount);
    if (Date.now() - taskStartTime > MAX_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartTime = Date.now();
    }
    throwIfAborted(signal);
  };
}
