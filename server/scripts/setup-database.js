import { loadConfig, runMain } from "../src/config.js";
import { createLexiconSeed } from "../src/database/lexicon-seed.js";
import { setupDatabase } from "../src/database/setup-database.js";

await runMain(async () => {
  const wasSeeded = await setupDatabase(loadConfig().databaseUrl, createLexiconSeed());
  const seconds = process.uptime().toFixed(1);
  console.log(wasSeeded ? `Seeded the database in ${seconds} s` : "The database is up to date");
});
