import { createWriteStream } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

function* generateLines(fingerprint, rowsByTable) {
  const tableNames = Object.keys(rowsByTable);
  const rowCount = Object.values(rowsByTable).reduce((sum, rows) => sum + rows.length, 0);
  yield `${JSON.stringify({ fingerprint, tableNames, rowCount })}\n`;
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) yield `${JSON.stringify({ tableName, row })}\n`;
  }
}

/** Atomically replaces `filePath` with a file in the format of src/database/seed-file.js. */
export async function writeSeedFile(filePath, fingerprint, rowsByTable) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await pipeline(generateLines(fingerprint, rowsByTable), createWriteStream(temporaryPath));
  await rename(temporaryPath, filePath);
}
