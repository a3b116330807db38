// Hermes keeps the time zone that it started in, so a Date's own local fields are wrong after a
// flight. These functions convert in an explicit IANA time zone, such as clock.getTimeZone().
import { lightFormat } from "date-fns/lightFormat";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";

/** Returns `{ date: "YYYY-MM-DD", time: "HH:MM" }` for a Date, a timestamp or an ISO string. */
export function toLocalTime(instant, timeZone) {
  const zonedTime = toZonedTime(instant, timeZone);
  return { date: lightFormat(zonedTime, "yyyy-MM-dd"), time: lightFormat(zonedTime, "HH:mm") };
}

const toWallClockMs = ({ date, time }) => Date.parse(`${date}T${time}Z`);

/** Returns the Date of a local `{ date, time }`. A time that DST skips moves forward. */
export function fromLocalTime(localTime, timeZone) {
  const instant = fromZonedTime(`${localTime.date}T${localTime.time}`, timeZone);
  // fromZonedTime moves a skipped time back, possibly into the previous date.
  const skippedMs = toWallClockMs(localTime) - toWallClockMs(toLocalTime(instant, timeZone));
  return new Date(instant.getTime() + skippedMs);
}

export function getCurrentLocalTime(clock) {
  return toLocalTime(clock.now(), clock.getTimeZone());
}

export function getToday(clock) {
  return getCurrentLocalTime(clock).date;
}
