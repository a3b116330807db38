// Shorter words are too often one edit away from a different, correctly spelled word.
const MIN_LENGTH_FOR_TRANSPOSITION = 5;
const MIN_LENGTH_FOR_INSERTION = 7;
const MIN_LENGTH_FOR_VOWEL_EDIT = 8;
const MAX_LENGTH = 16;
const VOWELS = ["a", "e", "i", "o", "u"];
const REPEATED_LETTERS = /([a-z])\1{2,}/g;
const DOUBLED_LAST_LETTER = /([a-z])\1$/;

function listEditsAt(word, index) {
  const head = word.slice(0, index);
  const letter = word[index];
  const tail = word.slice(index + 1);
  const edits = [];
  if (word.length >= MIN_LENGTH_FOR_TRANSPOSITION && tail !== "") {
    edits.push(head + tail[0] + letter + tail.slice(1));
  }
  if (word.length >= MIN_LENGTH_FOR_INSERTION) {
    edits.push(tail[0] === letter ? head + tail : head + letter + letter + tail);
    for (const vowel of VOWELS) edits.push(head + vowel + letter + tail);
  }
  if (word.length >= MIN_LENGTH_FOR_VOWEL_EDIT && VOWELS.includes(letter)) {
    edits.push(head + tail);
    for (const vowel of VOWELS) edits.push(head + vowel + tail);
  }
  return edits;
}

/**
 * Returns what `word` may be a misspelling of: letters repeated for emphasis ("sleeepy", "sadd"),
 * swapped letters ("tierd"), a wrong double letter ("shoping") or a wrong vowel ("migrane").
 */
export function listSpellingVariants(word) {
  const shortenedWord = word.replace(REPEATED_LETTERS, "$1$1");
  if (shortenedWord !== word) return [shortenedWord, word.replace(REPEATED_LETTERS, "$1")];
  if (word.length > MAX_LENGTH) return [];
  const variants = [word.replace(DOUBLED_LAST_LETTER, "$1")];
  for (let index = 1; index < word.length; index += 1) variants.push(...listEditsAt(word, index));
  return variants;
}
