// A base character with its accents, or one decomposed Hangul syllable.
const GRAPHEME = /[^][\u0300-\u036f\u1160-\u11ff]*/g;
const MAX_COMPOUND_LENGTH = 40;
const BOTH_PARTS_CONFIDENCE = 0.9;
const SINGLE_PART_CONFIDENCE = 0.7;

const countGraphemes = (word) => word.match(GRAPHEME).length;

/** Returns `start` and each spelling of it without a linker: "geburtstags", "geburtstag". */
function listModifiers(start, { linkers, minPartLength }) {
  const stems = linkers
    .filter((linker) => start.endsWith(linker) && start.length - linker.length >= minPartLength)
    .map((linker) => start.slice(0, -linker.length));
  return [start, ...stems];
}

/**
 * Splits `word` into a term and an inflected term, and returns `{ parts, confidence }` or null. If
 * no split has both, the longest part is returned alone. The last part must share its first
 * `minHeadStemLength` graphemes with its term, so that a particle does not count towards its length.
 */
export function splitCompound(word, rules, { isTerm, listForms }) {
  const { minPartLength, minSinglePartLength, minHeadStemLength = 0 } = rules;
  const graphemes = word.match(GRAPHEME);
  if (graphemes.length > MAX_COMPOUND_LENGTH) return null;
  const singleParts = [];
  for (let index = minPartLength; index <= graphemes.length - minPartLength; index += 1) {
    const start = graphemes.slice(0, index).join("");
    const head = word.slice(start.length);
    const headStem = graphemes.slice(index, index + minHeadStemLength).join("");
    const isHead = listForms(head).some((form) => form.startsWith(headStem) && isTerm(form));
    const parts = [listModifiers(start, rules).find(isTerm), isHead && head].filter(Boolean);
    if (parts.length === 2) return { parts, confidence: BOTH_PARTS_CONFIDENCE };
    singleParts.push(...parts.filter((part) => countGraphemes(part) >= minSinglePartLength));
  }
  const [longestPart] = singleParts.sort((first, second) => second.length - first.length);
  return longestPart ? { parts: [longestPart], confidence: SINGLE_PART_CONFIDENCE } : null;
}
