import { randomBytes } from "node:crypto";
import { loadConfig } from "../../src/config/config.module.js";
import { useClient } from "../../src/database/use-client.js";

/**
 * Creates an empty database on the PostgreSQL server of DATABASE_URL, whose own database is not
 * modified.
 *
 * @returns {Promise<{url: string, drop: () => Promise<void>}>}
 */
export async function createTemporaryDatabase() {
  const { databaseUrl } = await loadConfig();
  const name = `pencilday_test_${randomBytes(6).toString("hex")}`;
  await useClient(databaseUrl, (client) => client.query(`create database ${name}`));

  const url = new URL(databaseUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await useClient(databaseUrl, (client) => client.query(`drop database ${name} with (force)`));
    }
  };
}
