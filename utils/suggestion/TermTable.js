import { runSteps } from "../common/steps.js";
import { simplifySpelling, WORD_JOINER } from "./tokenize.js";

// A shorter hiragana spelling of a katakana word occurs inside too many other words.
const MIN_HIRAGANA_ALIAS_LENGTH = 4;
const TERMS_PER_STEP = 300;
// A class name, such as "@pet", or one character.
const UNSPACED_SEGMENT = /@[a-z]+|[^]/g;

/** Splits a term or a word form into the keys of a trie: words, or else characters. */
export function splitSegments(text, { hasSpaces }) {
  return hasSpaces ? text.split(WORD_JOINER) : (text.match(UNSPACED_SEGMENT) ?? []);
}

const createNode = () => ({ term: null, entry: null, children: null });

/** Maps terms to entries, both in `entriesByTerm` and in the trie that `findMatches` walks. */
export class TermTable {
  /** Words of the class `fillerClass` may occur at any `WORD_JOINER` of a term. */
  constructor(grammar, fillerClass) {
    this.grammar = grammar;
    this.fillerClass = fillerClass;
    this.entriesByTerm = new Map();
    this.rootNode = createNode();
    this.phraseWords = new Set();
  }

  /** Returns the entry for `term`, which is `newEntry` if the table had none. */
  addTerm(term, newEntry = {}) {
    const entry = this.entriesByTerm.get(term);
    if (entry) return entry;
    this.entriesByTerm.set(term, newEntry);
    const segments = splitSegments(term, this.grammar);
    const isPhrase = this.grammar.hasSpaces && segments.length > 1;
    let node = this.rootNode;
    for (let index = 0; index < segments.length; index += 1) {
      const segment = segments[index];
      if (isPhrase) this.phraseWords.add(segment);
      node.children ??= new Map();
      if (!node.children.has(segment)) node.children.set(segment, createNode());
      node = node.children.get(segment);
    }
    node.term = term;
    node.entry = newEntry;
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
