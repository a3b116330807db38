import { createDrawnSketch, createEntry } from "../../support/diaryFixtures";
import { HOUR_MS, openSeededStorage, openStorage, saveDay } from "./storageHarness";

export const DAY_MS = 24 * HOUR_MS;
export const CONTENTS = {
  entries: [
    { ...createEntry("2026-01-01", "Drawn day", "drawn"), mood: 5, note: "The whole story" },
    createEntry("2026-01-02"),
    createEntry("2026-02-01")
  ],
  sketches: [createDrawnSketch("drawn", "Biscuit")]
};

export const readFileTexts = ({ recoveryFiles }) => [...recoveryFiles.files.values()].join("");

export async function openWithCopy(settings) {
  const storage = await openSeededStorage({ ...CONTENTS, settings });
  await storage.recoveryCopy.refreshIfDue();
  return storage;
}

export function restartAfterWipe(storage) {
  storage.keyValueStore.values.clear();
  return openStorage(storage);
}

export async function saveAndRefresh({ diary, recoveryCopy }, text) {
  await saveDay(diary, "2026-03-01", { text });
  await recoveryCopy.refreshIfDue();
}
