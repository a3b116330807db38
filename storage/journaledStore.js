import { JOURNAL_KEY, decodeRecord, encodeRecord, journalSchema } from "./records";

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
    if (writes.length > 0) await keyValueStore.multiSet(writes);
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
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
      await flushJournal();
      // A rejected write can still reach the disk. The empty map makes the next flush remove it.
      pendingChanges = new Map();
      await keyValueStore.setItem(JOURNAL_KEY, encodeRecord({ changes }));
      pendingChanges = new Map(changes);
      await tryFlushJournal();
    },

    /** Applies `changes` without atomicity. */
    async write(changes) {
      await flushJournal();
      await applyChanges(changes);
    }
  };
}
