import { getSeedFilePath, readSeedHeader, SEED_DATA_DIRECTORY } from "../src/database/seed-file.js";
import { computeFingerprint } from "./fingerprint.js";
import { writeSeedFile } from "./write-seed-file.js";

/**
 * @typedef {object} DatasetDefinition
 * @property {string} name One of `DATASETS` in src/database/seed-file.js.
 * @property {{path: string, extension?: string}[]} inputs Every file or directory that determines
 *   the rows, relative to server/. `extension` selects files within a directory.
 * @property {string[]} packageNames Every package that determines the rows.
 * @property {() => Promise<object>} buildRows Returns the rows by table name. It imports its
 *   builder on demand, so that a current dataset loads no art or word package.
 */

/**
 * Writes the seed file of each dataset whose inputs have changed.
 *
 * @param {DatasetDefinition[]} definitions
 * @returns {Promise<string[]>} The names of the datasets that were built.
 */
export async function buildSeedData(definitions, outputDirectory = SEED_DATA_DIRECTORY) {
  const builtDatasets = [];
  for (const definition of definitions) {
    const filePath = getSeedFilePath(outputDirectory, definition.name);
    const fingerprint = computeFingerprint(definition);
    const header = await readSeedHeader(filePath);
    if (header?.fingerprint === fingerprint) continue;
    await writeSeedFile(filePath, fingerprint, await definition.buildRows());
    builtDatasets.push(definition.name);
  }
  return builtDatasets;
}
