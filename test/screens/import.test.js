import { screen, within } from "@testing-library/react-native";
import { createMemoryFile } from "../../utils/files/readableFile";
import expectedDaysBySample from "../fixtures/import/expected.json";
import { createDaylioCsv, readSample } from "../import/support/importHarness";
import {
  advanceTime,
  launchApp,
  leaveAndReturn,
  pressControl,
  silenceWarnings
} from "../support/appDriver";
import { listStoredLines, openBackupPage, pressAndWait } from "../support/backupDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const IMPORT_BUTTON = /^Import \d+ days?$/;
const TWO_DAYS = createDaylioCsv({ note: "Pizza" }, { note: "Snow" });
const QUESTIONS_CSV = "Date,Mood,Text\n03/02/2025,wobbly,Soup";

const launchImport = (diary) => launchApp({ url: "/import", diary });
const readEntries = async ({ keyValueStore }) => (await readStoredDiary(keyValueStore)).entries;

async function pickFile({ backupFiles }, file) {
  backupFiles.pick.mockResolvedValue(file);
  await pressAndWait("Choose a file");
}
const pickContent = (services, content) => pickFile(services, createMemoryFile(content));

async function reopenImport() {
  await openBackupPage();
  await pressControl(/^Import a diary/);
}

async function answerQuestionsAndImport() {
  await pressAndWait("Mar 2, 2025");
  await pressControl("Low", "radio");
  await pressAndWait("Continue");
  await pressAndWait(IMPORT_BUTTON);
}

test("a tap on an app's row opens the file picker", async () => {
  const { backupFiles } = await launchImport();
  backupFiles.pick.mockResolvedValue(createMemoryFile(TWO_DAYS));
  await pressAndWait(/^Daylio/);
  expect(screen.getByText("From Daylio")).toBeOnTheScreen();
});

test.each(Object.entries(expectedDaysBySample))(
  "%s gives its expected days",
  async (name, expectedDays) => {
    const services = await launchImport();
    await pickContent(services, readSample(name));
    await pressAndWait(IMPORT_BUTTON);

    const { entries, sketches } = await readStoredDiary(services.keyValueStore);
    const days = entries.map(({ date, mood, text, note, sketchId }) => ({
      date,
      mood,
      words: note ?? text,
      strokeCount: sketches.find(({ id }) => id === sketchId)?.strokes.length
    }));
    expect(days).toEqual(
      Object.entries(expectedDays).map(([date, { phrase = "", ...fields }]) => ({
        date,
        words: expect.stringContaining(phrase),
        ...fields
      }))
    );
  }
);

describe("the preview", () => {
  test("names the source, the days, their range and what is left out", async () => {
    await pickContent(await launchImport(), `${TWO_DAYS}\n2030-01-01,,,,good\nsoon,,,,good`);
    for (const text of [
      "From Daylio",
      "2 days",
      "Mar 1, 2024 to Mar 2, 2024",
      "1 entry dated in the future",
      "1 entry that is damaged or has no readable date"
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("steps through the months with their drawings", async () => {
    await pickContent(await launchImport(), readSample("day-one.zip"));
    await pressControl("Previous month");
    const options = { includeHiddenElements: true };
    expect(screen.getByText("July 2023")).toBeOnTheScreen();
    expect(
      within(screen.getByTestId("preview-month", options)).getByTestId("sketch-2023-07-04", options)
    ).toBeOnTheScreen();
  });

  test("changes nothing if it is closed", async () => {
    const services = await launchImport();
    await pickContent(services, TWO_DAYS);
    await pressAndWait("Close");
    expect(await listStoredLines(services)).toEqual([]);
  });

  test("comes back after the lock", async () => {
    const services = await launchApp({ diary: { settings: { lockOn: true } } });
    await reopenImport();
    await pickContent(services, TWO_DAYS);
    await leaveAndReturn(services, 61 * 1000);
    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(2);
    await pressAndWait(IMPORT_BUTTON);
    expect(await listStoredLines(services)).toEqual(["Pizza", "Snow"]);
  });
});

test("the answers about dates and moods are applied", async () => {
  const services = await launchImport();
  await pickContent(services, QUESTIONS_CSV);
  await answerQuestionsAndImport();
  expect(await readEntries(services)).toMatchObject([
    { date: "2025-03-02", text: "Soup", mood: 2 }
  ]);
});

test("the same file again asks and changes nothing, although the diary has grown", async () => {
  const services = await launchImport();
  await pickContent(services, QUESTIONS_CSV);
  await answerQuestionsAndImport();
  await reopenImport();
  await pickContent(services, readSample("joodle.json"));
  await pressAndWait(IMPORT_BUTTON);
  const storedValues = new Map(services.keyValueStore.values);

  await reopenImport();
  for (const content of [QUESTIONS_CSV, readSample("joodle.json")]) {
    await advanceTime(10 * 1000);
    await pickContent(services, content);
    expect(screen.getByText("Your diary already has these days")).toBeOnTheScreen();
  }
  expect(services.keyValueStore.values).toEqual(storedValues);
});

test("a filled date keeps the phone's day unless the user chooses otherwise", async () => {
  const services = await launchImport({ entries: [createEntry("2024-03-01", "Mine")] });
  await pickContent(services, TWO_DAYS);
  await pressAndWait("Continue");
  await pressAndWait("Keep selected");
  expect(await listStoredLines(services)).toEqual(["Mine", "Snow"]);
});

test("days of several months are shown in their year", async () => {
  await pickContent(await launchImport(), readSample("day-one.zip"));
  await pressAndWait(IMPORT_BUTTON);
  expect(screen.getByRole("heading", { name: "2023" })).toBeOnTheScreen();
});

test("Undo removes the imported days", async () => {
  const services = await launchImport({ entries: [createEntry("2026-10-01", "Mine")] });
  await pickContent(services, TWO_DAYS);
  await pressAndWait(IMPORT_BUTTON);
  await pressAndWait("Undo");
  expect(await listStoredLines(services)).toEqual(["Mine"]);
});

test("Cancel while reading returns to the start", async () => {
  const file = createMemoryFile(TWO_DAYS);
  const readBytes = (...range) =>
    new Promise((resolve) => setTimeout(resolve, 2000, file.readBytes(...range)));
  await pickFile(await launchImport(), { ...file, readBytes });
  await pressControl("Cancel");
  await advanceTime(5000);
  expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});

test("a refusal names its cause, and another file can follow", async () => {
  const services = await launchImport();
  await pickContent(services, "%PDF-1.7");
  expect(screen.getByText("A PDF can't be imported")).toBeOnTheScreen();
  await pressControl("OK");
  await pickContent(services, TWO_DAYS);
  expect(screen.getByText("From Daylio")).toBeOnTheScreen();
});

test("a file that the system cannot read is explained", async () => {
  silenceWarnings();
  const readBytes = () => Promise.reject(new Error("The provider is offline"));
  await pickFile(await launchImport(), { ...createMemoryFile(TWO_DAYS), readBytes });
  expect(screen.getByText("Can't open this file")).toBeOnTheScreen();
});

test("an exported spreadsheet imports on another phone with the same days", async () => {
  const day = {
    text: "=best day; ever",
    mood: 5,
    note: 'He said "yes"\nTwice',
    sketchId: "lib:ring"
  };
  const { backupFiles } = await launchApp({
    url: "/settings/data",
    diary: { entries: [{ ...createEntry("2025-02-24"), ...day }] }
  });
  await pressAndWait(/^Export a spreadsheet/);
  const [chunks] = backupFiles.share.mock.calls[0];
  screen.unmount();

  const services = await launchImport();
  await pickContent(services, chunks.join(""));
  await pressAndWait(IMPORT_BUTTON);
  expect(await readEntries(services)).toMatchObject([{ date: "2025-02-24", ...day }]);
});
