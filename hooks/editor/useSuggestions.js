import { useEffect, useMemo, useState } from "react";
import { ignoreAbortError } from "../../utils/common/abort";
import { runStepsInTasks } from "../../utils/common/steps";
import { listOwnSketches } from "../../utils/diary/ownSketches";
import { listTiles } from "../../utils/editor/libraryRows";
import { findSketchableWord } from "../../utils/suggestion/findSketchableWord";
import { prepareSuggestions } from "../../utils/suggestion/prepareSuggestions";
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

/** Returns the latest `context` that has been indexed, or null. Indexing blocks no frame. */
function usePreparedContext(context) {
  const [preparedContext, setPreparedContext] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    runStepsInTasks(prepareSuggestions(context), controller.signal).then(
      () => setPreparedContext(context),
      ignoreAbortError
    );
    return () => controller.abort();
  }, [context]);
  return preparedContext;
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

  const preparedContext = usePreparedContext(context);
  return useMemo(() => {
    if (!preparedContext) return { tiles: [], sketchableWord: null };
    return {
      tiles: listTiles(suggestSketchIds(text, preparedContext), preparedContext.ownSketches),
      sketchableWord: findSketchableWord(text, preparedContext)
    };
  }, [text, preparedContext]);
}
