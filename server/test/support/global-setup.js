import { buildSeedData } from "../../seed/build-seed-data.js";
import { DATASET_DEFINITIONS } from "../../seed/datasets.js";
import { setUpDatabase } from "./set-up-database.js";
import { createTemporaryDatabase } from "./temporary-database.js";

/** Seeds one temporary database that all test files share and none modifies. */
export default async function setUpSharedDatabase(project) {
  await buildSeedData(DATASET_DEFINITIONS);
  const database = await createTemporaryDatabase();
  try {
    await setUpDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  project.provide("databaseUrl", database.url);
  return database.drop;
}
