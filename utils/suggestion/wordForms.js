function applyStemPatterns(word, { stemPatterns }) {
  const rule = stemPatterns.find(({ pattern }) => pattern.test(word));
  return rule
    ? rule.replacements.map((replacement) => word.replace(rule.pattern, replacement))
    : [];
}

function applyEndings(word, { endingsByInitial, minStemLength }) {
  const candidates = [];
  for (let stemLength = word.length - 1; stemLength >= minStemLength; stemLength -= 1) {
    const remainder = word.slice(stemLength);
    for (const ending of endingsByInitial.get(remainder[0]) ?? []) {
      if (
        ending.allowsRemainder ? remainder.startsWith(ending.suffix) : remainder === ending.suffix
      ) {
        candidates.push({
          form: word.slice(0, stemLength) + ending.replacement,
          ruleIndex: ending.ruleIndex
        });
      }
    }
  }
  return candidates
    .sort((first, second) => first.ruleIndex - second.ruleIndex)
    .map(({ form }) => form);
}

/**
 * Returns `word` followed by its candidate base forms. A candidate need not be a real word, because
 * it is only used as a lookup key. Unlike a stemmer, this leaves the keys untouched, so "booked"
 * can be a different cue from "book" and the index needs no stemming pass.
 */
export function listWordForms(word, grammar) {
  const baseForms = grammar.irregularForms.get(word) ?? [
    ...applyEndings(word, grammar),
    ...applyStemPatterns(word, grammar)
  ];
  return [word, ...baseForms];
}
