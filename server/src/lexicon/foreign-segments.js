import { splitCompound } from "./compound.js";
import { GENERIC_WORDS } from "./function-words.js";
import { MatchType } from "./match-type.js";
import { splitUnspaced } from "./split-unspaced.js";
import { isSafeLoanword } from "./term-lookup.js";
import { segmentTokens } from "./tokenize.js";
import { Category, Role } from "./word-classes.js";

function splitWord(text, language, { isRequested }) {
  const { isUnspaced, linkingElements } = language.grammar;
  if (isUnspaced) return splitUnspaced(text, language);
  // A word of another language contains parts by coincidence: French "incarnation" has no "Nation".
  return isRequested && linkingElements.length > 0 ? splitCompound(text, language) : undefined;
}

/**
 * Reads `tokens` as `Segment`s of a language other than English. A personal name is never inflected
 * or split, and is a word only in the requested language: "Luna".
 */
export function listForeignSegments(tokens, language, { isName, isRequested }) {
  return segmentTokens(tokens, (run) => language.findWord(run)).flatMap((text) => {
    const segment = language.findWord(text);
    if (isName(text)) {
      const isWord = isRequested && segment && !segment.isDerived;
      return isWord ? segment : { text, category: Category.NAME };
    }
    return (
      segment ??
      language.findKeyword(text) ??
      splitWord(text, language, { isRequested }) ?? { text }
    );
  });
}

function addEnglishRow(segment, row) {
  const { term, targets, isLiteral, category } = row;
  const role = segment.role ?? (GENERIC_WORDS.has(term) ? Role.GENERIC : undefined);
  return { ...segment, role, targets, isLiteral, category };
}

/** Tests whether an unlisted word is only built on the name of a country: "Japanerin", タイ系. */
function isDemonym({ category, isDerived }, nextSegment, { isUnspaced }) {
  if (category !== Category.COUNTRY) return false;
  return isUnspaced ? nextSegment && !nextSegment.isKnown : isDerived;
}

/** Gives each segment the picture of its English term. An unknown word may be an English loanword. */
export async function resolveForeignSegments(segments, { grammar }, repository) {
  const getTerm = ({ isKnown, english, text }) => (isKnown ? english : text);
  const rowsByTerm = await repository.findTerms(segments.map(getTerm).filter(Boolean));
  const translations = segments.map((segment) => {
    const row = rowsByTerm.get(getTerm(segment));
    const translation = { ...segment, matchType: MatchType.TRANSLATION, isLiteral: true };
    const hasEnglishRow = row && (segment.isKnown || isSafeLoanword(row));
    return hasEnglishRow ? addEnglishRow(translation, row) : translation;
  });
  return translations.map((segment, index) =>
    isDemonym(segment, translations[index + 1], grammar)
      ? { text: segment.text, category: Category.ORIGIN }
      : segment
  );
}
