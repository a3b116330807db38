import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { spellingKeys, subjects, terms } from "../database/schema.js";

const MAX_CACHED_POINT_COUNT = 400_000;
const CACHE_TTL_MS = 10 * 60 * 1000;

/** Creates a loader that reads the keys requested in one event loop iteration with one query. */
function createRowLoader(database, table, keyName) {
  const query = database
    .select()
    .from(table)
    .where(sql`${table[keyName]} = any(${sql.placeholder("keys")})`)
    .prepare(`find_by_${keyName}`);
  async function loadRows(keys) {
    const rows = await query.execute({ keys });
    const rowsByKey = new Map(rows.map((row) => [row[keyName], row]));
    return keys.map((key) => rowsByKey.get(key));
  }
  return new DataLoader(loadRows, { cache: false, batchScheduleFn: setImmediate });
}

async function findRows(loader, keys) {
  const rows = await Promise.all(keys.map((key) => loader.load(key)));
  return rows.filter(Boolean);
}

/** Reads the seeded tables. Only drawings are cached; requested words are never retained. */
export class LexiconRepository {
  #termLoader;
  #spellingKeyLoader;
  #subjectLoader;
  #drawingsCache = new LRUCache({
    maxSize: MAX_CACHED_POINT_COUNT,
    sizeCalculation: (drawings) => drawings.flat(2).length,
    ttl: CACHE_TTL_MS
  });

  constructor(database) {
    this.#termLoader = createRowLoader(database, terms, "term");
    this.#spellingKeyLoader = createRowLoader(database, spellingKeys, "key");
    this.#subjectLoader = createRowLoader(database, subjects, "name");
  }

  /** Returns the rows of the known terms among `keys`, by term. */
  async findTerms(keys) {
    const rows = await findRows(this.#termLoader, keys);
    return new Map(rows.map((row) => [row.term, row]));
  }

  /** Returns the {term, frequency} candidates filed under any of the spelling `keys`. */
  async findSpellingCandidates(keys) {
    const rows = await findRows(this.#spellingKeyLoader, keys);
    return rows.flatMap((row) => row.candidates);
  }

  /** Returns the drawings of a subject as polylines, best first. */
  async getDrawings(subjectName) {
    const cachedDrawings = this.#drawingsCache.get(subjectName);
    if (cachedDrawings) return cachedDrawings;
    const { drawings } = await this.#subjectLoader.load(subjectName);
    this.#drawingsCache.set(subjectName, drawings);
    return drawings;
  }
}
