// The fixtures were written by the first release. Never regenerate them: users have such data.
import { readFileSync } from "node:fs";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import { openStorage, readDays } from "./support/storageHarness";
import { readVersion1Fixture } from "./support/version1Storage";

const readFixture = (name) =>
  readFileSync(require.resolve(`../fixtures/version-1/${name}`), "utf8");

const backupText = readFixture("backup.json");
const backup = JSON.parse(backupText);
const expectedDays = backup.entries.map(({ sketchId, ...entry }) => ({
  ...entry,
  sketch: backup.sketches.find(({ id }) => id === sketchId) ?? getLibrarySketch(sketchId)
}));

test("every library drawing that a version 1 diary can refer to still exists", () => {
  const slugs = readFixture("library-slugs.txt").trim().split(/\s+/);
  expect(slugs.filter((slug) => !getLibrarySketch(toLibraryId(slug)))).toEqual([]);
});

describe("the version 1 storage snapshot", () => {
  function openFixture() {
    const values = readVersion1Fixture();
    const keyValueStore = createFakeKeyValueStore({ values });
    return openStorage({ keyValueStore });
  }

  test("has the text and the sketch of each day", async () => {
    const days = await readDays((await openFixture()).diary);
    expect(days.map(({ date, text, sketch }) => [date, text, sketch.source])).toEqual([
      ["2024-02-29", 'Leap day: "bonus" walk to the café', "library"],
      ["2025-12-31", "비 오는 날, 家族と散歩 👨‍👩‍👧‍👦", "drawn"],
      ["2026-01-01", "Чайки над морем", "generated"],
      ["2026-01-02", "يوم غائم", "library"]
    ]);
  });

  test("equals its backup", async () => {
    expect(await readDays((await openFixture()).diary)).toMatchObject(expectedDays);
  });

  test("has its settings", async () => {
    expect((await openFixture()).diary.getState().settings).toMatchObject({
      reminderOn: true,
      reminderTime: "20:30",
      lockOn: true,
      backupOn: true,
      lastBackupAt: "2026-03-02T19:30:00.000Z"
    });
  });

  test("has its draft", async () => {
    expect(await (await openFixture()).diary.readDraft()).toMatchObject({
      text: "Μισή γραμμή",
      drawing: { strokes: [{ points: [[0.38, 0.38]], width: 0.028 }] },
      selection: { type: "generated", word: "tent" }
    });
  });
});
