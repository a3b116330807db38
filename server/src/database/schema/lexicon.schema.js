import { boolean, json, pgTable, text } from "drizzle-orm/pg-core";

/**
 * Known words, phrases and emoji. `targets` lists alternatives, best first, of one or two subject
 * names each. A term without targets has no picture; its row protects it from spelling correction.
 */
export const terms = pgTable("terms", {
  term: text("term").primaryKey(),
  matchType: text("match_type"),
  targets: json("targets"),
  isSplittable: boolean("is_splittable").notNull(),
  /** A `Category` of src/lexicon/word-classes.js. */
  category: text("category"),
  /** Whether the term outranks the same spelling in a language that was not requested. */
  isCommon: boolean("is_common"),
  /** Whether `targets` show the thing itself rather than a symbol for one of its senses. */
  isLiteral: boolean("is_literal")
});

/** Symmetric-deletion index for spelling correction. `candidates` holds {term, frequency}. */
export const spellingKeys = pgTable("spelling_keys", {
  key: text("key").primaryKey(),
  candidates: json("candidates").notNull()
});

/** The compiled files of data/languages/, which src/lexicon/language.js reads. */
export const languages = pgTable("languages", {
  tag: text("tag").primaryKey(),
  grammar: json("grammar").notNull(),
  words: json("words").notNull(),
  keywords: json("keywords").notNull(),
  carePatterns: json("care_patterns").notNull(),
  rejectionPatterns: json("rejection_patterns").notNull(),
  painModel: json("pain_model").notNull().default({ levels: [], groups: [] })
});
