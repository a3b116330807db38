import { createFakeRecoveryFiles } from "../../../dev/standIns/recoveryFiles";
import { createBackupManager } from "../../../storage/backup/backupManager";
import { exportDiary } from "../../../storage/backup/diaryExport";
import { createRecoveryCopy } from "../../../storage/backup/recoveryCopy";
import { openDiaryStore } from "../../../storage/diary/diaryStore";
import { queryAllEntries } from "../../../storage/diary/queries";
import { createBlankDraft } from "../../../utils/editor/draft";
import { getLibrarySketch } from "../../../utils/sketch/library";
import { SAVED_AT, createDrawnSketch, seedDiary } from "../../support/diaryFixtures";
import { createFakeBackupStore } from "../../support/fakeBackupStore";
import { createFakeKeyValueStore } from "../../support/fakeKeyValueStore";
import { getProcessTimeZone } from "../../support/timeZone";

export const HOUR_MS = 60 * 60 * 1000;

export function createTestClock(time = "2026-10-22T20:00:00.000Z") {
  let timestamp = Date.parse(time);
  return {
    now: () => new Date(timestamp),
    getTimeZone: getProcessTimeZone,
    advance(durationMs) {
      timestamp += durationMs;
    }
  };
}

/** Opens the storage layer as the app does at launch. Passing an earlier result is a restart. */
export async function openStorage({
  keyValueStore = createFakeKeyValueStore(),
  backupStore = createFakeBackupStore(),
  recoveryFiles = createFakeRecoveryFiles(),
  clock = createTestClock()
} = {}) {
  const diary = await openDiaryStore(keyValueStore);
  const backupManager = createBackupManager({ diary, backupStore, clock });
  const recoveryCopy = createRecoveryCopy({ diary, recoveryFiles, clock });
  await recoveryCopy.detectLoss();
  return { keyValueStore, backupStore, recoveryFiles, clock, diary, backupManager, recoveryCopy };
}

/** Stores `contents`, which is `{ entries, sketches, settings }`, and then opens it. */
export async function openSeededStorage(contents, services) {
  const keyValueStore = createFakeKeyValueStore();
  await seedDiary(keyValueStore, contents);
  return openStorage({ ...services, keyValueStore });
}

/** `overrides` replaces fields of the input of `diary.saveEntry`. */
export function saveDay(diary, date, overrides) {
  const sketch = getLibrarySketch("lib:cloud");
  const input = { date, text: `Line of ${date}`, sketch, originalDate: null, savedAt: SAVED_AT };
  return diary.saveEntry({ ...input, ...overrides });
}

/** Resolves to each entry, oldest first, with its Sketch in place of `sketchId`. */
export async function readDays(diary) {
  const days = await diary.readFullDays(await queryAllEntries(diary));
  return days.map(({ entry: { date, text, mood, note, createdAt, updatedAt }, sketch }) => {
    return { date, text, mood, note, sketch, createdAt, updatedAt };
  });
}

export async function listDates(diary) {
  return (await queryAllEntries(diary)).map((entry) => entry.date);
}

export async function exportText(diary, exportedAt = SAVED_AT) {
  return (await exportDiary(diary, exportedAt)).chunks.join("");
}

export function findKey({ values }, suffix) {
  return [...values.keys()].find((key) => key.endsWith(suffix));
}

/** Replaces the value whose key ends in `suffix`, then restarts. */
export function restartWithValue(storage, suffix, value) {
  storage.keyValueStore.values.set(findKey(storage.keyValueStore, suffix), value);
  return openStorage(storage);
}

export function createDraft(overrides) {
  return { ...createBlankDraft(null, "2026-10-22"), text: "Half a line", ...overrides };
}

/** The defaults are the largest drawing that the editor can produce. */
export function createLargeSketch(
  id,
  { strokeCount = 200, pointCount = 500, point = [0.123, 0.456] } = {}
) {
  const stroke = { points: Array(pointCount).fill(point), width: 0.015, color: "graphite" };
  return { ...createDrawnSketch(id), strokes: Array(strokeCount).fill(stroke) };
}
