import QuickLRU from "quick-lru";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { splitCompound } from "./compounds.js";
import { addSimplifiedKeys, appendValue } from "./grammar.js";
import { listSpellingVariants } from "./spellingVariants.js";
import { splitSegments } from "./TermTable.js";
import { parseTerms, simplifySpelling, splitTokens, SYMBOL, tokenize } from "./tokenize.js";
import { END_CLASS, NUMBER_CLASS, UNKNOWN_CLASS } from "./wordClasses.js";
import { listWordForms } from "./wordForms.js";

const MAX_CACHED_TOKEN_COUNT = 4000;
const CORRECTED_CONFIDENCE = 0.6;
const NUMBER = /^\d/;

function createWord(text, readings, confidence) {
  return {
    text,
    readings,
    confidence,
    isDelimiter: readings.some(({ form }) => form === END_CLASS)
  };
}

function createReading(form, grammar, { length = 1, isEnding = false, isNegated = false } = {}) {
  return { form, segments: splitSegments(form, grammar), length, isEnding, isNegated };
}

function indexClasses(wordClasses, grammar) {
  const classesByWord = new Map();
  for (const [className, list] of wordClasses) {
    for (const word of new Set(parseTerms(list, grammar)))
      appendValue(classesByWord, word, className);
  }
  if (grammar.hasSpaces) addSimplifiedKeys(classesByWord);
  return classesByWord;
}

function hasTokensAt(words, wordIndex, tokens) {
  for (let offset = 0; offset < tokens.length; offset += 1) {
    if (words[wordIndex + offset]?.text !== tokens[offset]) return false;
  }
  return true;
}

/** Without spaces, an ending, an irregular form or a class member spans several tokens. */
function createSequenceReader(grammar, classesByWord) {
  const sequencesByToken = new Map();
  function addSequence(text, form, options) {
    const tokens = splitTokens(text);
    if (tokens.length === 1 && !options) return;
    const reading = createReading(form, grammar, { ...options, length: tokens.length });
    appendValue(sequencesByToken, tokens[0], { tokens, reading });
  }
  for (const [text, forms] of [...grammar.irregularForms, ...classesByWord]) {
    for (const form of forms) addSequence(text, form);
  }
  for (const { suffix, replacement, isNegated } of grammar.endings) {
    addSequence(suffix, replacement, { isEnding: true, isNegated });
  }

  return (word, wordIndex, words) => {
    const sequences = sequencesByToken.get(word.text);
    if (!sequences) return word;
    const readings = sequences
      .filter(({ tokens }) => hasTokensAt(words, wordIndex, tokens))
      .map(({ reading }) => reading);
    if (readings.length === 0) return word;
    return createWord(word.text, word.readings.concat(readings), word.confidence);
  };
}

/**
 * Returns `readWords(text)`, which returns one `{ text, readings, confidence, isDelimiter }` per
 * token and one for the end of the line. A reading is a form under which the token can match a
 * term. A token that none of `tables` contains is replaced by its correction or its compound parts,
 * which refer to it as `typedWord`.
 */
export function createWordReader(grammar, wordClasses, tables) {
  const classesByWord = indexClasses(wordClasses, grammar);
  const isTerm = (form) => tables.some(({ entriesByTerm }) => entriesByTerm.has(form));
  const isKnown = (form) =>
    isTerm(form) ||
    classesByWord.has(form) ||
    tables.some(({ phraseWords }) => phraseWords.has(form));

  function listForms(token) {
    const forms = listWordForms(token, grammar);
    const classNames = forms.flatMap((form) => classesByWord.get(form) ?? []);
    if (SYMBOL.test(token)) classNames.push(END_CLASS);
    if (NUMBER.test(token)) classNames.push(NUMBER_CLASS);
    return [...new Set([...forms, ...forms.map(simplifySpelling), ...classNames])];
  }

  function resolveUnknownToken(token) {
    const correction = grammar.correctsSpelling && listSpellingVariants(token).find(isTerm);
    if (correction) return { parts: [correction], confidence: CORRECTED_CONFIDENCE };
    if (!grammar.compounds) return null;
    return splitCompound(token, grammar.compounds, { isTerm, listForms });
  }

  function readPart(part, confidence) {
    return createWord(
      part,
      listForms(part).map((form) => createReading(form, grammar)),
      confidence
    );
  }

  const readToken = memoizeByKey(
    (token) => {
      const word = readPart(token, 1);
      if (token.length === 1 || word.readings.some(({ form }) => isKnown(form))) return [word];
      const resolution = resolveUnknownToken(token);
      if (!resolution)
        return [createWord(token, [...word.readings, createReading(UNKNOWN_CLASS, grammar)], 1)];
      return resolution.parts.map((part) => ({
        ...readPart(part, resolution.confidence),
        typedWord: word
      }));
    },
    new QuickLRU({ maxSize: MAX_CACHED_TOKEN_COUNT })
  );
  const endOfLine = createWord("", [createReading(END_CLASS, grammar)], 1);
  const addSequences = grammar.hasSpaces ? null : createSequenceReader(grammar, classesByWord);

  return (text) => {
    const words = [...tokenize(text, grammar).flatMap(readToken), endOfLine];
    return addSequences ? words.map(addSequences) : words;
  };
}
