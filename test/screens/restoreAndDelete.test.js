import { screen } from "@testing-library/react-native";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { advanceTime, launchApp, pressControl, typeText } from "../support/appDriver";
import { createBackupText } from "../support/backupFixtures";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const localEntries = [createEntry("2026-10-01")];
const fileEntries = [createEntry("2024-01-02"), createEntry("2025-03-04")];
const fileText = createBackupText({ entries: fileEntries });

async function launchSettings(settings) {
  const services = await launchApp({ diary: { entries: localEntries, settings } });
  await pressControl("Settings");
  return services;
}

describe("Restore", () => {
  async function pickFile(readFile, settings) {
    const services = await launchSettings(settings);
    services.backupFiles.pick.mockImplementation(readFile);
    await pressControl("Restore");
    await pressControl("From a file");
    return services;
  }

  test("the confirmation gives the days and date range of the file and the phone", async () => {
    await pickFile(async () => fileText);
    expect(screen.getByText("2 days, Jan 2, 2024 to Mar 4, 2025")).toBeOnTheScreen();
    expect(screen.getByText("1 day, Oct 1, 2026")).toBeOnTheScreen();
  });

  test("declining changes nothing", async () => {
    const { keyValueStore } = await pickFile(async () => fileText);
    await pressControl("Cancel");
    expect((await readStoredDiary(keyValueStore)).entries).toEqual(localEntries);
  });

  test("replaces the entries and keeps this device's lock", async () => {
    const { keyValueStore } = await pickFile(async () => fileText, { lockOn: true });
    await pressControl("Replace and restore");
    expect(await readStoredDiary(keyValueStore)).toMatchObject({
      entries: fileEntries,
      settings: { lockOn: true }
    });
  });

  test("schedules the file's reminder", async () => {
    const text = createBackupText({ settings: { reminderOn: true } });
    const { notifications } = await pickFile(async () => text);
    await pressControl("Replace and restore");
    expect(notifications.pending.size).toBe(45);
  });

  test.each([
    ["a newer version", '{"schemaVersion":3,"app":"Pencilday"}', /^Update the app to restore$/],
    ["truncated JSON", fileText.slice(0, -20), /cut short/],
    ["another app's file", '{"moods":[]}', /isn't a Pencilday backup/]
  ])("%s is refused with its cause and changes nothing", async (_name, text, expectedMessage) => {
    const { keyValueStore } = await pickFile(async () => text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await readStoredDiary(keyValueStore)).entries).toEqual(localEntries);
  });

  test("a file that the picker refuses as too large is explained", async () => {
    await pickFile(() => Promise.reject(new BackupFileError("too_large")));
    expect(screen.getByText(/larger than 100 MB/)).toBeOnTheScreen();
  });

  test("an absent cloud file is explained", async () => {
    await launchSettings();
    await pressControl("Restore");
    await pressControl("From iCloud Drive");
    expect(screen.getByText("No backup found")).toBeOnTheScreen();
  });
});

describe("Delete all data", () => {
  async function openDeleteAll(settings) {
    const services = await launchSettings(settings);
    await pressControl("Delete all data");
    return services;
  }

  async function confirmDeleteAll() {
    await typeText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete everything");
  }

  test("needs the typed confirmation", async () => {
    await openDeleteAll();
    await typeText("Type DELETE to confirm", "DELET");
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test("warns of days without a backup until they are backed up", async () => {
    await openDeleteAll();
    expect(screen.getByText("Some days are not backed up yet.")).toBeOnTheScreen();
    await pressControl("Back up first");
    expect(screen.queryByText("Some days are not backed up yet.")).toBeNull();
  });

  test("clears entries, settings, reminders and temporary files", async () => {
    const { keyValueStore, notifications, backupFiles } = await openDeleteAll({ reminderOn: true });
    await confirmDeleteAll();
    expect(await readStoredDiary(keyValueStore)).toMatchObject({
      entries: [],
      settings: { reminderOn: false }
    });
    expect(notifications.pending.size).toBe(0);
    expect(backupFiles.clearTemporaryFiles).toHaveBeenCalled();
  });

  test("leaves the cloud copy", async () => {
    const { backupStore } = await openDeleteAll({ backupOn: true });
    const cloudText = backupStore.text;
    await confirmDeleteAll();
    await advanceTime(2 * 60 * 60 * 1000);
    expect(cloudText).toContain("2026-10-01");
    expect(backupStore.text).toBe(cloudText);
  });
});

test("About shows the version, what is sent and the art credits", async () => {
  await launchApp({ url: "/settings/about" });
  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText("Only one word is ever sent")).toBeOnTheScreen();
  expect(screen.getByText(/OpenMoji \(CC BY-SA 4.0/)).toBeOnTheScreen();
});
