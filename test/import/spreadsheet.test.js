import * as fc from "fast-check";
import { LANGUAGES } from "../../constants/languages";
import { shiftDate } from "../../utils/dates/dates";
import { createSpreadsheetWriter } from "../../utils/import/spreadsheetWriter";
import { libraryItems, toLibraryId } from "../../utils/sketch/library";
import { normalizeEntryText } from "../../utils/text/entryText";
import { createEntryReader, importEntries } from "./support/importHarness";

const ENTRY = { date: "2025-02-03", text: "Soup", mood: null, sketchId: "lib:soup", note: null };

function writeCsv(days, { language = "en", languageTag = "en-GB" } = {}) {
  const { header, writeDays } = createSpreadsheetWriter({ language, languageTag });
  return header + writeDays(days);
}
const writeEntries = (entries, options) =>
  writeCsv(
    entries.map((entry) => ({ entry })),
    options
  );

test("the file has a byte order mark, a header and quoted cells", () => {
  expect(writeEntries([{ ...ENTRY, text: 'Soup, "hot"', mood: 4, note: "One\nTwo" }])).toBe(
    '\ufeff"Date","Line","Mood","Drawing","Note"\r\n"2025-02-03","Soup, ""hot""","4","soup","One\nTwo"\r\n'
  );
});

test("a region with a decimal comma gets semicolons", () => {
  expect(writeEntries([ENTRY], { languageTag: "de-DE" })).toContain('"2025-02-03";"Soup";;"soup";');
});

test.each(["=1+1", "+44 called", "-5 and snow", "@home", "=A1\nB2", "1/2"])(
  "%j is marked as text",
  (text) => {
    expect(writeEntries([{ ...ENTRY, note: text }])).toContain(`,"'${text}"`);
  }
);

test.each(LANGUAGES)("every drawing and mood comes back from a file in %s", async (language) => {
  const entries = libraryItems.map(({ slug }, index) => ({
    ...ENTRY,
    date: shiftDate(ENTRY.date, { days: index }),
    mood: index % 6 || null,
    sketchId: toLibraryId(slug)
  }));
  expect(
    await importEntries(writeEntries(entries, { language, languageTag: language }))
  ).toMatchObject(entries);
});

test("any line and note come back with the same words", async () => {
  const unit = fc.constantFrom(..."ab1 ,;|\t\"'=+-@<>&*/.é雨", "👨‍👩‍👧", "<br>", "x\ny");
  const words = fc
    .string({ unit, minLength: 1, maxLength: 20 })
    .map((text) => text.trim())
    .filter(Boolean);
  const property = fc.asyncProperty(
    words.map(normalizeEntryText),
    fc.option(words),
    async (text, note) => {
      const entry = { ...ENTRY, text, note };
      expect(await importEntries(writeEntries([entry]))).toMatchObject([entry]);
    }
  );
  await fc.assert(property, { seed: 15, numRuns: 150 });
});

test("importing it into the same diary leaves the user's own drawing alone", async () => {
  const entry = { ...ENTRY, sketchId: "own-1" };
  const csv = writeCsv([{ entry, sketch: { label: "cat" } }]);
  expect(await importEntries(csv, { readMonthEntries: createEntryReader([entry]) })).toEqual([]);
});
