import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const INPUT_DIRECTORIES = ["artwork", "data", "drizzle", "seed", "src/lexicon", "src/pencil"];

function listFiles(directory) {
  return readdirSync(path.join(SERVER_DIRECTORY, directory), { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((relativePath) => statSync(path.join(SERVER_DIRECTORY, relativePath)).isFile())
    .sort();
}

/** Hashes everything that determines the seeded rows: data, code and package versions. */
function computeFingerprint() {
  const hash = createHash("sha256");
  for (const relativePath of ["package-lock.json", ...INPUT_DIRECTORIES.flatMap(listFiles)]) {
    hash.update(relativePath).update(readFileSync(path.join(SERVER_DIRECTORY, relativePath)));
  }
  return hash.digest("hex");
}

/** Returns the seed argument of `setupDatabase` for the lexicon. */
export function createLexiconSeed() {
  return {
    fingerprint: computeFingerprint(),
    async buildRows() {
      // Imported on demand: the word lists take seconds to load, and most starts skip the seed.
      const { buildLexicon } = await import("../../seed/lexicon/build-lexicon.js");
      return buildLexicon();
    }
  };
}
