import { Role } from "./word-classes.js";

const MAX_TEXT_LENGTH = 40;
const MAX_WORD_LENGTH = 12;
const MAX_FULL_NAME_LENGTH = 3;
const WORD_COST = 1;
const DERIVED_WORD_COST = 1.1;
const UNKNOWN_CHARACTER_COST = 2;
const SCRIPT_PATTERNS = [
  /\p{sc=Han}/u,
  /\p{sc=Hangul}/u,
  /\p{sc=Hiragana}/u,
  /[\p{sc=Katakana}ー]/u,
  /\p{sc=Latin}/u
];
const PHONETIC_WORD_PATTERN = /^[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Latin}ー]+$/u;
// Korean separates its words, so two syllables without a space are one word or a name.
const HANGUL_PAIR_PATTERN = /^\p{sc=Hangul}{2}$/u;
const HANGUL_SYLLABLE_PATTERN = /^\p{sc=Hangul}$/u;
const DIGIT_PATTERN = /\d$/;

function getScript(character) {
  return SCRIPT_PATTERNS.find((pattern) => pattern.test(character));
}

function getCost({ isKnown, isDerived }) {
  if (!isKnown) return UNKNOWN_CHARACTER_COST;
  return isDerived ? DERIVED_WORD_COST : WORD_COST;
}

/** Returns the partition of `characters` into words and unknown characters with the lowest cost. */
function findBestPartition(characters, language) {
  const bestPartitions = [{ cost: 0, segments: [] }];
  for (let end = 1; end <= characters.length; end += 1) {
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start += 1) {
      const text = characters.slice(start, end).join("");
      const segment = language.findWord(text) ?? { text };
      if (!segment.isKnown && end - start > 1) continue;
      const cost = bestPartitions[start].cost + getCost(segment);
      if (cost < (bestPartitions[end]?.cost ?? Infinity)) {
        bestPartitions[end] = { cost, segments: [...bestPartitions[start].segments, segment] };
      }
    }
  }
  return bestPartitions.at(-1).segments;
}

function isSameScriptRun(first, second) {
  return getScript([...first.text].at(-1)) === getScript([...second.text][0]);
}

/**
 * Tests whether a short word is probably a fragment of an unlisted word or name, because the word
 * beside it in the same script has no picture or is one character too: 山田, ジャパン.
 */
function isFragment(segment, previous, next) {
  const isOneCharacter = segment.text.length === 1;
  if (segment.role || !(isOneCharacter || PHONETIC_WORD_PATTERN.test(segment.text))) return false;
  const isCounter = isOneCharacter && DIGIT_PATTERN.test(previous?.text);
  const isDoubtful = ({ text, role, english, targets, category }) =>
    !role && (!(english || targets || category) || (isOneCharacter && text.length === 1));
  return (
    isCounter ||
    (previous && isSameScriptRun(previous, segment) && isDoubtful(previous)) ||
    (next && isSameScriptRun(segment, next) && isDoubtful(next))
  );
}

/**
 * Tests whether a Korean syllable has another single syllable beside it. Most syllables are a noun or
 * a particle, so such a sequence is an unlisted word: 무도회 is not 무 (radish), 도 and 회 (sashimi).
 */
function isSyllableFragment({ text, role }, previous, next) {
  const isContentWord = !role || role === Role.GENERIC;
  const hasSyllableNeighbor = [previous, next].some((neighbor) => neighbor?.text.length === 1);
  return isContentWord && HANGUL_SYLLABLE_PATTERN.test(text) && hasSyllableNeighbor;
}

function joinUnknownRuns(segments) {
  const joinedSegments = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    const isContinuation =
      previous && !previous.isKnown && !segment.isKnown && isSameScriptRun(previous, segment);
    if (isContinuation) previous.text += segment.text;
    else joinedSegments.push({ ...segment });
  }
  return joinedSegments;
}

/** Returns the listed word after a character that may be a surname or a modifier: 黄玫瑰. */
function findWordAfterSurname(text, language) {
  const word = language.findWord(text.slice(1));
  return word?.text.length > 1 && !word.isDerived ? word : undefined;
}

function splitListedWords(text, language) {
  if (text.length > MAX_TEXT_LENGTH || HANGUL_PAIR_PATTERN.test(text)) return [{ text }];
  if (text.length <= MAX_FULL_NAME_LENGTH && language.grammar.surnames.includes(text[0])) {
    return [findWordAfterSurname(text, language) ?? { text }];
  }
  const segments = findBestPartition([...text], language);
  return joinUnknownRuns(
    segments.map((segment, index) => {
      const neighbors = [segments[index - 1], segments[index + 1]];
      const isUnknown =
        isFragment(segment, ...neighbors) || isSyllableFragment(segment, ...neighbors);
      return isUnknown ? { text: segment.text } : segment;
    })
  );
}

/**
 * Splits text that has no spaces between its words into `Segment`s of `language`. An unlisted last
 * word that ends with one of the grammar's `compoundHeads` is read as that head: 笛 (flute) for 草笛.
 */
export function splitUnspaced(text, language) {
  const segments = splitListedWords(text, language);
  const head = text.at(-1);
  if (segments.at(-1).isKnown || !language.grammar.compoundHeads.includes(head)) return segments;
  return [...segments.slice(0, -1), language.findWord(head)];
}
