import { DatabaseSetupService } from "../../src/database/database-setup.service.js";
import { DatabaseModule } from "../../src/database/database.module.js";
import { createTestingModule } from "./create-testing-module.js";

/** Migrates and seeds `databaseUrl` from `seedDirectory`, by default with the real seed data. */
export async function setUpDatabase(databaseUrl, seedDirectory) {
  const testingModule = await createTestingModule(DatabaseModule, databaseUrl);
  try {
    return await testingModule.get(DatabaseSetupService).setUpDatabase(seedDirectory);
  } finally {
    await testingModule.close();
  }
}
