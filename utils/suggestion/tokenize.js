import { foldText } from "../text/foldText.js";

export const NEGATION_TOKEN = "not";
export const WORD_JOINER = "_";

// Applied in order to folded text.
const REWRITE_RULES = [
  [/(^|\s)[:;=]-?[)d]+(?=\s|$)|:-?\)/g, " 🙂 "],
  [/:'?-?\(/g, " 🙁 "],
  [/<3(?!\d)/g, " ❤ "],
  [/\b[a-z]+n't\b/g, ` ${NEGATION_TOKEN} `],
  [
    /\b(?:(?:ca|do|did|does|is|was|were|are|ai|wo|has|have|had|could|would)nt|cannot|unable to)\b/g,
    ` ${NEGATION_TOKEN} `
  ],
  [/'(?:s|m|d|ll|re|ve)\b/g, ""],
  [/&/g, " and "]
];

// A word, a clause delimiter, a currency sign or one emoji code point.
const TOKEN = /[a-z0-9]+|[.,;:!?()—$£€₹\u2300-\u2bff\u{1f000}-\u{1faff}]/gu;

/**
 * Splits `text` into folded tokens. Emoticons become emoji, negated auxiliaries ("didn't", "cant")
 * become `NEGATION_TOKEN`, and clitics ("'s", "'ll") are dropped.
 */
export function tokenize(text) {
  const rewrittenText = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text)
  );
  return rewrittenText.match(TOKEN) ?? [];
}

/** Splits a whitespace-separated list of the word data. */
export function splitList(list) {
  return list.trim().split(/\s+/);
}
