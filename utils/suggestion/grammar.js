import { loadWordData } from "../../locales/wordData.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { parseTerms, simplifySpelling } from "./tokenize.js";

const RULE_SEPARATOR = ">";
const EMPTY_ENDING = "0";
const ANY_REMAINDER = "*";

/** Appends `value` to the array at `key` of `map`. */
export function appendValue(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

/** Adds the simplified spelling of each key of `map`, unless that spelling is a key already. */
export function addSimplifiedKeys(map) {
  for (const [key, value] of [...map]) {
    const simplifiedKey = simplifySpelling(key);
    if (!map.has(simplifiedKey)) map.set(simplifiedKey, value);
  }
}

/** Expands rules of the form "a b > x y" into one `{ source, target, ruleIndex }` per pair. */
function parseRules(rules = [], data) {
  return rules.flatMap((rule, ruleIndex) => {
    const [sources, targets] = rule.split(RULE_SEPARATOR).map((list) => parseTerms(list, data));
    return sources.flatMap((source) => targets.map((target) => ({ source, target, ruleIndex })));
  });
}

function parseEndings(rules, data, isNegated) {
  return parseRules(rules, data).flatMap(({ source, target, ruleIndex }) =>
    [...new Set([source, simplifySpelling(source)])].map((spelling) => ({
      suffix: spelling.replace(ANY_REMAINDER, ""),
      allowsRemainder: spelling.endsWith(ANY_REMAINDER),
      replacement: target === EMPTY_ENDING ? "" : target,
      ruleIndex,
      isNegated
    }))
  );
}

/** Returns `locales/<language>/grammar.json` with its patterns and rules compiled. */
export const getGrammar = memoizeByKey((language) => {
  const data = loadWordData(language, "grammar");
  const endings = [
    ...parseEndings(data.endings, data, false),
    ...parseEndings(data.negatedEndings, data, true)
  ];
  const endingsByInitial = new Map();
  for (const ending of endings) appendValue(endingsByInitial, ending.suffix[0], ending);
  const irregularForms = new Map();
  for (const { source, target } of parseRules(data.irregularForms, data)) {
    appendValue(irregularForms, source, target);
  }
  addSimplifiedKeys(irregularForms);
  return {
    ...data,
    rewrites: data.rewrites.map(([pattern, replacement]) => [
      new RegExp(pattern, "g"),
      replacement
    ]),
    stemPatterns: (data.stemPatterns ?? []).map(([pattern, ...replacements]) => ({
      pattern: new RegExp(pattern),
      replacements
    })),
    endings,
    endingsByInitial,
    irregularForms
  };
});
