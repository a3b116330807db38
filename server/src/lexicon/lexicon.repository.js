import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { spellingKeys, subjects, terms } from "../database/schema.js";

const MAX_CACHED_SUBJECT_COUNT = 3000;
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

function toPolyline(coordinates) {
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push([coordinates[index], coordinates[index + 1]]);
  }
  return points;
}

/** Reads the seeded tables. Only drawings are cached; requested words are never retained. */
export class LexiconRepository {
  #termLoader;
  #spellingKeyLoader;
  #subjectLoader;
  #drawingsCache = new LRUCache({ max: MAX_CACHED_SUBJECT_COUNT, ttl: CACHE_TTL_MS });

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

  /** Returns a drawing of a subject as polylines. `index` wraps around; 0 is the best drawing. */
  async getDrawing(subjectName, index) {
    let drawings = this.#drawingsCache.get(subjectName);
    if (!drawings) {
      ({ drawings } = await this.#subjectLoader.load(subjectName));
      this.#drawingsCache.set(subjectName, drawings);
    }
    return drawings[index % drawings.length].map(toPolyline);
  }
}
