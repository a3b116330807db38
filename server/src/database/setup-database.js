import { fileURLToPath } from "node:url";
import { getTableColumns, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import * as schema from "./schema.js";
import { useClient } from "./use-client.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../drizzle", import.meta.url));
const SETUP_LOCK_NAME = "pencilday setup";
const BATCH_ROW_COUNT = 20_000;

/** Inserts `rows` with one JSON parameter a batch, many times faster than a VALUES list. */
async function insertRows(transaction, table, rows) {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`
  );
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = JSON.stringify(rows.slice(offset, offset + BATCH_ROW_COUNT));
    await transaction
      .insert(table)
      .select(
        sql`select * from json_to_recordset(${batch}) as batch(${sql.join(fields, sql`, `)})`
      );
  }
}

/** DELETE, unlike TRUNCATE, lets running instances read the previous rows until the commit. */
async function replaceRows(database, rowsByTable) {
  await database.transaction(async (transaction) => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      const table = schema[tableName];
      await transaction.delete(table);
      await insertRows(transaction, table, rows);
      await transaction.execute(sql`analyze ${table}`);
    }
  });
}

/**
 * Migrates the database, then seeds it in one transaction unless the seed is current. An advisory
 * lock, released with the connection, serializes concurrent calls.
 *
 * @param {string} databaseUrl
 * @param {{fingerprint: string, buildRows: () => Promise<object>}} seed `buildRows` returns the
 *   rows of each table by its name in the schema.
 * @returns {Promise<boolean>} Whether the database was seeded.
 */
export function setupDatabase(databaseUrl, seed) {
  return useClient(databaseUrl, async (client) => {
    const database = drizzle(client);
    await database.execute(sql`select pg_advisory_lock(hashtext(${SETUP_LOCK_NAME}))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });

    const { fingerprint, buildRows } = seed;
    const [state] = await database.select().from(schema.seedState);
    if (state?.fingerprint === fingerprint) return false;
    await replaceRows(database, { ...(await buildRows()), seedState: [{ fingerprint }] });
    return true;
  });
}
