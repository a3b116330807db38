export const clock = {
  now: () => new Date(),
  /** Milliseconds on a clock that the user cannot set. It can pause while the device sleeps. */
  getMonotonicMs: () => performance.now()
};
