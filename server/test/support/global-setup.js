import { createLexiconSeed } from "../../src/database/lexicon-seed.js";
import { setupDatabase } from "../../src/database/setup-database.js";
import { createTemporaryDatabase } from "./temporary-database.js";

/** Seeds one temporary database that all test files share and none modifies. */
export default async function setUp(project) {
  const database = await createTemporaryDatabase();
  try {
    await setupDatabase(database.url, createLexiconSeed());
  } catch (error) {
    await database.drop();
    throw error;
  }
  project.provide("databaseUrl", database.url);
  return database.drop;
}
