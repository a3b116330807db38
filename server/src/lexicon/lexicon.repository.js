import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { spellingKeys, subjects, terms } from "../database/schema.js";

const MAX_CACHED_POINT_COUNT = 400_000;
const CACHE_TTL_MS = 10 * 60 * 1000;

function prepareLookup(database, table, keyColumn, statementName) {
  return database
    .select()
    .from(table)
    .where(sql`${keyColumn} = any(${sql.placeholder("keys")})`)
    .prepare(statementName);
}

/** Reads the seeded tables. Only drawings are cached; requested words are never retained. */
export class LexiconRepository {
  #termsQuery;
  #spellingKeysQuery;
  #subjectsQuery;
  #drawingsCache = new LRUCache({
    maxSize: MAX_CACHED_POINT_COUNT,
    sizeCalculation: (drawings) => drawings.flat(2).length,
    ttl: CACHE_TTL_MS
  });

  constructor(database) {
    this.#termsQuery = prepareLookup(database, terms, terms.term, "find_terms");
    this.#spellingKeysQuery = prepareLookup(database, spellingKeys, spellingKeys.key, "find_keys");
    this.#subjectsQuery = prepareLookup(database, subjects, subjects.name, "find_subjects");
  }

  /** Returns the rows of the known terms among `keys`, by term. */
  async findTerms(keys) {
    const rows = await this.#termsQuery.execute({ keys });
    return new Map(rows.map((row) => [row.term, row]));
  }

  /** Returns the {term, frequency} candidates filed under any of the spelling `keys`. */
  async findSpellingCandidates(keys) {
    const rows = await this.#spellingKeysQuery.execute({ keys });
    return rows.flatMap((row) => row.candidates);
  }

  /** Returns the drawings of a subject as polylines, best first. */
  async getDrawings(subjectName) {
    const cachedDrawings = this.#drawingsCache.get(subjectName);
    if (cachedDrawings) return cachedDrawings;
    const [{ drawings }] = await this.#subjectsQuery.execute({ keys: [subjectName] });
    this.#drawingsCache.set(subjectName, drawings);
    return drawings;
  }
}
