import { isValidDate } from "./dates";

const PERIOD_PATTERN = /^(\d{4})(?:-(\d{2})(?:-(\d{2}))?)?$/;

/** Returns "year", "month" or "day" for "YYYY", "YYYY-MM" or "YYYY-MM-DD", otherwise null. */
export function getPeriodType(period) {
  const match = PERIOD_PATTERN.exec(period);
  if (!match) return null;
  const [, year, month, day] = match;
  const firstDate = [year, month ?? "01", day ?? "01"].join("-");
  if (!isValidDate(firstDate)) return null;
  if (day) return "day";
  return month ? "month" : "year";
}
