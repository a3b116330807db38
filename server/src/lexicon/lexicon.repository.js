import { Dependencies, Injectable } from "@nestjs/common";
import { createRowLoader } from "../database/create-row-loader.js";
import { DatabaseService } from "../database/database.service.js";
import { spellingKeys, terms } from "../database/schema/lexicon.schema.js";

async function findRows(loader, keys) {
  const rows = await Promise.all(keys.map((key) => loader.load(key)));
  return rows.filter(Boolean);
}

/** Reads the word tables. It has no cache, so requested words are never retained. */
@Injectable()
@Dependencies(DatabaseService)
export class LexiconRepository {
  #termLoader;
  #spellingKeyLoader;

  constructor({ database }) {
    this.#termLoader = createRowLoader(database, terms, "term");
    this.#spellingKeyLoader = createRowLoader(database, spellingKeys, "key");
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
