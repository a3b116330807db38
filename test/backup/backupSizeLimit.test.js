import { shiftDate } from "../../utils/dates/dates";
import { openSeededStorage } from "../storage/support/storageHarness";
import { createEntry } from "../support/diaryFixtures";

jest.mock("../../constants/limits", () => ({
  ...jest.requireActual("../../constants/limits"),
  MAX_BACKUP_BYTES: 10000
}));

/** 31 lines of 80 characters: 7 kB with one-byte characters, 12 kB with three-byte ones. */
function openWithLinesOf(character) {
  const entries = Array.from({ length: 31 }, (_, days) =>
    createEntry(shiftDate("2026-01-01", { days }), character.repeat(80))
  );
  return openSeededStorage({ entries });
}

test("a diary within MAX_BACKUP_BYTES is backed up", async () => {
  const { backupManager } = await openWithLinesOf("a");
  expect(await backupManager.backUpNow()).toEqual({ status: "uploaded" });
});

test("a diary over MAX_BACKUP_BYTES, counted in UTF-8, is not uploaded", async () => {
  const { backupManager, backupStore } = await openWithLinesOf("가");
  expect(await backupManager.backUpNow()).toEqual({ status: "too_large" });
  expect(backupStore.putCount).toBe(0);
});
