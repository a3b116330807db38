import { useQuery } from "@tanstack/react-query";
import { useDiaryStore } from "../../contexts/StorageContext";
import { searchNotes } from "../../storage/search/searchNotes";
import { throwIfAborted } from "../../utils/common/abort";
import { NOTES_KEY } from "../diary/queryKeys";

const DEBOUNCE_MS = 250;

/** Searches the notes once typing pauses. A change of `terms` aborts the earlier search. */
export default function useNoteMatchesQuery(terms, { enabled }) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: [...NOTES_KEY, "search", terms],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      throwIfAborted(signal);
      return searchNotes(diary, terms, signal);
    },
    enabled,
    // One result can hold a passage for every day.
    gcTime: 0
  });
}
