import { readFileSync } from "node:fs";
import { buildLanguage } from "../../seed/languages/build-languages.js";
import { getSeedFilePath, SEED_DATA_DIRECTORY } from "../../src/database/seed-file.js";
import { Language } from "../../src/lexicon/language.js";

// The primary key is the first field of a row. Parsing only the requested rows saves seconds.
const ROW_PATTERN = /^\{"tableName":"(\w+)","row":\{"\w+":"([^"]*)".*$/gm;

/**
 * A `LexiconRepository` without a database. It reads the lexicon's seed file and compiles each
 * language from its current files.
 */
export class SeedRepository {
  #linesByTable = { terms: new Map(), spellingKeys: new Map() };
  #languagesByTag = new Map();

  constructor() {
    const text = readFileSync(getSeedFilePath(SEED_DATA_DIRECTORY, "lexicon"), "utf8");
    for (const [line, tableName, key] of text.matchAll(ROW_PATTERN)) {
      this.#linesByTable[tableName].set(key, line);
    }
  }

  #findRows(tableName, keys) {
    const lines = keys.map((key) => this.#linesByTable[tableName].get(key));
    return lines.filter(Boolean).map((line) => JSON.parse(line).row);
  }

  getLanguage(tag) {
    if (!this.#languagesByTag.has(tag)) {
      this.#languagesByTag.set(tag, new Language(buildLanguage(tag)));
    }
    return this.#languagesByTag.get(tag);
  }

  findTerms(keys) {
    return new Map(this.#findRows("terms", keys).map((row) => [row.term, row]));
  }

  findSpellingCandidates(keys) {
    return this.#findRows("spellingKeys", keys).flatMap((row) => row.candidates);
  }
}
