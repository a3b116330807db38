import { createScheduler } from "../../utils/common/scheduler";

/**
 * Returns `reportSteps(stepCount)` for an operation of `totalStepCount` steps. It calls
 * `onProgress(fraction)`, ends the current task if that has run for too long, and rejects with an
 * AbortError once `signal` is aborted.
 */
export function createProgressTracker(totalStepCount, { onProgress, signal }) {
  const { yieldIfDue } = createScheduler({ signal });
  let completedStepCount = 0;

  return async function reportSteps(stepCount) {
    completedStepCount += stepCount;
    const fraction = completedStepCount / totalStepCount;
    if (stepCount > 0) onProgress?.(fraction);
    await yieldIfDue(fraction);
  };
}
