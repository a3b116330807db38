import { Dependencies, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { createRowLoader } from "../database/create-row-loader.js";
import { DatabaseService } from "../database/database.service.js";
import { languages, spellingKeys, terms } from "../database/schema/lexicon.schema.js";
import { Language } from "./language.js";
import { LANGUAGES } from "./languages.js";

const LANGUAGE_CACHE_TTL_MS = 10 * 60 * 1000;

async function findRows(loader, keys) {
  const rows = await Promise.all(keys.map((key) => loader.load(key)));
  return rows.filter(Boolean);
}

/** Reads the word tables. It caches only whole languages, so requested words are never retained. */
@Injectable()
@Dependencies(DatabaseService)
export class LexiconRepository {
  #termLoader;
  #spellingKeyLoader;
  #languageCache;

  constructor({ database }) {
    this.#termLoader = createRowLoader(database, terms, "term");
    this.#spellingKeyLoader = createRowLoader(database, spellingKeys, "key");
    const languageLoader = createRowLoader(database, languages, "tag");
    this.#languageCache = new LRUCache({
      max: LANGUAGES.length,
      ttl: LANGUAGE_CACHE_TTL_MS,
      fetchMethod: async (tag) => new Language(await languageLoader.load(tag))
    });
  }

  /** Returns the `Language` of one of `LANGUAGES`. */
  getLanguage(tag) {
    return this.#languageCache.fetch(tag);
  }

  /** Returns the rows of the known terms among `keys`, by term. */
  async findTerms(keys) {
    const rows = await findRows(this.#termLoader, keys);
    return new Map(rows.map((row) => [row.term, row]));
  }

  /** Returns the {term, frequency} candidates indexed by any of the spelling `keys`. */
  async findSpellingCandidates(keys) {
    const rows = await findRows(this.#spellingKeyLoader, keys);
    return rows.flatMap((row) => row.candidates);
  }
}
