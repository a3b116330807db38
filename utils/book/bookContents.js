import { createScheduler } from "../common/scheduler";
import { createThumbnail } from "../sketch/thumbnail";
import {
  MAX_DETAILED_BYTES,
  estimateDetailedBytes,
  selectDaysToSimplify,
  simplifyDay
} from "./sketchDetail";

function toBookDay({ entry, sketch }) {
  if (!sketch || sketch.source === "library") return { entry, sketch, thumbnail: sketch };
  const day = {
    entry,
    sketch,
    thumbnail: createThumbnail(sketch),
    isWordSketch: sketch.source === "generated",
    detailedBytes: estimateDetailedBytes(sketch)
  };
  // Simplifying at once keeps a year of the largest drawings out of memory.
  return day.detailedBytes > MAX_DETAILED_BYTES ? simplifyDay(day) : day;
}

/**
 * Resolves to `{ period, days, damagedMonths }` for a year or a month. `months` and `readFullMonth`
 * are those of the diary store.
 */
export async function readBookContents(period, { months, readFullMonth }, taskOptions) {
  const scheduler = createScheduler(taskOptions);
  const readDays = [];
  const damagedMonths = [];
  for (const month of months.filter((candidate) => candidate.startsWith(period))) {
    const { days, damagedIds } = await readFullMonth(month);
    readDays.push(...(await scheduler.mapItems(days, toBookDay)));
    if (damagedIds.length > 0) damagedMonths.push(month);
  }
  const daysToSimplify = selectDaysToSimplify(readDays);
  const days = await scheduler.mapItems(readDays, (day) =>
    daysToSimplify.has(day) ? simplifyDay(day) : day
  );
  return { period, days, damagedMonths };
}
