// A seed file is newline-delimited JSON: a header {fingerprint, tableNames, rowCount}, then one
// {tableName, row} a line. Table names are the names that schema/index.js exports.
import { existsSync } from "node:fs";
import { open } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

/** Groups of tables that are built, fingerprinted and seeded independently. */
export const DATASETS = ["drawings", "lexicon", "languages", "glyphs"];
export const SEED_DATA_DIRECTORY = fileURLToPath(new URL("../../seed-data", import.meta.url));

const MAX_BATCH_ROW_COUNT = 1000;

export function getSeedFilePath(directory, dataset) {
  return path.join(directory, `${dataset}.ndjson`);
}

async function* readRecords(filePath) {
  const file = await open(filePath);
  try {
    for await (const line of file.readLines()) yield JSON.parse(line);
  } finally {
    await file.close();
  }
}

/** Returns the header of a seed file, or undefined if the file is missing or empty. */
export async function readSeedHeader(filePath) {
  if (!existsSync(filePath)) return undefined;
  for await (const header of readRecords(filePath)) return header;
}

/** Streams the rows of a seed file as batches of {tableName, rows}. */
export async function* readSeedBatches(filePath) {
  let batch;
  for await (const { tableName, row } of readRecords(filePath)) {
    const isHeader = row === undefined;
    if (isHeader) continue;
    if (batch?.tableName !== tableName || batch.rows.length === MAX_BATCH_ROW_COUNT) {
      if (batch) yield batch;
      batch = { tableName, rows: [] };
    }
    batch.rows.push(row);
  }
  if (batch) yield batch;
}
