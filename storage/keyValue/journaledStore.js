import * as v from "valibot";
import { parseJson } from "../../utils/common/parseJson";
import { parseIfValid } from "../../utils/common/validation";
import { countBytes } from "../../utils/text/countBytes";
import { encodeRecord } from "./encoding";
import { JOURNAL_KEY } from "./keys";
import { isDiskFullError } from "./storageErrors";

// Android writes a larger value but cannot read it back: a row must fit a 2 MiB CursorWindow.
const MAX_VALUE_BYTES = 2000000;
const MAX_BYTES_PER_CODE_UNIT = 3;

// The same in every format version, so that a commit of an earlier release can be completed.
const journalSchema = v.object({
  changes: v.array(v.strictTuple([v.string(), v.nullable(v.string())]))
});

function assertReadableSize([key, value]) {
  if (value === null || value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = countBytes(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`The value of ${key} has ${byteCount} bytes, more than ${MAX_VALUE_BYTES}`);
  }
}

/**
 * Adds atomic multi-key commits to AsyncStorage, whose multiSet is not atomic on iOS.
 *
 * A commit first writes all of its changes to one journal key. That write is the commit point.
 * Until the changes have been copied to their own keys, reads are answered from the journal, so a
 * kill or a full disk in between loses nothing. A change is `[key, value]`; null removes the key.
 * Calls must not overlap.
 */
export async function openJournaledStore(keyValueStore) {
  const journal = parseIfValid(journalSchema, parseJson(await keyValueStore.getItem(JOURNAL_KEY)));
  // The committed changes that have not been copied to their own keys yet.
  let pendingChanges = new Map(journal?.changes);
  // A write that rejects can still reach the disk, where the next launch would apply it.
  let hasRejectedJournal = false;

  async function applyChanges(changes) {
    const writes = changes.filter(([, value]) => value !== null);
    const removedKeys = changes.filter(([, value]) => value === null).map(([key]) => key);
    // Removals go first, because on a full disk they free the space for the writes.
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    if (writes.length > 0) await keyValueStore.multiSet(writes);
  }

  async function writeJournal(changes) {
    const value = encodeRecord({ changes });
    assertReadableSize([JOURNAL_KEY, value]);
    try {
      await keyValueStore.setItem(JOURNAL_KEY, value);
    } catch (error) {
      hasRejectedJournal = true;
      throw error;
    }
    pendingChanges = new Map(changes);
  }

  async function removeRejectedJournal() {
    if (!hasRejectedJournal) return;
    await keyValueStore.removeItem(JOURNAL_KEY);
    hasRejectedJournal = false;
  }

  async function flushJournal() {
    await removeRejectedJournal();
    if (pendingChanges.size === 0) return;
    await applyChanges([...pendingChanges]);
    await keyValueStore.removeItem(JOURNAL_KEY);
    pendingChanges.clear();
  }

  /** A failure is not an error here: the journal is durable and the next write flushes it. */
  const tryFlushJournal = () => flushJournal().catch(() => {});

  async function commit(changes, newValues = []) {
    newValues.forEach(assertReadableSize);
    await flushJournal();
    try {
      if (newValues.length > 0) {
        // Removes the new keys again, unless the commit below replaces this journal.
        await writeJournal(newValues.map(([key]) => [key, null]));
        await keyValueStore.multiSet(newValues);
      }
      await writeJournal(changes);
    } finally {
      await tryFlushJournal();
    }
  }

  /** Overwrites each value where it is: under its own key, or in a journal that cannot be flushed. */
  async function overwriteValues(changes) {
    await removeRejectedJournal();
    for (const change of changes) {
      if (pendingChanges.has(change[0])) {
        const nextChanges = new Map([...pendingChanges, change]);
        await keyValueStore.setItem(JOURNAL_KEY, encodeRecord({ changes: [...nextChanges] }));
        pendingChanges = nextChanges;
      } else {
        await applyChanges([change]);
      }
    }
    await tryFlushJournal();
  }

  return {
    tryFlushJournal,

    /** Returns the values of `keys` in order, with null for an absent key. */
    async read(keys) {
      if (keys.length === 0) return [];
      const storedValues = new Map(await keyValueStore.multiGet(keys));
      return keys.map((key) =>
        pendingChanges.has(key) ? pendingChanges.get(key) : storedValues.get(key)
      );
    },

    async listKeys() {
      const keys = new Set([...(await keyValueStore.getAllKeys()), ...pendingChanges.keys()]);
      return [...keys].filter((key) => pendingChanges.get(key) !== null);
    },

    /**
     * Applies all of `changes` and `newValues`, or none. The keys of `newValues` must not be in
     * use. They bypass the journal, so their total size has no limit.
     */
    commit,

    /**
     * Commits `changes`, none of which may enlarge its value. If the disk has no space for the
     * journal, they are applied in order without atomicity.
     */
    async commitDeletion(changes) {
      try {
        await commit(changes);
      } catch (error) {
        if (!isDiskFullError(error)) throw error;
        await overwriteValues(changes);
      }
    },

    /** Applies `changes` without atomicity. */
    async write(changes) {
      if (changes.length === 0) return;
      changes.forEach(assertReadableSize);
      await flushJournal();
      await applyChanges(changes);
    }
  };
}
