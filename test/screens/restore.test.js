import { screen } from "@testing-library/react-native";
import { CLOUD_TIMEOUT_MS } from "../../storage/backup/cloudFile";
import { createMemoryFile } from "../../utils/files/readableFile";
import {
  advanceTime,
  changeAppState,
  killApp,
  launchApp,
  pressControl,
  settleApp
} from "../support/appDriver";
import {
  listStoredLines,
  openBackupPage,
  openCloudBackup,
  pickBackupFile,
  pressAndWait
} from "../support/backupDriver";
import { createBackupText } from "../support/backupFixtures";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const localEntries = [createEntry("2026-10-01", "Here")];
const fileEntries = [createEntry("2024-01-02", "First"), createEntry("2025-03-04", "Second")];
const fileText = createBackupText({ entries: fileEntries });

const launchBackupPage = () =>
  launchApp({ diary: { entries: localEntries }, url: "/settings/data" });

async function launchWithLock() {
  const services = await launchApp({
    diary: { entries: localEntries, settings: { lockOn: true } }
  });
  await openBackupPage();
  return services;
}

async function pickFile(content) {
  const services = await launchBackupPage();
  await pickBackupFile(services, content);
  return services;
}

describe("the confirmation", () => {
  test("gives the days and the date range of the phone and of the file", async () => {
    await pickFile(fileText);
    expect(screen.getByTestId("diary-comparison")).toHaveTextContent(
      /On this phone1 dayOct 1, 2026.*In the backup2 daysJan 2, 2024 to Mar 4, 2025/
    );
  });

  test("says how many days each choice leaves or loses", async () => {
    await pickFile(fileText);
    const message = "Replacing loses 1 day from this phone. Keeping both gives you 3 days.";
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("says that the automatic backup would lose those days too", async () => {
    const diary = { entries: localEntries, settings: { backupOn: true } };
    await pickBackupFile(await launchApp({ diary, url: "/settings/data" }), fileText);
    expect(screen.getByText(/1 day from this phone and its automatic backup/)).toBeOnTheScreen();
  });

  test("names what is left out of a damaged file, and why", async () => {
    await pickFile(createBackupText({ entries: [...fileEntries, createEntry("2024-06-07", "")] }));
    expect(
      screen.getByText("1 day has no readable date or line, and is left out.")
    ).toBeOnTheScreen();
    expect(screen.getByText("Jun 7, 2024")).toBeOnTheScreen();
  });

  test.each([
    ["Cancel", ["Here"]],
    ["Keep both", ["First", "Second", "Here"]],
    ["Replace and restore", ["First", "Second"]]
  ])("%s leaves the lines %j", async (choice, expectedLines) => {
    const services = await pickFile(fileText);
    await pressAndWait(choice);
    expect(await listStoredLines(services)).toEqual(expectedLines);
  });
});

test("a restore keeps this phone's lock", async () => {
  const services = await launchWithLock();
  await pickBackupFile(services, fileText);
  await pressAndWait("Replace and restore");
  expect(await readStoredDiary(services.keyValueStore)).toMatchObject({
    entries: fileEntries,
    settings: { lockOn: true }
  });
});

test("a restore schedules the file's reminder", async () => {
  const { notifications } = await pickFile(createBackupText({ settings: { reminderOn: true } }));
  await pressAndWait("Replace and restore");
  expect(notifications.pending.size).toBe(45);
});

test("Undo on the toast puts the diary back", async () => {
  const services = await pickFile(fileText);
  await pressAndWait("Replace and restore");
  await pressAndWait("Undo");
  expect(await listStoredLines(services)).toEqual(["Here"]);
});

test("the Undo row puts the diary back on a later day", async () => {
  const services = await pickFile(fileText);
  await pressAndWait("Keep both");
  await killApp(services);
  await launchApp({ services, url: "/settings/data", time: "2026-10-25T09:00" });
  await advanceTime(60 * 1000);

  await pressControl(/^Undo the restore/);
  await pressAndWait("Put it back");

  expect(await listStoredLines(services)).toEqual(["Here"]);
});

test.each([
  ["a newer version", '{"schemaVersion":3,"app":"Pencilday"}', /^Update the app to restore$/],
  ["truncated JSON", fileText.slice(0, -20), /cut short/],
  ["another app's file", '{"schemaVersion":2,"moods":[]}', /isn't a Pencilday backup/],
  ["UTF-16", Buffer.from(`\ufeff${fileText}`, "utf16le"), /another text encoding/]
])("%s is refused with its cause", async (_name, content, expectedMessage) => {
  await pickFile(content);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a cloud file that appears late is found by Try again", async () => {
  const { backupStore } = await launchBackupPage();
  await openCloudBackup();
  expect(screen.getByText("No backup found")).toBeOnTheScreen();
  backupStore.text = fileText;
  await pressAndWait("Try again");
  expect(screen.getByText("Restore this backup?")).toBeOnTheScreen();
});

test("a cloud read that never returns times out", async () => {
  const { backupStore } = await launchBackupPage();
  backupStore.failure = "hang";
  await openCloudBackup();
  await advanceTime(CLOUD_TIMEOUT_MS);
  expect(screen.getByText("Couldn't reach the backup")).toBeOnTheScreen();
});

describe("with the lock on and over 60 s in the file picker", () => {
  async function waitInPicker() {
    const services = await launchWithLock();
    const file = { ...createMemoryFile(fileText), close: jest.fn() };
    let resolvePick;
    services.backupFiles.pick.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
    await pressControl("Restore");
    await pressControl("From a file");
    await changeAppState(services, "background");
    jest.setSystemTime(Date.now() + 61 * 1000);
    const steps = {
      async result() {
        resolvePick(file);
        await settleApp();
      },
      foreground: () => changeAppState(services, "active")
    };
    return { services, steps, file };
  }

  test.each([
    ["result", "foreground"],
    ["foreground", "result"]
  ])("the restore continues after the unlock (%s, then %s)", async (firstStep, secondStep) => {
    const { services, steps } = await waitInPicker();
    await steps[firstStep]();
    await steps[secondStep]();
    await pressAndWait("Keep both");
    expect(await listStoredLines(services)).toEqual(["First", "Second", "Here"]);
  });

  test("the file stays open until the flow has ended", async () => {
    const { steps, file } = await waitInPicker();
    await steps.result();
    await steps.foreground();
    expect(file.close).not.toHaveBeenCalled();
    await pressControl("Cancel");
    expect(file.close).toHaveBeenCalled();
  });
});
