import DataLoader from "dataloader";
import { getTableName, sql } from "drizzle-orm";

/** Creates a loader that reads the keys requested in one event loop iteration with one query. */
export function createRowLoader(database, table, keyName) {
  const query = database
    .select()
    .from(table)
    .where(sql`${table[keyName]} = any(${sql.placeholder("keys")})`)
    .prepare(`find_${getTableName(table)}_by_${keyName}`);
  async function loadRows(keys) {
    const rows = await query.execute({ keys });
    const rowsByKey = new Map(rows.map((row) => [row[keyName], row]));
    return keys.map((key) => rowsByKey.get(key));
  }
  return new DataLoader(loadRows, { cache: false, batchScheduleFn: setImmediate });
}
