import { loadWordData } from "../../locales/wordData.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { analyzeLine } from "./analyzeLine.js";
import { SETBACK_LIST_NAMES } from "./careLists.js";
import { containsMatch, findMatches } from "./findMatches.js";
import { getGrammar } from "./grammar.js";
import { findNameMatches, isInsideLongerTerm } from "./ownSketchNames.js";
import { isBesideMember } from "./properNames.js";
import { TermTable } from "./TermTable.js";
import { parseTerms, splitList, WORD_JOINER } from "./tokenize.js";

const BLOCKING_CAUTIONS = [...SETBACK_LIST_NAMES, "likelyPain", "possiblePain"];

export const getSketchableTable = memoizeByKey((language) => {
  const list = loadWordData(language, "sketchableWords");
  const table = new TermTable(getGrammar(language));
  const spellings = splitList(list);
  parseTerms(list, table.grammar).forEach((term, index) =>
    table.addTerm(term, { spelling: spellings[index] })
  );
  return table.addAliases();
});

const isReserved = ({ isLabel, isIdentity, isCommon, isNeutral }) =>
  isLabel || isIdentity || isCommon || isNeutral;

/**
 * Returns `{ word, language }` for a word of `text` that the word service can draw and that names
 * neither a library drawing nor one of `ownSketches`. A word without any cue is preferred. Returns
 * null if there is none, or if the line is painful or sensitive, or has one of `BLOCKING_CAUTIONS`.
 */
export function findSketchableWord(text, { language, ownSketches }) {
  const line = analyzeLine(text, language);
  if (text.trim() === "" || line.isPainful || line.isSensitive) return null;
  if (line.cautions.some((caution) => BLOCKING_CAUTIONS.includes(caution))) return null;
  const reservedMatches = [
    ...line.cueMatches.filter(({ entry, confidence }) => confidence === 1 && isReserved(entry)),
    ...(ownSketches ? findNameMatches(line, ownSketches) : [])
  ];
  const typedWords = line.words.map((word) => word.typedWord ?? word);
  const matches = findMatches(typedWords, getSketchableTable(line.language)).filter(
    (match) =>
      !isInsideLongerTerm(match, line) &&
      !isBesideMember(match, line.memberMatches) &&
      !reservedMatches.some((reservedMatch) => containsMatch(reservedMatch, match))
  );
  const bestMatch =
    matches.find((match) => !line.cueMatches.some((cueMatch) => containsMatch(cueMatch, match))) ??
    matches[0];
  if (!bestMatch) return null;
  return { word: bestMatch.entry.spelling.replaceAll(WORD_JOINER, " "), language: line.language };
}
