// Normalizes text and finds the terms of a query in it. docs/search.md has the rules.
import { simplifySpelling } from "../suggestion/tokenize";
import { foldText } from "../text/foldText";

const ELIDED_WORD = /\b([cdjlmnst]|qu)['’]/gi;
const APOSTROPHE = /'/g;
const SEPARATOR = /[\t\n\r!"(),\-./:;?[\]_¡«·»¿‐-„、。〈-】・]/g;

// The letters of the scripts that put spaces between words. Thai, Lao and Burmese do not.
const SPACED_LETTER = "[a-z\\u00df-\\u0dff\\u10a0-\\u10ff\\u1e00-\\u1fff]";
const WORD_INTERIOR = new RegExp(`${SPACED_LETTER}{2}|\\d{2}|[가-힣]{2}`);

/** Turns "l'été" into "l été". The result has the length of `text`. */
export const splitElisions = (text) => text.replace(ELIDED_WORD, "$1 ");

/** Folds each character independently of its neighbours. */
export function foldCharacters(text) {
  return simplifySpelling(foldText(text)).replace(APOSTROPHE, "").replace(SEPARATOR, " ");
}

export const normalizeText = (text) => foldCharacters(splitElisions(text));

export const listWords = (text) => normalizeText(text).match(/\S+/g) ?? [];

function isWordBoundary(text, index) {
  return index === 0 || !WORD_INTERIOR.test(text.slice(index - 1, index + 1));
}

/** Returns the first index of `form` in `normalizedText` from `fromIndex`, or -1. */
export function findForm(normalizedText, { text, startsWord, endsWord }, fromIndex = 0) {
  let index = normalizedText.indexOf(text, fromIndex);
  while (index >= 0) {
    const isStartValid = !startsWord || isWordBoundary(normalizedText, index);
    const isEndValid = !endsWord || isWordBoundary(normalizedText, index + text.length);
    if (isStartValid && isEndValid) break;
    index = normalizedText.indexOf(text, index + 1);
  }
  return index;
}

/** Returns the index in `normalizedText` of the first form of `term` that occurs, or -1. */
export function findTerm(normalizedText, term) {
  for (const form of term.forms) {
    const index = findForm(normalizedText, form);
    if (index >= 0) return index;
  }
  return -1;
}

export const containsTerm = (normalizedText, term) => findTerm(normalizedText, term) >= 0;
