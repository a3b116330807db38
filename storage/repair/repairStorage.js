import { EMPTY_STATE, listStateRecords } from "../diary/initialState";
import { openJournaledStore } from "../keyValue/journaledStore";
import { JOURNAL_KEY, ROOT_KEY, createKeys, getKeyGeneration } from "../keyValue/keys";
import { listCandidateGenerations, readRoot } from "../keyValue/root";
import { UnreadableValueError } from "../keyValue/storageErrors";
import { combineGenerations } from "./combineGenerations";

function isLaunchKey(key) {
  const stateRecords = listStateRecords(createKeys(getKeyGeneration(key)), EMPTY_STATE);
  return [JOURNAL_KEY, ROOT_KEY, ...stateRecords.map(([stateKey]) => stateKey)].includes(key);
}

/** Removes the values whose rejected read stops every launch. The diary opens without them. */
async function removeUnreadableLaunchKeys(keyValueStore) {
  const launchKeys = (await keyValueStore.getAllKeys()).filter(isLaunchKey);
  const unreadableKeys = [];
  for (const key of launchKeys)
    await keyValueStore.getItem(key).catch(() => unreadableKeys.push(key));
  if (unreadableKeys.length === 0) return;
  // If nothing can be read, the fault is not in the values.
  if (unreadableKeys.length === launchKeys.length) throw new UnreadableValueError(launchKeys[0]);
  await keyValueStore.multiRemove(unreadableKeys);
}

function ignoreDamagedRoot(error) {
  if (error.code === "damaged_root") return null;
  throw error;
}

/** Makes a diary that openDiaryStore rejects openable, without removing a readable day. */
export async function repairStorage(keyValueStore) {
  await removeUnreadableLaunchKeys(keyValueStore);
  const store = await openJournaledStore(keyValueStore);
  if (await readRoot(store).catch(ignoreDamagedRoot)) return;

  const storedKeys = await store.listKeys();
  const generations = listCandidateGenerations(storedKeys);
  if (generations.length > 1) await combineGenerations(store, storedKeys, generations);
  // Without a root, a launch finds the only generation by itself.
  else await store.write([[ROOT_KEY, null]]);
}
