import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { getSeedFilePath } from "../src/database/seed-file.js";
import { useClient } from "../src/database/use-client.js";
import { createSeedDirectory, createTemporaryDirectory } from "./support/seed-directory.js";
import { setUpDatabase } from "./support/set-up-database.js";
import { startTcpProxy } from "./support/tcp-proxy.js";
import { createTemporaryDatabase } from "./support/temporary-database.js";

let database;
beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => database.drop());

async function seedDatabase(rows) {
  return setUpDatabase(database.url, await createSeedDirectory(rows));
}

async function readSubjectNames() {
  const { rows } = await useClient(database.url, (client) =>
    client.query("select name from subjects")
  );
  return rows.map(({ name }) => name);
}

describe("setUpDatabase", () => {
  test("skips a current seed", async () => {
    await seedDatabase();
    expect(await seedDatabase()).toEqual([]);
  });

  test("seeds only the dataset that changed", async () => {
    await seedDatabase({ terms: ["kitten"] });
    expect(await seedDatabase({ terms: ["puppy"] })).toEqual(["lexicon"]);
  });

  test("replaces the rows of an outdated seed", async () => {
    await seedDatabase({ subjectNames: ["cat"] });
    await seedDatabase({ subjectNames: ["dog"] });
    expect(await readSubjectNames()).toEqual(["dog"]);
  });

  test("keeps the previous drawings when an insert into the lexicon fails", async () => {
    await seedDatabase({ subjectNames: ["cat"] });
    await expect(seedDatabase({ subjectNames: ["dog"], terms: ["pup", "pup"] })).rejects.toThrow();
    expect(await readSubjectNames()).toEqual(["cat"]);
  });

  test("seeds once when instances start together", async () => {
    const seededDatasets = await Promise.all([seedDatabase(), seedDatabase(), seedDatabase()]);
    expect(seededDatasets.flat()).toEqual(["drawings", "lexicon", "languages", "glyphs"]);
  });

  test("asks for a build when the seed data is missing", async () => {
    await expect(setUpDatabase(database.url, createTemporaryDirectory())).rejects.toThrow(
      "is missing: run npm run build"
    );
  });

  test("rejects a seed file that has lost rows", async () => {
    const seedDirectory = await createSeedDirectory();
    const filePath = getSeedFilePath(seedDirectory, "lexicon");
    const [headerLine] = readFileSync(filePath, "utf8").split("\n");
    writeFileSync(filePath, headerLine);
    await expect(setUpDatabase(database.url, seedDirectory)).rejects.toThrow("is incomplete");
  });
});

describe("the db:setup script", () => {
  beforeAll(() => {
    execFileSync("npm", ["run", "build:code"]);
  });

  const runScript = (databaseUrl) =>
    spawnSync(process.execPath, ["dist/setup-database.js"], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: "utf8"
    });

  test("prints one line when DATABASE_URL is empty", () => {
    const { status, stderr } = runScript("");
    expect(status).toBe(1);
    expect(stderr).toMatch(/^DATABASE_URL .*\.env\.example.*\n$/);
  });

  test("prints one line when PostgreSQL is down", async () => {
    const proxy = await startTcpProxy(database.url);
    proxy.stop();
    const { status, stderr } = runScript(proxy.url);
    expect(status).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .*\n$/);
  });
});
