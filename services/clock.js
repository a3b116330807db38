import { getCalendars } from "expo-localization";

export const clock = {
  now: () => new Date(),
  /** The current IANA time zone, read from the system because Hermes caches its own. */
  getTimeZone: () => getCalendars()[0].timeZone,
  /** Milliseconds on a clock that the user cannot set. It can pause while the device sleeps. */
  getMonotonicMs: () => performance.now()
};
