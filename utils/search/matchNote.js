import { containsTerm, findTerm, foldCharacters, splitElisions } from "./searchText";

const BLOCK_LENGTH = 256;
const LENGTH_BEFORE_MATCH = 24;
const LENGTH_FROM_MATCH = 90;
// The remainder of a word, or of a surrogate pair, that the passage's edge has cut.
const CUT_START = /^(\S{0,12}\s|[\udc00-\udfff])?/;
const CUT_END = /(\s\S{0,12}|[\ud800-\udbff])?$/;

/** Converts an index in the folded `note` to one in `note`, to within a few characters. */
function toSourceIndex(note, normalizedIndex) {
  let remainingLength = normalizedIndex;
  for (let start = 0; start < note.length; start += BLOCK_LENGTH) {
    const block = note.slice(start, start + BLOCK_LENGTH);
    const normalizedLength = foldCharacters(block).length;
    if (remainingLength < normalizedLength) {
      return start + Math.round((remainingLength * block.length) / normalizedLength);
    }
    remainingLength -= normalizedLength;
  }
  return note.length;
}

function extractPassage(note, matchIndex) {
  const start = Math.max(0, matchIndex - LENGTH_BEFORE_MATCH);
  const end = matchIndex + LENGTH_FROM_MATCH;
  let passage = note.slice(start, end).replace(/\s+/g, " ");
  if (start > 0) passage = passage.replace(CUT_START, "…");
  if (end < note.length) passage = passage.replace(CUT_END, "…");
  return passage;
}

/** Returns `{ termTexts, passage }` for those of `terms` that occur in `note`, or null if none does. */
export function matchNote(note, terms) {
  const splitNote = splitElisions(note);
  const normalizedNote = foldCharacters(splitNote);
  const matchingTerms = terms.filter((term) => containsTerm(normalizedNote, term));
  if (matchingTerms.length === 0) return null;
  const matchIndex = toSourceIndex(splitNote, findTerm(normalizedNote, matchingTerms[0]));
  return {
    termTexts: matchingTerms.map((term) => term.text),
    passage: extractPassage(note, matchIndex)
  };
}
