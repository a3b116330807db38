import { fileURLToPath } from "node:url";
import { Dependencies, Injectable } from "@nestjs/common";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { SetupError } from "../cli/setup-error.js";
import { appConfig } from "../config/app.config.js";
import * as schema from "./schema/index.js";
import { seedState } from "./schema/seed-state.schema.js";
import {
  DATASETS,
  getSeedFilePath,
  readSeedBatches,
  readSeedHeader,
  SEED_DATA_DIRECTORY
} from "./seed-file.js";
import { useClient } from "./use-client.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../drizzle", import.meta.url));
const SETUP_LOCK_NAME = "pencilday setup";

/** Inserts `rows` with one JSON parameter, many times faster than a VALUES list. */
async function insertRows(transaction, table, rows) {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`
  );
  const fieldList = sql.join(fields, sql`, `);
  await transaction
    .insert(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as batch(${fieldList})`);
}

async function replaceRows(transaction, filePath, { tableNames, rowCount }) {
  const tables = tableNames.map((tableName) => schema[tableName]);
  // DELETE, unlike TRUNCATE, lets running instances read the previous rows until the commit.
  for (const table of tables) await transaction.delete(table);

  let insertedRowCount = 0;
  for await (const { tableName, rows } of readSeedBatches(filePath)) {
    await insertRows(transaction, schema[tableName], rows);
    insertedRowCount += rows.length;
  }
  if (insertedRowCount !== rowCount) {
    throw new SetupError(`${filePath} is incomplete: delete it and run npm run build.`);
  }
  for (const table of tables) await transaction.execute(sql`analyze ${table}`);
}

/** Seeds `dataset` unless the stored fingerprint matches its file. Returns whether it did. */
async function seedDataset(transaction, dataset, filePath) {
  const header = await readSeedHeader(filePath);
  if (!header) throw new SetupError(`${filePath} is missing: run npm run build.`);

  const { fingerprint } = header;
  const [state] = await transaction.select().from(seedState).where(eq(seedState.dataset, dataset));
  if (state?.fingerprint === fingerprint) return false;

  await replaceRows(transaction, filePath, header);
  await transaction
    .insert(seedState)
    .values({ dataset, fingerprint })
    .onConflictDoUpdate({ target: seedState.dataset, set: { fingerprint } });
  return true;
}

@Injectable()
@Dependencies(appConfig.KEY)
export class DatabaseSetupService {
  #databaseUrl;

  constructor({ databaseUrl }) {
    this.#databaseUrl = databaseUrl;
  }

  /**
   * Migrates the database, then seeds the outdated datasets in one transaction. It uses a dedicated
   * connection without the pool's timeouts, whose advisory lock serializes concurrent calls.
   *
   * @returns {Promise<string[]>} The datasets that were seeded.
   */
  setUpDatabase(seedDirectory = SEED_DATA_DIRECTORY) {
    return useClient(this.#databaseUrl, async (client) => {
      const database = drizzle(client);
      await database.execute(sql`select pg_advisory_lock(hashtext(${SETUP_LOCK_NAME}))`);
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });

      return database.transaction(async (transaction) => {
        const seededDatasets = [];
        for (const dataset of DATASETS) {
          const filePath = getSeedFilePath(seedDirectory, dataset);
          if (await seedDataset(transaction, dataset, filePath)) seededDatasets.push(dataset);
        }
        return seededDatasets;
      });
    });
  }
}
