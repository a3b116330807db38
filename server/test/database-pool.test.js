import { sql } from "drizzle-orm";
import { expect, inject, onTestFinished, test, vi } from "vitest";
import { DatabaseModule } from "../src/database/database.module.js";
import { DatabaseService } from "../src/database/database.service.js";
import { useClient } from "../src/database/use-client.js";
import { createTestingModule } from "./support/create-testing-module.js";

const LOCK_ID = 1;

async function openPool() {
  const testingModule = await createTestingModule(DatabaseModule, inject("databaseUrl"));
  onTestFinished(() => testingModule.close());
  return testingModule.get(DatabaseService).database;
}

async function countBlockedQueries(client) {
  const { rowCount } = await client.query(
    "select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
  );
  return rowCount;
}

async function getBackendProcessId(database) {
  const { rows } = await database.execute(sql`select pg_backend_pid() as id`);
  return rows[0].id;
}

test("a query that times out on a lock stops waiting in PostgreSQL", async () => {
  const database = await openPool();
  await useClient(inject("databaseUrl"), async (lockingClient) => {
    await lockingClient.query("select pg_advisory_lock($1)", [LOCK_ID]);
    await expect(database.execute(sql`select pg_advisory_lock(${LOCK_ID})`)).rejects.toThrow();
    await expect.poll(() => countBlockedQueries(lockingClient), { timeout: 10_000 }).toBe(0);
  });
});

test("the pool keeps a connection while it is idle", async () => {
  const database = await openPool();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());

  const processId = await getBackendProcessId(database);
  vi.advanceTimersByTime(60_000);
  expect(await getBackendProcessId(database)).toBe(processId);
});
