import { foldAccents } from "./tokenize.js";

export const MAX_TRIGGER_LENGTH = 5;

// Replaces an exempt phrase. No pattern matches it, and it keeps `^` and `$` from matching.
const MASK = "#";

/**
 * Matches text against the patterns of one file. V8 compiles each on first use, which is slow, so
 * a pattern is tried only on a text that has one of its `triggers` and at least `minSpaceCount` spaces.
 */
export class PatternMatcher {
  #patternsByTrigger = new Map();
  #exemptKey;

  /**
   * @param {{key: string, source: string, triggers: string[], minSpaceCount: number}[]} patterns In
   *   order of precedence.
   * @param {string} exemptKey The key of the patterns that hide their text from all others.
   */
  constructor(patterns, exemptKey) {
    this.#exemptKey = exemptKey;
    for (const [rank, { key, source, triggers, minSpaceCount }] of patterns.entries()) {
      const pattern = { rank, key, minSpaceCount, expression: new RegExp(source, "g") };
      for (const trigger of triggers) {
        if (!this.#patternsByTrigger.has(trigger)) this.#patternsByTrigger.set(trigger, []);
        this.#patternsByTrigger.get(trigger).push(pattern);
      }
    }
  }

  #listCandidates(text) {
    const spaceCount = text.split(" ").length - 1;
    const candidates = new Set();
    for (let start = 0; start < text.length; start += 1) {
      const maxEnd = Math.min(text.length, start + MAX_TRIGGER_LENGTH);
      for (let end = start + 1; end <= maxEnd; end += 1) {
        for (const pattern of this.#patternsByTrigger.get(text.slice(start, end)) ?? []) {
          if (pattern.minSpaceCount <= spaceCount) candidates.add(pattern);
        }
      }
    }
    return [...candidates].sort((first, second) => first.rank - second.rank);
  }

  #matchCandidates(text, candidates) {
    let maskedText = text;
    for (const { key, expression } of candidates) {
      const [matchedText] = maskedText.match(expression) ?? [];
      if (!matchedText) continue;
      if (key !== this.#exemptKey) return { key, text: matchedText };
      maskedText = maskedText.replace(expression, MASK);
    }
    return { isExempt: maskedText !== text };
  }

  /** Returns the {key, text} of the first match in tokenized `text`, or else {isExempt}. */
  findMatch(text) {
    return this.#matchCandidates(text, this.#listCandidates(foldAccents(text)));
  }

  /** Returns the `key` of findMatch, and tries no exempt pattern if no other can match. */
  findKey(text) {
    const candidates = this.#listCandidates(foldAccents(text));
    if (candidates.every(({ key }) => key === this.#exemptKey)) return undefined;
    return this.#matchCandidates(text, candidates).key;
  }
}
