import { countBytes } from "../../utils/text/countBytes";
import { JOURNAL_KEY, decodeRecord, encodeRecord, journalSchema } from "../diary/records";

// Android writes a larger value but cannot read it back: a row must fit a 2 MiB CursorWindow.
const MAX_VALUE_BYTES = 2000000;
const MAX_BYTES_PER_CODE_UNIT = 3;

function assertReadableSize(key, value) {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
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
  const journal = decodeRecord(await keyValueStore.getItem(JOURNAL_KEY), journalSchema);
  // null when the journal key is known to hold no commit.
  let pendingChanges = journal ? new Map(journal.changes) : null;

  async function applyChanges(changes) {
    const writes = changes.filter(([, value]) => value !== null);
    const removedKeys = changes.filter(([, value]) => value === null).map(([key]) => key);
    // Removals go first, because on a full disk they free the space for the writes.
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    if (writes.length > 0) await keyValueStore.multiSet(writes);
  }

  async function flushJournal() {
    if (!pendingChanges) return;
    await applyChanges([...pendingChanges]);
    await keyValueStore.removeItem(JOURNAL_KEY);
    pendingChanges = null;
  }

  /** A failure is not an error here: the journal is durable and the next write flushes it. */
  const tryFlushJournal = () => flushJournal().catch(() => {});

  return {
    tryFlushJournal,

    /** Returns the values of `keys` in order, with null for an absent key. */
    async read(keys) {
      if (keys.length === 0) return [];
      const storedValues = new Map(await keyValueStore.multiGet(keys));
      return keys.map((key) => (pendingChanges?.has(key) ? pendingChanges : storedValues).get(key));
    },

    async listKeys() {
      const keys = new Set(await keyValueStore.getAllKeys());
      pendingChanges?.forEach((value, key) => (value === null ? keys.delete(key) : keys.add(key)));
      return [...keys];
    },

    /** Applies all of `changes` or none. */
    async commit(changes) {
      const journalValue = encodeRecord({ changes });
      assertReadableSize(JOURNAL_KEY, journalValue);
      await flushJournal();
      // A rejected write can still reach the disk. The empty map makes the flush remove it.
      pendingChanges = new Map();
      try {
        await keyValueStore.setItem(JOURNAL_KEY, journalValue);
        pendingChanges = new Map(changes);
      } finally {
        await tryFlushJournal();
      }
    },

    /** Applies `changes` without atomicity. */
    async write(changes) {
      changes.forEach(([key, value]) => value !== null && assertReadableSize(key, value));
      await flushJournal();
      await applyChanges(changes);
    }
  };
}
