// Long synchronous work is written as a generator that yields between its steps.
import { throwIfAborted } from "./abort.js";
import { yieldToEventLoop } from "./batches.js";

// Half a frame.
const TIME_SLICE_MS = 8;

/** Runs the remaining `steps` in the current task. */
export function runSteps(steps) {
  let isDone = false;
  while (!isDone) isDone = steps.next().done;
}

/** Runs `steps` in short tasks after the current one. Rejects once `signal` is aborted. */
export async function runStepsInTasks(steps, signal) {
  let deadlineMs = -Infinity;
  do {
    if (performance.now() >= deadlineMs) {
      await yieldToEventLoop();
      throwIfAborted(signal);
      deadlineMs = performance.now() + TIME_SLICE_MS;
    }
  } while (!steps.next().done);
}
