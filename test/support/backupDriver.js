// Drives the backup screens. See appDriver.js.
import { screen } from "@testing-library/react-native";
import { createMemoryFile } from "../../utils/files/readableFile";
import { advanceTime, launchApp, pressControl, typeText } from "./appDriver";
import { readStoredDiary } from "./diaryFixtures";
import { createFakeBackupStore } from "./fakeBackupStore";
import { createTestServices } from "./testServices";

export const HOUR_MS = 60 * 60 * 1000;

// Long enough for the batches of a few hundred days, and shorter than a toast.
const BULK_WORK_MS = 500;

export const countCloudEntries = ({ backupStore }) => JSON.parse(backupStore.text).entries.length;
export const getBackupSwitch = () => screen.getByRole("switch", { name: /^Automatic backup/ });

export async function listStoredLines({ keyValueStore }) {
  return (await readStoredDiary(keyValueStore)).entries.map(({ text }) => text);
}

/** Like launchApp, with `cloudText` as the cloud file. */
export function launchWithCloudFile(cloudText, options) {
  const services = createTestServices({ backupStore: createFakeBackupStore(cloudText) });
  return launchApp({ services, ...options });
}

/** Presses a control that starts work in batches, and waits for that work. */
export async function pressAndWait(name, role) {
  await pressControl(name, role);
  await advanceTime(BULK_WORK_MS);
}

export const toggleBackup = () => pressAndWait(/^Automatic backup/, "switch");

/** From Month. */
export async function openBackupPage() {
  await pressControl("Settings");
  await pressControl(/^Backup and export/);
}

/** From a screen that has Restore. `content` is a string or bytes. */
export async function pickBackupFile({ backupFiles }, content) {
  backupFiles.pick.mockResolvedValue(createMemoryFile(content));
  await pressControl("Restore");
  await pressAndWait("From a file");
}

/** From a screen that has Restore. */
export async function openCloudBackup() {
  await pressControl("Restore");
  await pressAndWait("From iCloud Drive");
}

/** From the "Delete all data" screen. */
export async function confirmDeleteAll() {
  await typeText("Type DELETE to confirm", "DELETE");
  await pressAndWait("Delete everything");
}
