import { foldAccents } from "./tokenize.js";

export const MAX_TRIGGER_LENGTH = 5;

// Replaces an exempt phrase. No pattern matches it, and it keeps `^` and `$` from matching.
const MASK = "#";

/**
 * Matches text against the patterns of one file. Compiling them all takes hundreds of milliseconds,
 * so each is indexed by its `triggers`, one of which every text that it matches contains.
 */
export class PatternMatcher {
  #patternsByTrigger = new Map();
  #exemptKey;

  /**
   * @param {{key: string, source: string, triggers: string[]}[]} patterns In order of precedence.
   * @param {string} exemptKey The key of the patterns that hide their text from all others.
   */
  constructor(patterns, exemptKey) {
    this.#exemptKey = exemptKey;
    for (const [rank, { key, source, triggers }] of patterns.entries()) {
      const pattern = { rank, key, expression: new RegExp(source, "g") };
      for (const trigger of triggers) {
        if (!this.#patternsByTrigger.has(trigger)) this.#patternsByTrigger.set(trigger, []);
        this.#patternsByTrigger.get(trigger).push(pattern);
      }
    }
  }

  #listCandidates(text) {
    const candidates = new Set();
    for (let start = 0; start < text.length; start += 1) {
      for (let length = 1; length <= MAX_TRIGGER_LENGTH; length += 1) {
        const patterns = this.#patternsByTrigger.get(text.slice(start, start + length)) ?? [];
        for (const pattern of patterns) candidates.add(pattern);
      }
    }
    return [...candidates].sort((first, second) => first.rank - second.rank);
  }

  /** Returns the {key, text} of the first match in tokenized `text`, or else {isExempt}. */
  findMatch(text) {
    let maskedText = text;
    for (const { key, expression } of this.#listCandidates(foldAccents(text))) {
      const [matchedText] = maskedText.match(expression) ?? [];
      if (!matchedText) continue;
      if (key !== this.#exemptKey) return { key, text: matchedText };
      maskedText = maskedText.replace(expression, MASK);
    }
    return { isExempt: maskedText !== text };
  }
}
