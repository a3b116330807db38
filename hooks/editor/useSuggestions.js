import { useDeferredValue, useMemo } from "react";
import { listOwnSketches } from "../../utils/diary/ownSketches";
import { listTiles } from "../../utils/editor/libraryRows";
import { findSketchableWord } from "../../utils/suggestion/findSketchableWord";
import { suggestSketchIds } from "../../utils/suggestion/suggestSketchIds";
import { useNamedSketchesQuery } from "../diary/diaryQueries";
import useLanguage from "../language/useLanguage";
import useRecentEntries from "./useRecentEntries";

/** Returns the user's sketches of `recentEntries`, followed by the older ones that have a name. */
function listCandidateSketches(recentEntries, namedSketches = []) {
  const recentSketches = listOwnSketches(recentEntries);
  const recentIds = new Set(recentSketches.map((sketch) => sketch.sketchId));
  const olderSketches = namedSketches
    .filter((sketch) => !recentIds.has(sketch.sketchId))
    .map((sketch) => ({ ...sketch, source: "drawn" }));
  return [...recentSketches, ...olderSketches].map((sketch) => ({
    ...sketch,
    id: sketch.sketchId
  }));
}

/**
 * Returns `{ tiles, sketchableWord }` for the line `text`. The entry of `editedDate` does not count
 * as an earlier day to learn from.
 */
export default function useSuggestions(text, editedDate) {
  const language = useLanguage();
  const recentEntries = useRecentEntries();
  const { data: namedSketches } = useNamedSketchesQuery();
  const context = useMemo(
    () => ({
      language,
      ownSketches: listCandidateSketches(recentEntries, namedSketches),
      recentEntries: recentEntries.filter((entry) => entry.date !== editedDate)
    }),
    [language, recentEntries, namedSketches, editedDate]
  );

  // Keystrokes render first. The first call builds an index, so it waits for the first frame too.
  const deferredText = useDeferredValue(text, null);
  return useMemo(() => {
    if (deferredText === null) return { tiles: [], sketchableWord: null };
    return {
      tiles: listTiles(suggestSketchIds(deferredText, context), context.ownSketches),
      sketchableWord: findSketchableWord(deferredText, context)
    };
  }, [deferredText, context]);
}
