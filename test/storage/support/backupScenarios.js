import { createBackupText } from "../../support/backupFixtures";
import { createDrawnSketch, createEntry } from "../../support/diaryFixtures";
import { HOUR_MS, openSeededStorage } from "./storageHarness";

export const CONTENTS = {
  entries: [createEntry("2026-01-01"), createEntry("2026-02-01", "Drawn day", "drawn")],
  sketches: [createDrawnSketch("drawn")],
  settings: { backupOn: true }
};
export const FOREIGN_TEXT = createBackupText({ entries: [createEntry("2020-05-05")] });

export function listCloudDates({ backupStore }) {
  return JSON.parse(backupStore.text).entries.map((entry) => entry.date);
}

/** Resolves to a diary whose backup succeeded an hour ago. */
export async function openBackedUpStorage() {
  const storage = await openSeededStorage(CONTENTS);
  await storage.backupManager.backUpNow();
  storage.clock.advance(HOUR_MS);
  return storage;
}
