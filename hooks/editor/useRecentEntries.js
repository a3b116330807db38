import { useRecentEntriesQuery } from "../diary/diaryQueries";

export const RECENT_ENTRY_COUNT = 60;
const NO_ENTRIES = [];

/** Returns the entries that Recent and the suggestions are based on, newest first. */
export default function useRecentEntries() {
  return useRecentEntriesQuery(RECENT_ENTRY_COUNT).data ?? NO_ENTRIES;
}
