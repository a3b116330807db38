import { boolean, json, pgTable, text } from "drizzle-orm/pg-core";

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
