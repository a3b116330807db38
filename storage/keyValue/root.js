// The root, `{ schemaVersion, generation, hasStaleKeys }`, names the current generation and its
// format version. Its shape is the same in every version.
import * as v from "valibot";
import { STORAGE_VERSION } from "../../constants/storage";
import { parseJson } from "../../utils/common/parseJson";
import { createIntegerSchema, parseIfValid } from "../../utils/common/validation";
import { encodeRecord } from "./encoding";
import { ROOT_KEY, createKeys, getKeyGeneration } from "./keys";
import { RootKeyError } from "./storageErrors";

const versionSchema = v.object({ schemaVersion: createIntegerSchema(1) });
const rootSchema = v.object({
  ...versionSchema.entries,
  generation: createIntegerSchema(0),
  hasStaleKeys: v.boolean()
});

function assertSupportedVersion(schemaVersion) {
  if (schemaVersion > STORAGE_VERSION) {
    const message = `The stored schemaVersion ${schemaVersion} is newer than ${STORAGE_VERSION}`;
    throw new RootKeyError("newer_version", message);
  }
}

/** Resolves to the root, or to null if its key is absent. */
export async function readRoot(store) {
  const [value] = await store.read([ROOT_KEY]);
  if (value === null) return null;
  const record = parseJson(value);
  assertSupportedVersion(parseIfValid(versionSchema, record)?.schemaVersion);
  const root = parseIfValid(rootSchema, record);
  if (!root) throw new RootKeyError("damaged_root", `The value of ${ROOT_KEY} is invalid`);
  return root;
}

export function writeRoot(store, root) {
  return store.commit([[ROOT_KEY, encodeRecord(root)]]);
}

/**
 * Returns the generations in `storedKeys` that can be the current one, newest first. The index is
 * written last, so a generation with an index takes precedence over those without.
 */
export function listCandidateGenerations(storedKeys) {
  const generations = [...new Set(storedKeys.map(getKeyGeneration))]
    .filter((generation) => generation !== null)
    .sort((first, second) => second - first);
  const indexedGenerations = generations.filter((generation) =>
    storedKeys.includes(createKeys(generation).index)
  );
  return indexedGenerations.length > 0 ? indexedGenerations : generations;
}

/** Resolves to a root for `generation`, with the format version of its first readable value. */
async function createRootFor(store, storedKeys, generation) {
  const root = { schemaVersion: STORAGE_VERSION, generation, hasStaleKeys: false };
  for (const key of storedKeys.filter((storedKey) => getKeyGeneration(storedKey) === generation)) {
    const [value] = await store.read([key]);
    const schemaVersion = parseIfValid(versionSchema, parseJson(value))?.schemaVersion;
    assertSupportedVersion(schemaVersion);
    if (schemaVersion) return { ...root, schemaVersion };
  }
  return root;
}

/** Derives the root from the stored keys. Resolves to null if no generation has a key. */
export async function inferRoot(store) {
  const storedKeys = await store.listKeys();
  const generations = listCandidateGenerations(storedKeys);
  if (generations.length > 1) {
    const message = `${ROOT_KEY} names none of the generations ${generations.join(", ")}`;
    throw new RootKeyError("damaged_root", message);
  }
  return generations.length === 1 ? createRootFor(store, storedKeys, generations[0]) : null;
}
