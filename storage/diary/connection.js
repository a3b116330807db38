import { STORAGE_VERSION } from "../../constants/storage";
import { encodeRecords } from "../keyValue/encoding";
import { tryRemoveStaleKeys } from "../keyValue/generations";
import { openJournaledStore } from "../keyValue/journaledStore";
import { ROOT_KEY, createKeys } from "../keyValue/keys";
import { inferRoot, readRoot } from "../keyValue/root";
import { runMigrations } from "../migrations/runMigrations";
import { EMPTY_STATE, listStateRecords, readInitialState } from "./initialState";
import { createRecordReader } from "./recordReader";

const NEW_ROOT = { schemaVersion: STORAGE_VERSION, generation: 0, hasStaleKeys: false };

/** Resolves to `{ root, state, isStored }`. `isStored` is false if either had to be derived. */
async function loadDiary(store, migrationOptions) {
  const storedRoot = await readRoot(store);
  const foundRoot = storedRoot ?? (await inferRoot(store));
  if (!foundRoot) return { root: NEW_ROOT, state: EMPTY_STATE, isStored: false, isNew: true };

  const root = await runMigrations(store, foundRoot, migrationOptions);
  const { state, isRebuilt } = await readInitialState(store, createKeys(root.generation));
  return { root, state, isStored: storedRoot !== null && !isRebuilt, isNew: false };
}

/**
 * Opens and, if necessary, migrates the stored diary. Resolves to what the store's operations share:
 * the journaled `store`, the current `root`, its record `reader` and the `state`.
 * `onChange(entryChange)` is called after each change of the state.
 */
export async function openConnection(keyValueStore, { onChange, ...migrationOptions }) {
  const store = await openJournaledStore(keyValueStore);
  const { root, state, isStored, isNew } = await loadDiary(store, migrationOptions);
  let isStateStored = isStored;

  const connection = {
    store,
    isNew,
    state: { ...state, hasLostDays: state.lostDayCount > 0, hasDamage: false, revision: 0 },

    /** Returns a reader of the current generation with an empty cache. */
    createReader: () =>
      createRecordReader(
        store,
        createKeys(connection.root.generation),
        () => connection.state.months
      ),

    setRoot(nextRoot) {
      connection.root = nextRoot;
      connection.reader = connection.createReader();
    },

    /** `entryChange` describes a change of entries. See subscribeToEntries in diaryStore.js. */
    setState(changes, entryChange) {
      const nextState = { ...connection.state, ...changes };
      const revision = nextState.revision + (entryChange ? 1 : 0);
      connection.state = { ...nextState, hasLostDays: nextState.lostDayCount > 0, revision };
      onChange(entryChange);
    },

    /** Precedes every write, so that a state record that is missing later means damage. */
    async ensureStateStored() {
      if (isStateStored) return;
      const records = listStateRecords(connection.reader.keys, connection.state);
      await store.commit(encodeRecords([...records, [ROOT_KEY, connection.root]]));
      isStateStored = true;
    }
  };
  connection.setRoot(root);

  await store.tryFlushJournal();
  if (root.hasStaleKeys) await tryRemoveStaleKeys(store, root);
  return connection;
}
