import { LOCK_TIMEOUT_MS } from "../../constants/limits";

const CLOCK_TOLERANCE_MS = 2000;

export function readClocks(clock) {
  return { wallMs: clock.now().getTime(), monotonicMs: clock.getMonotonicMs() };
}

/**
 * Decides whether the time between two readClocks results requires the lock. The monotonic clock
 * can pause while the device sleeps, so the wall clock measures the timeout. A wall clock that
 * advanced less than the monotonic clock was set back and cannot be trusted.
 */
export function hasLockTimedOut(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs > LOCK_TIMEOUT_MS || wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
}
