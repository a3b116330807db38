import { runSteps } from "../common/steps.js";
import { simplifySpelling, WORD_JOINER } from "./tokenize.js";

// A shorter hiragana spelling of a katakana word occurs inside too many other words.
const MIN_HIRAGANA_ALIAS_LENGTH = 4;
export const TERMS_PER_STEP = 500;

/** Maps terms to entries, and records the prefixes that `findMatches` needs to extend a match. */
export class TermTable {
  /** Words of the class `fillerClass` may occur at any `WORD_JOINER` of a term. */
  constructor(grammar, fillerClass) {
    this.grammar = grammar;
    this.fillerClass = fillerClass;
    this.entriesByTerm = new Map();
    this.prefixes = new Set();
    this.phraseWords = new Set();
  }

  /** Returns the entry for `term`, which is `newEntry` if the table had none. */
  addTerm(term, newEntry = {}) {
    const entry = this.entriesByTerm.get(term);
    if (entry) return entry;
    this.entriesByTerm.set(term, newEntry);
    if (!this.grammar.hasSpaces) {
      for (let length = 1; length < term.length; length += 1)
        this.prefixes.add(term.slice(0, length));
    } else if (term.includes(WORD_JOINER)) {
      let prefix = "";
      for (const word of term.split(WORD_JOINER)) {
        this.prefixes.add(prefix);
        this.phraseWords.add(word);
        prefix = prefix === "" ? word : prefix + WORD_JOINER + word;
      }
    }
    return newEntry;
  }

  /**
   * Adds each term's simplified spelling and, in a language with compounds, its spelling as one
   * word. Call it last: an alias never replaces a term, so "papa" and "papá" can differ.
   */
  addAliases() {
    runSteps(this.addAliasesInSteps());
    return this;
  }

  *addAliasesInSteps() {
    const { hasSpaces, compounds } = this.grammar;
    let termCount = 0;
    // The iteration also visits the added aliases, which combines the two kinds.
    for (const term of this.entriesByTerm.keys()) {
      if (hasSpaces || term.length >= MIN_HIRAGANA_ALIAS_LENGTH)
        this.addAlias(simplifySpelling(term), term);
      if (hasSpaces && compounds) this.addAlias(term.replaceAll(WORD_JOINER, ""), term);
      termCount += 1;
      if (termCount % TERMS_PER_STEP === 0) yield;
    }
  }

  addAlias(alias, term) {
    if (alias !== term) this.addTerm(alias, this.entriesByTerm.get(term));
  }
}
