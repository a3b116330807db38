// A diary lives under one key prefix, its generation. The root key names the current generation.
import { createKeys, getKeyGeneration } from "./keys";
import { writeRoot } from "./root";

async function removeOtherGenerations(store, generation) {
  const isStale = (key) => ![null, generation].includes(getKeyGeneration(key));
  await store.write((await store.listKeys()).filter(isStale).map((key) => [key, null]));
}

/** Removes every other generation. After a failure hasStaleKeys stays set and launch retries. */
export async function tryRemoveStaleKeys(store, root) {
  try {
    await removeOtherGenerations(store, root.generation);
    await writeRoot(store, { ...root, hasStaleKeys: false });
    return true;
  } catch {
    return false;
  }
}

/**
 * Calls `writeRecords(keys)` to fill the generation of `nextRoot`, then switches from `root` to
 * `nextRoot` with one commit. Resolves to the result of `writeRecords`. If it rejects, `root` is
 * still current and its generation is whole. The caller then removes the stale keys.
 */
export async function writeGeneration(store, root, nextRoot, writeRecords) {
  await writeRoot(store, { ...root, hasStaleKeys: true });
  try {
    // An interrupted attempt may have left keys under the next prefix.
    await removeOtherGenerations(store, root.generation);
    const result = await writeRecords(createKeys(nextRoot.generation));
    await writeRoot(store, { ...nextRoot, hasStaleKeys: true });
    return result;
  } catch (error) {
    await tryRemoveStaleKeys(store, root);
    throw error;
  }
}
