import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { writeSeedFile } from "../../seed/write-seed-file.js";
import { getSeedFilePath } from "../../src/database/seed-file.js";

/** Creates a directory that is removed when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "pencilday-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Writes small seed files whose fingerprints depend on their rows, and returns their directory. */
export async function createSeedDirectory({ subjectNames = ["cat"], terms = ["kitten"] } = {}) {
  const directory = createTemporaryDirectory();
  await writeSeedFile(getSeedFilePath(directory, "drawings"), `subjects ${subjectNames}`, {
    subjects: subjectNames.map((name) => ({ name, drawings: [], isQuiet: false }))
  });
  await writeSeedFile(getSeedFilePath(directory, "lexicon"), `terms ${terms}`, {
    terms: terms.map((term) => ({ term, isSplittable: false }))
  });
  for (const dataset of ["languages", "glyphs"]) {
    await writeSeedFile(getSeedFilePath(directory, dataset), `no ${dataset}`, { [dataset]: [] });
  }
  return directory;
}
