import pg from "pg";
import { SetupError } from "../cli/setup-error.js";

const CONNECTION_TIMEOUT_MS = 5000;

/** Calls `callback` with a dedicated connection, which is closed afterwards. */
export async function useClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): ` +
        "start it, or correct DATABASE_URL in server/.env."
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
