import { isEditedLater } from "../../utils/backup/dayComparison";
import { toDiaryContents } from "../../utils/backup/planMerge";
import { splitIntoBatches } from "../../utils/common/batches";
import { DEFAULT_DEVICE_STATE } from "../diary/deviceState";
import { openDiaryStore } from "../diary/diaryStore";
import { ROOT_KEY, createKeys, getKeyGeneration } from "../keyValue/keys";
import { createMemoryStore } from "../keyValue/memoryStore";
import { writeRoot } from "../keyValue/root";

const BATCH_SIZE = 12;

/** Opens a copy of `generation` in memory, so that its migration changes nothing on the disk. */
async function openInMemory(store, storedKeys, generation) {
  const values = new Map();
  const keys = storedKeys.filter((key) => getKeyGeneration(key) === generation);
  for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
    (await store.read(batch)).forEach((value, index) => values.set(batch[index], value));
  }
  return { values, diary: await openDiaryStore(createMemoryStore(values)) };
}

/** Adds each day of `otherDiary` that `diary` lacks or has an earlier edit of. */
async function addDays(diary, otherDiary) {
  const { months, settings } = otherDiary.getState();
  const addedDays = [];
  for (const month of months) {
    for (const day of (await otherDiary.readFullMonth(month)).days) {
      const [entry] = await diary.readEntries([day.entry.date]);
      if (!entry || isEditedLater(day.entry, entry)) addedDays.push(day);
    }
  }
  await diary.putDays(toDiaryContents(addedDays), {
    getChanges: (state) => ({
      settings: { lockOn: state.settings.lockOn || settings.lockOn },
      deviceState: DEFAULT_DEVICE_STATE
    })
  });
}

/**
 * Writes a generation with the days of all `generations` and makes it the current one. The others
 * stay until that commit, so an interruption loses nothing.
 */
export async function combineGenerations(store, storedKeys, generations) {
  const { values, diary } = await openInMemory(store, storedKeys, generations[0]);
  for (const generation of generations.slice(1)) {
    await addDays(diary, (await openInMemory(store, storedKeys, generation)).diary);
  }

  const root = JSON.parse(values.get(ROOT_KEY));
  const { prefix } = createKeys(root.generation);
  const generation = 1 + Math.max(...new Set(storedKeys.map(getKeyGeneration)));
  const changes = [...values]
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.replace(prefix, createKeys(generation).prefix), value]);
  for (const batch of splitIntoBatches(changes, BATCH_SIZE)) await store.write(batch);
  await writeRoot(store, { ...root, generation, hasStaleKeys: true });
}
