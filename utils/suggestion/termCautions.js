import { containsMatch } from "./findMatches.js";
import { hasCue } from "./hasCue.js";
import { LEVEL_WEIGHTS } from "./languageIndex.js";
import { splitList } from "./tokenize.js";

const SORROW_SLUGS = splitList("sad lonely broken-heart");
const JOY_SLUGS = splitList("smile excited");

/** Tests whether `cueMatches` name a sorrow or negate a joy: "lonely", "not happy". */
function hasSorrowCue(cueMatches) {
  const negatesJoy = ({ entry: { weights }, isNegated }) =>
    isNegated && JOY_SLUGS.some((slug) => weights?.[slug] >= LEVEL_WEIGHTS.direct);
  return hasCue(cueMatches, SORROW_SLUGS, LEVEL_WEIGHTS.direct) || cueMatches.some(negatesJoy);
}

export const listHarmlessMatches = (careMatches) =>
  careMatches.filter(({ entry }) => entry.listName === "harmless");

/** Returns those of `matches` that no `harmless` term of `careMatches` contains. */
export function removeHarmlessMatches(matches, careMatches) {
  const harmlessMatches = listHarmlessMatches(careMatches);
  return matches.filter(
    (match) => !harmlessMatches.some((outerMatch) => containsMatch(outerMatch, match))
  );
}

/** Returns the list names of `cautionMatches`. A sorrow among `cueMatches` is a setback too. */
export function listTermCautions(cautionMatches, cueMatches) {
  const listNames = cautionMatches.map(({ entry }) => entry.listName);
  return hasSorrowCue(cueMatches) ? [...listNames, "setback"] : listNames;
}
