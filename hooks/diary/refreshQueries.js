import { getMonth, getYear } from "../../utils/dates/dates";
import {
  ALL_ENTRIES_KEY,
  DIARY_KEY,
  MEMORIES_KEY,
  NEARBY_DATES_KEY,
  RECENT_SKETCHES_KEY,
  getDayKey,
  getMonthKey,
  getYearKey
} from "./queryKeys";

// A change on any date can alter these results.
const LIST_KEYS = [ALL_ENTRIES_KEY, MEMORIES_KEY, NEARBY_DATES_KEY, RECENT_SKETCHES_KEY];

const listDateKeys = (date) => [
  getDayKey(date),
  getMonthKey(getMonth(date)),
  getYearKey(getYear(date))
];

function refreshKey(queryClient, queryKey) {
  // A screen that opens later must not show the outdated result for a frame.
  queryClient.removeQueries({ queryKey, type: "inactive" });
  // invalidateQueries alone would keep a first read that began before the change.
  queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

/** Refreshes the queries that a change of the diary store's entries affects. */
export function refreshQueries(queryClient, { dates, isDiaryReplaced }) {
  if (isDiaryReplaced) {
    queryClient.resetQueries({ queryKey: DIARY_KEY });
    return;
  }
  for (const queryKey of [...dates.flatMap(listDateKeys), ...LIST_KEYS]) {
    refreshKey(queryClient, queryKey);
  }
}
