import { spawnSync } from "node:child_process";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { setupDatabase } from "../src/database/setup-database.js";
import { useClient } from "../src/database/use-client.js";
import { startTcpProxy } from "./support/tcp-proxy.js";
import { createTemporaryDatabase } from "./support/temporary-database.js";

let database;
beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => database.drop());

function createSeed(fingerprint, subjectNames) {
  const subjects = subjectNames.map((name) => ({ name, drawings: [] }));
  return { fingerprint, buildRows: vi.fn(async () => ({ subjects })) };
}

async function readSubjectNames() {
  const { rows } = await useClient(database.url, (client) =>
    client.query("select name from subjects")
  );
  return rows.map(({ name }) => name);
}

describe("setupDatabase", () => {
  test("skips a current seed", async () => {
    await setupDatabase(database.url, createSeed("first", ["cat"]));
    const seed = createSeed("first", ["dog"]);
    expect(await setupDatabase(database.url, seed)).toBe(false);
    expect(seed.buildRows).not.toHaveBeenCalled();
  });

  test("replaces the rows of an outdated seed", async () => {
    await setupDatabase(database.url, createSeed("first", ["cat"]));
    await setupDatabase(database.url, createSeed("second", ["dog"]));
    expect(await readSubjectNames()).toEqual(["dog"]);
  });

  test("keeps the previous rows when an insert fails", async () => {
    await setupDatabase(database.url, createSeed("first", ["cat"]));
    await expect(
      setupDatabase(database.url, createSeed("second", ["dog", "dog"]))
    ).rejects.toThrow();
    expect(await readSubjectNames()).toEqual(["cat"]);
  });

  test("seeds once when instances start together", async () => {
    const seed = createSeed("first", ["cat"]);
    await Promise.all([1, 2, 3].map(() => setupDatabase(database.url, seed)));
    expect(seed.buildRows).toHaveBeenCalledOnce();
  });
});

describe("the db:setup script", () => {
  const runScript = (databaseUrl) =>
    spawnSync(process.execPath, ["scripts/setup-database.js"], {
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
