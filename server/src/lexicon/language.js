import { CARE_TOPICS, UNCLEAR_TOPIC } from "./care.js";
import { listBaseForms } from "./inflection.js";
import { PainModel } from "./pain-model.js";
import { PatternMatcher } from "./pattern-matcher.js";
import { tokenize } from "./tokenize.js";
import { Caution } from "./word-classes.js";

/**
 * @typedef {object} Segment A word or a listed phrase within the requested text.
 * @property {string} text
 * @property {boolean} [isKnown] Whether the language lists it, with or without a picture.
 * @property {boolean} [isDerived] Whether it is an inflected form or a part of a compound.
 * @property {string} [role] A `Role`.
 * @property {string} [category] A `Category`.
 * @property {string} [english] The English term whose picture it takes.
 * @property {string[][]} [targets]
 * @property {string} [matchType]
 * @property {boolean} [isLiteral] Whether `targets` show the thing itself rather than a symbol.
 * @property {boolean} [isExact] False for a word listed after the `;` and for an English past tense.
 */

function indexEntries(groups) {
  const entriesByTerm = new Map();
  for (const { entry, terms } of groups) {
    for (const term of terms) entriesByTerm.set(term, entry);
  }
  return entriesByTerm;
}

/** The vocabulary and the rules of one language, from its row in the languages table. */
export class Language {
  #entriesByTerm;
  #entriesByKeyword;
  #matchersByCaution;

  constructor({ tag, grammar, words, keywords, carePatterns, rejectionPatterns, painModel }) {
    this.tag = tag;
    this.grammar = grammar;
    this.#entriesByTerm = indexEntries(words);
    this.#entriesByKeyword = indexEntries(keywords);
    const createMatcher = (keys) =>
      new PatternMatcher(
        carePatterns.filter(({ key }) => key === "harmless" || keys.includes(key)),
        "harmless"
      );
    this.careMatcher = createMatcher([...Object.keys(CARE_TOPICS), UNCLEAR_TOPIC]);
    this.#matchersByCaution = new Map(
      Object.values(Caution).map((caution) => [caution, createMatcher([caution])])
    );
    this.rejectionMatcher = new PatternMatcher(rejectionPatterns, "allowed");
    this.painModel = new PainModel(painModel);
  }

  tokenize(text) {
    return tokenize(text, this.grammar.elisions);
  }

  /** Tests whether tokenized `text` has a word of the `Caution` `caution`. */
  hasCaution(text, caution) {
    return this.#matchersByCaution.get(caution).findKey(text) === caution;
  }

  /** Returns the `Segment` of a listed word or phrase, in any inflected form, or undefined. */
  findWord(text) {
    const term = this.grammar.isUnspaced ? text.replaceAll(" ", "") : text;
    const entry = this.#entriesByTerm.get(term);
    if (entry) return { ...entry, text, isKnown: true };

    // A phrase inflects its last or its first word: "pommes de terre".
    const [firstWord, ...otherWords] = term.split(" ");
    const firstWordForms = otherWords.length > 0 ? listBaseForms(firstWord, this.grammar) : [];
    const baseForm = [
      ...listBaseForms(term, this.grammar),
      ...firstWordForms.map((form) => [form, ...otherWords].join(" "))
    ].find((form) => this.#entriesByTerm.has(form));
    return (
      baseForm && { ...this.#entriesByTerm.get(baseForm), text, isKnown: true, isDerived: true }
    );
  }

  /** Returns the `Segment` of an emoji keyword, which is too unreliable to inflect or combine. */
  findKeyword(text) {
    const entry = this.#entriesByKeyword.get(text);
    return entry && { ...entry, text, isKnown: true, isDerived: true };
  }
}
