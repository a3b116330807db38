import { memoizeByKey } from "../common/memoizeByKey.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { containsMatch, findMatches } from "./findMatches.js";
import { getLanguageIndex, joinTokens } from "./languageIndex.js";
import { TermTable } from "./TermTable.js";
import { SYMBOL } from "./tokenize.js";

const getNameTables = memoizeByReference((ownSketches) =>
  memoizeByKey((language) => {
    const { grammar, readWords } = getLanguageIndex(language);
    const table = new TermTable(grammar);
    for (const sketch of ownSketches) {
      const tokens = readWords(sketch.label ?? "")
        .map(({ text }) => text)
        .filter((text) => text !== "" && !SYMBOL.test(text));
      if (tokens.length > 0) table.addTerm(joinTokens(tokens, grammar), { sketch });
    }
    return table.addAliases();
  })
);

/** Returns whether a longer term of `line` contains `match`, as "hot dog" contains "dog". */
export function isInsideLongerTerm(match, line) {
  return line.cueMatches.some(
    (cueMatch) => containsMatch(cueMatch, match) && !containsMatch(match, cueMatch)
  );
}

/**
 * Returns the matches of the labels of `ownSketches` in the `analyzeLine` result `line`. Each has
 * `entry.sketch`, the first sketch with that label.
 */
export function findNameMatches(line, ownSketches) {
  const table = getNameTables(ownSketches)(line.language);
  // A single Han character inside a longer term is part of another word: "花" in "花火".
  return findMatches(line.words, table).filter(
    (match) => match.term.length > 1 || !isInsideLongerTerm(match, line)
  );
}
