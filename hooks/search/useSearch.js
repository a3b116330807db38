import { useMemo } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { listQueryTerms } from "../../utils/search/queryTerms";
import { createSearchIndex, searchEntries } from "../../utils/search/searchEntries";
import useLanguage from "../language/useLanguage";
import useNoteMatchesQuery from "./useNoteMatchesQuery";

/** Searches `entries` for `query`. Lines match at once, and the matches in notes join them later. */
export default function useSearch(entries, query) {
  const language = useLanguage();
  const dateFormat = useDateFormat();
  const searchIndex = useMemo(
    () => createSearchIndex(entries, { language, dateFormat }),
    [entries, language, dateFormat]
  );
  const hasNotes = useMemo(() => entries.some((entry) => entry.hasNote), [entries]);
  const terms = useMemo(() => listQueryTerms(query, language), [query, language]);
  const noteQuery = useNoteMatchesQuery(terms, { enabled: hasNotes && terms.length > 0 });
  const noteMatches = noteQuery.data;
  const records = useMemo(
    () => searchEntries(searchIndex, terms, noteMatches),
    [searchIndex, terms, noteMatches]
  );

  return {
    searchIndex,
    terms,
    records,
    noteMatches,
    isSearchingNotes: noteQuery.isLoading,
    hasNoteError: noteQuery.isError
  };
}
