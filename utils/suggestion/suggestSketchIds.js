import { isLibraryId, toLibraryId } from "../sketch/library.js";
import { analyzeLine } from "./analyzeLine.js";
import { isOwnSketchAllowed, isSlugAllowed } from "./careRules.js";
import { findCompletions } from "./findCompletions.js";
import { containsMatch } from "./findMatches.js";
import { findLearnedSketchIds } from "./learnedSketches.js";
import { findNameMatches } from "./ownSketchNames.js";
import { listCandidates } from "./rankDrawings.js";
import { scoreMatches } from "./scoreMatches.js";

const NO_ITEMS = [];
// Leaves room among four tiles for what the line itself says.
const MAX_LEARNED_COUNT = 2;

const toSlug = (libraryId) => libraryId.slice(toLibraryId("").length);

function listNamedIds(line, nameMatches) {
  return nameMatches
    .filter((nameMatch) => {
      const cueMatches = line.cueMatches.filter(
        (cueMatch) => containsMatch(nameMatch, cueMatch) || containsMatch(cueMatch, nameMatch)
      );
      return isOwnSketchAllowed(nameMatch.entry.sketch, [...scoreMatches(cueMatches).keys()], line);
    })
    .map(({ entry }) => entry.sketch.id);
}

function isLearnedIdAllowed(sketchId, line, ownSketches) {
  if (isLibraryId(sketchId)) return isSlugAllowed(toSlug(sketchId), line);
  return !line.isPainful && ownSketches.some(({ id }) => id === sketchId);
}

/**
 * Returns the ids of the sketches that fit `text`, best first: those of `ownSketches` that it names,
 * those that `recentEntries` pair with its words, and then library drawings. A painful line starts
 * with its quiet drawing. Both arrays are indexed once per reference.
 */
export function suggestSketchIds(
  text,
  { language, ownSketches = NO_ITEMS, recentEntries = NO_ITEMS }
) {
  const line = analyzeLine(text, language);
  const nameMatches = findNameMatches(line, ownSketches);
  // A name loses its dictionary sense: the dog Biscuit is not a cookie.
  const cueMatches = line.cueMatches.filter(
    (cueMatch) => !nameMatches.some((nameMatch) => containsMatch(nameMatch, cueMatch))
  );
  const libraryIds = listCandidates({ ...line, cueMatches }, findCompletions(text, line)).map(
    ({ slug }) => toLibraryId(slug)
  );
  const learnedIds = findLearnedSketchIds(line, recentEntries, language).filter((sketchId) =>
    isLearnedIdAllowed(sketchId, line, ownSketches)
  );
  return [
    ...new Set([
      ...(line.isPainful ? libraryIds.slice(0, 1) : []),
      ...listNamedIds(line, nameMatches),
      ...[...new Set(learnedIds)].slice(0, MAX_LEARNED_COUNT),
      ...libraryIds
    ])
  ];
}
