import { hasLockTimedOut } from "../../utils/lock/lockTimeout";

test.each([
  ["exactly 60 s does not lock", 60000, 60000, false],
  ["more than 60 s locks", 60001, 60001, true],
  ["a night during which the monotonic clock paused locks", 8 * 3600000, 1000, true],
  ["a clock set back before the start locks", -3600000, 5000, true],
  ["a clock set back to hide ten minutes locks", 10000, 600000, true],
  ["a one-second clock correction does not lock", 9000, 10000, false]
])("%s", (_name, wallElapsedMs, monotonicElapsedMs, isLocked) => {
  const start = { wallMs: 1790000000000, monotonicMs: 500 };
  const end = {
    wallMs: start.wallMs + wallElapsedMs,
    monotonicMs: start.monotonicMs + monotonicElapsedMs
  };
  expect(hasLockTimedOut(start, end)).toBe(isLocked);
});
