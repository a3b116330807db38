import { getMonth, getYear } from "../../utils/dates/dates";
import { listAnniversaryDates, listFallbackMemories } from "../../utils/dates/memories";
import {
  ALL_ENTRIES_KEY,
  DIARY_KEY,
  MEMORIES_KEY,
  NAMED_SKETCHES_KEY,
  NEARBY_DATES_KEY,
  NOTES_KEY,
  OWN_SKETCHES_KEY,
  RECENT_ENTRIES_KEY,
  RECOVERY_OFFER_KEY,
  getDayKey,
  getMonthKey,
  getSketchKey,
  getYearKey
} from "./queryKeys";

function listChangedKeys(change) {
  const { dates, sketchIds } = change;
  return [
    ...dates.map(getDayKey),
    ...[...new Set(dates.map(getMonth))].map(getMonthKey),
    ...[...new Set(dates.map(getYear))].map(getYearKey),
    ...sketchIds.map(getSketchKey),
    ALL_ENTRIES_KEY,
    RECENT_ENTRIES_KEY,
    change.changesDateList && NEARBY_DATES_KEY,
    change.changesNotes && NOTES_KEY,
    change.changesOwnSketches && OWN_SKETCHES_KEY,
    change.changesSketchNames && NAMED_SKETCHES_KEY
  ].filter(Boolean);
}

function isMemoryDate(date, today) {
  const occasions = [...listAnniversaryDates(today, getYear(date)), ...listFallbackMemories(today)];
  return occasions.some((occasion) => occasion.date === date);
}

function refreshMatchingQueries(queryClient, filters) {
  // A screen that opens later must not show the outdated result for a frame.
  queryClient.removeQueries({ ...filters, type: "inactive" });
  // invalidateQueries alone would keep a first read that began before the change.
  queryClient.cancelQueries(filters);
  queryClient.invalidateQueries(filters);
}

/** Refreshes the queries that `change`, from the diary store's subscribeToEntries, affects. */
export function refreshQueries(queryClient, change) {
  if (change.isDiaryReplaced) {
    queryClient.removeQueries({ queryKey: DIARY_KEY, type: "inactive" });
    queryClient.resetQueries({ queryKey: DIARY_KEY });
    return;
  }
  for (const queryKey of listChangedKeys(change)) refreshMatchingQueries(queryClient, { queryKey });
  refreshMatchingQueries(queryClient, {
    queryKey: MEMORIES_KEY,
    predicate: ({ queryKey }) =>
      change.dates.some((date) => isMemoryDate(date, queryKey.at(-1).today))
  });
  // A change can shrink an offer, but cannot create one.
  refreshMatchingQueries(queryClient, {
    queryKey: RECOVERY_OFFER_KEY,
    predicate: ({ state }) => state.data !== null
  });
}
