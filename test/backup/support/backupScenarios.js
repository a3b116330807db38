import { mergeIntoDiary, restoreBackup } from "../../../storage/backup/bulkChanges";
import { createCloudFile } from "../../../storage/backup/cloudFile";
import { compareWithDiary } from "../../../storage/backup/diaryComparison";
import { parseBackupFile } from "../../../utils/backup/backupFile";
import { getLaterSide } from "../../../utils/backup/planMerge";
import { HOUR_MS, openSeededStorage } from "../../storage/support/storageHarness";
import { createBackupText } from "../../support/backupFixtures";
import { createDrawnSketch, createEntry } from "../../support/diaryFixtures";

export const CONTENTS = {
  entries: [createEntry("2026-01-01"), createEntry("2026-02-01", "Drawn day", "drawn")],
  sketches: [createDrawnSketch("drawn")],
  settings: { backupOn: true }
};
export const FOREIGN_TEXT = createBackupText({ entries: [createEntry("2020-05-05")] });

export function listCloudDates({ backupStore }) {
  return JSON.parse(backupStore.text).entries.map((entry) => entry.date);
}

export const getDeviceState = ({ diary }) => diary.getState().deviceState;

/** Backs up a second later, so that each file has its own exportedAt. Resolves to the status. */
export async function runBackup({ backupManager, clock }, options) {
  clock.advance(1000);
  return (await backupManager.backUpNow(options)).status;
}

/** Resolves to a diary whose backup succeeded an hour ago. */
export async function openBackedUpStorage(contents = CONTENTS) {
  const storage = await openSeededStorage(contents);
  await runBackup(storage);
  storage.clock.advance(HOUR_MS);
  return storage;
}

/** Resolves to `{ backupFile, plan }` for `text`, or for the cloud file if `text` is omitted. */
export async function compareFile({ diary, backupStore }, text) {
  const backupFile = await (text
    ? parseBackupFile(text)
    : createCloudFile(backupStore).readBackup());
  return { backupFile, plan: await compareWithDiary(diary, backupFile) };
}

export async function restoreFile(storage, text, options) {
  await restoreBackup(storage, await compareFile(storage, text), options);
}

export async function mergeFile(storage, text, { getSide = getLaterSide, ...options } = {}) {
  const { backupFile, plan } = await compareFile(storage, text);
  const sides = new Map(plan.differences.map((item) => [item.date, getSide(item)]));
  await mergeIntoDiary(storage, { backupFile, plan, sides }, options);
}
