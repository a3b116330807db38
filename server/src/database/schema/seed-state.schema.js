import { pgTable, text } from "drizzle-orm/pg-core";

/** One row for each seeded dataset, with the hash of the inputs from which it was built. */
export const seedState = pgTable("seed_state", {
  fingerprint: text("fingerprint").primaryKey(),
  // A row that was written without a dataset is replaced by the next seed of the lexicon.
  dataset: text("dataset").notNull().unique().default("lexicon")
});
