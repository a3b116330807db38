import { getPeriodType } from "../../utils/dates/periods";
import { libraryItems } from "../../utils/sketch/library";
import { queryDay, queryMonth, querySketch, queryYear } from "../diary/queries";

async function queryDayPeriod(diary, date) {
  const day = await queryDay(diary, date);
  return { daysByDate: new Map(day ? [[date, day]] : []), isDamaged: Boolean(day?.isDamaged) };
}

const QUERIES_BY_PERIOD_TYPE = { day: queryDayPeriod, month: queryMonth, year: queryYear };

const isLibraryOutline = (svgPath) => libraryItems.some((item) => item.svgPath === svgPath);

/** A finger drawing counts if it was drawn on an outline that is not the library's. */
async function containsWordSketch(diary, entries) {
  if (entries.some((entry) => entry.sketchSource === "generated")) return true;
  for (const { sketchId } of entries.filter((entry) => entry.sketchSource === "drawn")) {
    const sketch = await querySketch(diary, sketchId);
    if (sketch?.svgPath && !isLibraryOutline(sketch.svgPath)) return true;
  }
  return false;
}

/**
 * Resolves to `{ daysByDate, isDamaged, hasWordSketch }` for `period`, or to null if `period` is
 * invalid or has no entry.
 */
export async function queryPicture(diary, period) {
  const queryPeriod = QUERIES_BY_PERIOD_TYPE[getPeriodType(period)];
  if (!queryPeriod) return null;
  const { daysByDate, isDamaged } = await queryPeriod(diary, period);
  if (daysByDate.size === 0 && !isDamaged) return null;
  const entries = [...daysByDate.values()].map((day) => day.entry);
  return { daysByDate, isDamaged, hasWordSketch: await containsWordSketch(diary, entries) };
}
