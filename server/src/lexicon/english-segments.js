import { listCompoundSplits } from "./compound.js";
import { getEnglishRole, isFunctionWord } from "./function-words.js";
import { MatchType } from "./match-type.js";
import { resolvePhrase } from "./resolve-phrase.js";
import { CorrectionCost, getSpellingKeys, selectCorrection } from "./spelling.js";
import { findRow, isCurated } from "./term-lookup.js";
import { segmentTokens } from "./tokenize.js";
import { Category, HeadPosition } from "./word-classes.js";

const MIN_UNVERIFIED_COMPOUND_LENGTH = 7;

/** Tests for a verb that has the picture of a noun with the same stem: "pawned". */
function isPastTense(text, row) {
  return row?.matchType === MatchType.INFLECTION && text.endsWith("ed");
}

/** Reads `tokens` as `Segment`s, each with the columns of its row in the terms table. */
export function listEnglishSegments(tokens, rowsByTerm) {
  const texts = segmentTokens(tokens, (run) => findRow(rowsByTerm, run));
  return texts.map((text, index) => {
    const row = findRow(rowsByTerm, text);
    const role = getEnglishRole(text, texts[index + 1]);
    return { ...row, text, isKnown: Boolean(row), role, isExact: !isPastTense(text, row) };
  });
}

/** Resolves a closed compound that WordNet lacks by its head, if both parts are common words. */
async function resolveCompound(word, repository) {
  if (word.length < MIN_UNVERIFIED_COMPOUND_LENGTH) return undefined;
  const splits = listCompoundSplits(word).map(({ modifier, head }) => [modifier, head]);
  const rowsByTerm = await repository.findTerms(splits.flat());
  const isCommonWord = (part) => isCurated(rowsByTerm.get(part)) && !isFunctionWord(part);
  const parts = splits.find((split) => split.every(isCommonWord));
  if (!parts) return undefined;

  const segments = parts.map((text) => ({
    ...rowsByTerm.get(text),
    text,
    role: getEnglishRole(text)
  }));
  const match = resolvePhrase(segments, HeadPosition.BEFORE_CONNECTOR);
  return { targets: match?.targets, matchType: MatchType.COMPOUND, english: parts.join(" ") };
}

async function resolveUnknownWord(word, repository) {
  const candidates = await repository.findSpellingCandidates(getSpellingKeys(word));
  const correction = selectCorrection(word, candidates);
  if (!correction) return resolveCompound(word, repository);
  // A word one edit from a known word is not a compound: "bannana" is not "ban" and "nana".
  if (correction.cost === CorrectionCost.TWO_EDITS) {
    const compound = await resolveCompound(word, repository);
    if (compound?.targets) return compound;
  }
  const rowsByTerm = await repository.findTerms([correction.term]);
  const row = rowsByTerm.get(correction.term);
  // The name of a country with another ending is a nationality in some language: "irlandese".
  if (
    row.category === Category.COUNTRY &&
    word.length > row.term.length &&
    word.at(-1) !== row.term.at(-1)
  ) {
    return undefined;
  }
  return { ...row, matchType: MatchType.SPELLING, english: correction.term };
}

/** Applies spelling correction and compound splitting. `english` holds the corrected text. */
export function correctEnglishSegments(segments, repository) {
  return Promise.all(
    segments.map(async (segment) => {
      if (segment.isKnown && !segment.isSplittable) return segment;
      const resolveText = segment.isKnown ? resolveCompound : resolveUnknownWord;
      return { ...segment, ...(await resolveText(segment.text, repository)) };
    })
  );
}
