import { tryRemoveStaleKeys, writeGeneration } from "../keyValue/generations";
import { createKeys } from "../keyValue/keys";
import { migrateToVersion2 } from "./version2/migrateToVersion2";

// In order. `migrate` reads the generation of the preceding version and fills the next one.
const MIGRATIONS = [{ schemaVersion: 2, migrate: migrateToVersion2 }];

/**
 * Brings the diary at `initialRoot` to the current format version and resolves to its root. Each
 * migration writes a new generation, so a failure or a kill leaves one version, whole.
 *
 * `options` are `onProgress(fraction)` and `skipsUnreadableValues`. Without the latter, a value whose
 * read rejects stops the migration with an UnreadableValueError.
 */
export async function runMigrations(store, initialRoot, options) {
  let root = initialRoot;
  for (const { schemaVersion, migrate } of MIGRATIONS) {
    if (schemaVersion <= root.schemaVersion) continue;
    // An interrupted migration may occupy the space that this one needs.
    if (root.hasStaleKeys) await tryRemoveStaleKeys(store, root);

    const sourceKeys = createKeys(root.generation);
    const nextRoot = { schemaVersion, generation: root.generation + 1, hasStaleKeys: true };
    await writeGeneration(store, root, nextRoot, (targetKeys) =>
      migrate(store, sourceKeys, targetKeys, options)
    );
    root = nextRoot;
  }
  return root;
}
