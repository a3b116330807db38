import { createDaylioCsv, importEntries, importEntry } from "./support/importHarness";

const FESTIVE_IDS = [
  "party",
  "balloons",
  "cake",
  "champagne",
  "fireworks",
  "gift",
  "laugh",
  "smile"
].map((slug) => `lib:${slug}`);
const importSketchIds = async (...rows) =>
  (await importEntries(createDaylioCsv(...rows))).map(({ sketchId }) => sketchId);

test.each([
  ["text", { note: "Pizza in the evening" }, "lib:pizza"],
  ["activities", { activities: "swimming" }, "lib:swimming"],
  ["mood when its words match nothing", { mood: "bad", note: "One of those" }, "lib:sad"]
])("a day gets its drawing from its %s", async (_, row, expectedId) => {
  expect(await importSketchIds(row)).toEqual([expectedId]);
});

test("a day without a match or a mood gets a neutral drawing", async () => {
  expect((await importEntry("Date,Text\n2024-03-01,One of those")).sketchId).toBe("lib:writing");
});

test("similar days take turns among the drawings that fit", async () => {
  const sketchIds = await importSketchIds(
    ...Array(3).fill({ activities: "swimming | pizza | piano" })
  );
  expect(sketchIds.sort()).toEqual(["lib:piano", "lib:pizza", "lib:swimming"]);
});

test.each([
  ["words", { mood: "rad", activities: "party", note: "Grandad died on my birthday" }],
  ["last words", { note: `Birthday cake. ${"And so on. ".repeat(40)}Then Grandad died.` }],
  ["mood", { mood: "awful", activities: "party", note: "Birthday cake and champagne" }]
])("a day that is painful by its %s never gets a festive drawing", async (_, row) => {
  const sketchIds = await importSketchIds(...Array(10).fill(row));
  expect(sketchIds.filter((sketchId) => FESTIVE_IDS.includes(sketchId))).toEqual([]);
});

test.each([
  ["its own words", [{ note: "Fuimos al campo con el perro" }]],
  ["the other days", [{ note: "Hund" }, { note: "Heute war ich mit der Katze und dem Kind" }]],
  ["the mood labels", [{ mood: "mouais", activities: "chien" }]],
  ["its script", [{ note: "犬がかわいい" }]]
])("a day's language is taken from %s", async (_, rows) => {
  expect((await importSketchIds(...rows))[0]).toBe("lib:dog");
});
