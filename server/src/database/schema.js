import { boolean, json, pgTable, text } from "drizzle-orm/pg-core";

/** Drawable subjects. `drawings` is ordered best first; a stroke is a flat [x, y, x, y] array. */
export const subjects = pgTable("subjects", {
  name: text("name").primaryKey(),
  drawings: json("drawings").notNull()
});

/**
 * Known words, phrases and emoji. `targets` lists alternatives, best first, of one or two subject
 * names each. A term without targets has no picture; its row protects it from spelling correction.
 */
export const terms = pgTable("terms", {
  term: text("term").primaryKey(),
  matchType: text("match_type"),
  targets: json("targets"),
  isSplittable: boolean("is_splittable").notNull()
});

/** Symmetric-deletion index for spelling correction. `candidates` holds {term, frequency}. */
export const spellingKeys = pgTable("spelling_keys", {
  key: text("key").primaryKey(),
  candidates: json("candidates").notNull()
});

/** One row: the hash of the inputs from which the other tables were built. */
export const seedState = pgTable("seed_state", {
  fingerprint: text("fingerprint").primaryKey()
});
