import { Dependencies, Injectable } from "@nestjs/common";
import { listCompoundSplits } from "./compound.js";
import { isFunctionWord } from "./function-words.js";
import { isRejected } from "./is-rejected.js";
import { LexiconRepository } from "./lexicon.repository.js";
import { MatchType } from "./match-type.js";
import { resolvePhrase } from "./resolve-phrase.js";
import { CorrectionCost, getSpellingKeys, selectCorrection } from "./spelling.js";
import { findRow, isCurated, listLookupKeys } from "./term-lookup.js";
import { segmentTokens, tokenize } from "./tokenize.js";

const MAX_TOKEN_COUNT = 30;
const MIN_UNVERIFIED_COMPOUND_LENGTH = 7;

@Injectable()
@Dependencies(LexiconRepository)
export class LexiconService {
  #repository;

  constructor(repository) {
    this.#repository = repository;
  }

  /**
   * Resolves a word or phrase to drawable subjects. A known term costs one query.
   *
   * @returns {Promise<{matchType: string, targets?: string[][], isStacked?: boolean} | undefined>}
   *   Undefined if there is no picture. A rejected word has no `targets`.
   */
  async resolveWord(word) {
    const tokens = tokenize(word);
    if (isRejected(tokens)) return { matchType: MatchType.REJECTED };
    // Compatibility characters can expand to more tokens than the word has characters.
    if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return undefined;

    const rowsByTerm = await this.#repository.findTerms(listLookupKeys(tokens));
    const segments = [];
    for (const text of segmentTokens(tokens, (run) => findRow(rowsByTerm, run))) {
      segments.push({ text, match: await this.#resolveSegment(text, findRow(rowsByTerm, text)) });
    }
    return segments.length === 1 ? segments[0].match : resolvePhrase(segments);
  }

  /** Returns `row` if it has a picture, and otherwise applies the steps that are not precomputed. */
  async #resolveSegment(text, row) {
    if (!row) return this.#resolveUnknownWord(text);
    if (row.targets) return row;
    return row.isSplittable ? this.#resolveCompound(text) : undefined;
  }

  async #resolveUnknownWord(word) {
    const candidates = await this.#repository.findSpellingCandidates(getSpellingKeys(word));
    const correction = selectCorrection(word, candidates);
    if (!correction) return this.#resolveCompound(word);
    // A word one edit from a known word is not a compound: "bannana" is not "ban" and "nana".
    if (correction.cost === CorrectionCost.TWO_EDITS) {
      const compound = await this.#resolveCompound(word);
      if (compound) return compound;
    }
    const rowsByTerm = await this.#repository.findTerms([correction.term]);
    return { matchType: MatchType.SPELLING, targets: rowsByTerm.get(correction.term).targets };
  }

  /** Resolves a closed compound that WordNet lacks by its head, if both parts are common words. */
  async #resolveCompound(word) {
    if (word.length < MIN_UNVERIFIED_COMPOUND_LENGTH) return undefined;
    const splits = listCompoundSplits(word);
    const parts = splits.flatMap(({ modifier, head }) => [modifier, head]);
    const rowsByTerm = await this.#repository.findTerms(parts);
    const isCommonWord = (part) => isCurated(rowsByTerm.get(part)) && !isFunctionWord(part);
    const split = splits.find(({ modifier, head }) => isCommonWord(modifier) && isCommonWord(head));
    if (!split) return undefined;

    const segments = [split.modifier, split.head].map((text) => ({
      text,
      match: rowsByTerm.get(text)
    }));
    const match = resolvePhrase(segments);
    return match && { ...match, matchType: MatchType.COMPOUND };
  }
}
