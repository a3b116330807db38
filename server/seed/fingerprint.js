import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
// A change of the file format outdates every dataset.
const FORMAT_INPUT = { path: "seed/write-seed-file.js" };

/** Returns the sorted absolute paths of the files of one input of a `DatasetDefinition`. */
export function listInputFiles(input) {
  const inputPath = path.resolve(SERVER_DIRECTORY, input.path);
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath, { recursive: true })
    .filter((name) => name.endsWith(input.extension ?? ""))
    .map((name) => path.join(inputPath, name))
    .filter((filePath) => statSync(filePath).isFile())
    .sort();
}

function readInstalledVersion(packageName) {
  const manifestPath = path.join(SERVER_DIRECTORY, "node_modules", packageName, "package.json");
  return JSON.parse(readFileSync(manifestPath, "utf8")).version;
}

/** Hashes everything that determines the rows of a dataset: data, code and package versions. */
export function computeFingerprint({ inputs, packageNames }) {
  const hash = createHash("sha256");
  for (const filePath of [FORMAT_INPUT, ...inputs].flatMap(listInputFiles)) {
    hash.update(path.relative(SERVER_DIRECTORY, filePath)).update(readFileSync(filePath));
  }
  for (const name of packageNames) hash.update(`${name}@${readInstalledVersion(name)}`);
  return hash.digest("hex");
}
