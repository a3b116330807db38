import { useMemo } from "react";
import { useStoredState } from "../../contexts/StorageContext";
import { listOwnSketches } from "../../utils/diary/ownSketches";
import {
  TILES_PER_ROW,
  createSection,
  listCategoryRows,
  listRecentRows,
  listSearchRows
} from "../../utils/editor/libraryRows";
import { useOwnSketchesQuery } from "../diary/diaryQueries";
import useLanguage from "../language/useLanguage";
import useRecentEntries from "./useRecentEntries";

/**
 * Returns `{ rows, canShowAllOwn, hasOwnSketches }` for the Library tab. The whole diary is read
 * only for a search or with `showsAllOwn`, so that opening the editor does not slow with its age.
 */
export default function useLibraryRows(query, showsAllOwn) {
  const language = useLanguage();
  const dayCount = useStoredState((state) => state.dayCount);
  const recentEntries = useRecentEntries();
  const { data: allOwnSketches } = useOwnSketchesQuery({ enabled: showsAllOwn || query !== "" });
  const recentOwnSketches = useMemo(() => listOwnSketches(recentEntries), [recentEntries]);
  const ownSketches = allOwnSketches ?? recentOwnSketches;
  const hasOlderEntries = recentEntries.length > 0 && recentEntries.length < dayCount;
  const canShowAllOwn = hasOlderEntries || ownSketches.length > TILES_PER_ROW;

  const rows = useMemo(() => {
    if (query) return listSearchRows(query, ownSketches, language);
    const ownTiles = showsAllOwn ? ownSketches : ownSketches.slice(0, TILES_PER_ROW);
    return [
      ...listRecentRows(recentEntries, ownSketches),
      ...(ownTiles.length > 0 || canShowAllOwn ? createSection("own", ownTiles) : []),
      ...listCategoryRows()
    ];
  }, [query, language, recentEntries, ownSketches, showsAllOwn, canShowAllOwn]);

  return { rows, canShowAllOwn, hasOwnSketches: ownSketches.length > 0 };
}
