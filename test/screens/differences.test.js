import { screen } from "@testing-library/react-native";
import { launchApp, pressControl } from "../support/appDriver";
import { listStoredLines, pickBackupFile, pressAndWait } from "../support/backupDriver";
import { createBackupText, createEntries } from "../support/backupFixtures";
import { createEntry } from "../support/diaryFixtures";

const editLater = (entry) => ({ ...entry, updatedAt: "2026-06-01T08:00:00.000Z" });

const LOCAL_ENTRIES = [
  editLater(createEntry("2026-01-01", "Phone 1")),
  createEntry("2026-01-02", "Phone 2")
];
const FILE_ENTRIES = [
  createEntry("2026-01-01", "File 1"),
  editLater(createEntry("2026-01-02", "File 2")),
  createEntry("2026-01-03", "File 3")
];

async function openDifferences(entries = LOCAL_ENTRIES, fileEntries = FILE_ENTRIES) {
  const services = await launchApp({ diary: { entries }, url: "/settings/data" });
  await pickBackupFile(services, createBackupText({ entries: fileEntries }));
  await pressControl("Keep both");
  return services;
}

async function keepSelected(services) {
  await pressAndWait("Keep selected");
  return listStoredLines(services);
}

test("the later edit of each date is preselected", async () => {
  expect(await keepSelected(await openDifferences())).toEqual(["Phone 1", "File 2", "File 3"]);
});

test("a tap selects the other version of a date", async () => {
  const services = await openDifferences();
  await pressControl(/File 1/, "radio");
  expect(await keepSelected(services)).toEqual(["File 1", "File 2", "File 3"]);
});

test("one tap selects the phone's version of every date", async () => {
  const services = await openDifferences();
  await pressControl("Phone", /^(tab|button)$/);
  expect(await keepSelected(services)).toEqual(["Phone 1", "Phone 2", "File 3"]);
});

test("the screen counts the versions that are kept", async () => {
  await openDifferences();
  expect(screen.getByText("Keeping 1 from this phone and 1 from the backup")).toBeOnTheScreen();
});

test("closing the screen changes nothing", async () => {
  const services = await openDifferences();
  await pressAndWait("Close");
  expect(await listStoredLines(services)).toEqual(["Phone 1", "Phone 2"]);
});

test("only the first rows of 1,000 differing dates are rendered", async () => {
  const entries = createEntries("2023-01-01", 1000);
  await openDifferences(
    entries,
    entries.map((entry) => ({ ...entry, text: "Other" }))
  );
  expect(screen.getByText(/^1,000 dates have two versions/)).toBeOnTheScreen();
  expect(screen.getAllByRole("radio").length).toBeLessThanOrEqual(16);
});

test("a note's preview leaves out a first line that repeats the day's line", async () => {
  const fileEntry = { ...createEntry("2026-01-01", "File 1"), note: "File 1\nStayed up late." };
  await openDifferences(LOCAL_ENTRIES, [fileEntry]);
  expect(screen.getByText("Stayed up late.")).toBeOnTheScreen();
});
