import * as fc from "fast-check";
import * as v from "valibot";
import { describeImportError } from "../../hooks/import/errorMessages";
import { createI18n } from "../../locales/i18n";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";
import { isRefusal } from "../../utils/import/readSource";
import { getLibrarySketch } from "../../utils/sketch/library";
import expectedDays from "../fixtures/import/expected.json";
import { createDaylioCsv, importContent, importEntry, readSample } from "./support/importHarness";

const OPTIONS = { seed: 15, numRuns: 300 };
const FIELD_NAMES =
  "entries items dayEntries customMoods tags date creationDate timeZone text date_journal rating message scores mood notes body createdAt dateString drawingData year month day note id".split(
    " "
  );
const CELLS = [
  "Date",
  "Text",
  "Mood",
  "full_date",
  "mood",
  "Line",
  "Drawing",
  "year",
  "activities",
  "2024-03-01",
  "3/2/24",
  "24/13/01",
  "1 May 24",
  "7",
  "0",
  "rad",
  "Soup",
  '"',
  ""
];

async function expectDaysOrRefusal(content) {
  let result;
  try {
    result = await importContent(content);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    expect(describeImportError(createI18n("en"), error)).toEqual({
      title: expect.any(String),
      message: expect.any(String)
    });
    return;
  }
  const { entries, sketches } = result.contents;
  const sketchIds = sketches.map((sketch) => v.parse(userSketchSchema, sketch).id);
  expect(entries.length).toBeGreaterThan(0);
  for (const { sketchId } of entries.map((entry) => v.parse(entrySchema, entry))) {
    expect(sketchIds.includes(sketchId) || getLibrarySketch(sketchId) !== null).toBe(true);
  }
}

const damagedSample = fc
  .tuple(
    fc.constantFrom(...Object.keys(expectedDays)),
    fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 })
  )
  .map(([name, edits]) => {
    const bytes = readSample(name);
    for (const [offset, byte] of edits) bytes[offset % bytes.length] = byte;
    return bytes;
  });

const { container: diaryLikeValue } = fc.letrec((tie) => ({
  container: fc.oneof(fc.array(tie("object"), { maxLength: 3 }), tie("object")),
  object: fc.dictionary(fc.constantFrom(...FIELD_NAMES), tie("value")),
  value: fc.oneof(
    { maxDepth: 2 },
    fc.constantFrom(
      null,
      true,
      3,
      -1,
      2024,
      1e20,
      "",
      "good",
      "2024-03-01",
      "2024-03-01T10:00:00Z"
    ),
    tie("container")
  )
}));

const table = fc
  .array(fc.array(fc.constantFrom(...CELLS), { maxLength: 8 }).map((cells) => cells.join(",")))
  .map((rows) => rows.join("\n"));

test.each([
  ["any bytes", fc.uint8Array()],
  ["any text", fc.string({ unit: "binary" })],
  ["any sample with changed bytes", damagedSample],
  ["any JSON with diaries' field names", diaryLikeValue.map((value) => JSON.stringify(value))],
  ["any table", table]
])("%s gives valid days or a refusal with a message", async (_, arbitrary) => {
  await fc.assert(fc.asyncProperty(arbitrary, expectDaysOrRefusal), OPTIONS);
});

test("every word of a day's entries is in its line or its note", async () => {
  const words = fc.option(fc.lorem({ maxCount: 30 }), { nil: "" });
  const rows = fc.array(fc.record({ title: words, note: words, activities: words }), {
    minLength: 1,
    maxLength: 4
  });
  const property = fc.asyncProperty(rows, async (dayRows) => {
    const { text, note } = await importEntry(
      createDaylioCsv(...dayRows.map((row) => ({ ...row, date: "2024-03-01" })))
    );
    const expectedWords = dayRows.flatMap(Object.values).join(" ").match(/\w+/g) ?? [];
    expect((note ?? text).match(/\w+/g)).toEqual(expect.arrayContaining(expectedWords));
  });
  await fc.assert(property, OPTIONS);
});
