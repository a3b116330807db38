import { createDaylioCsv, importEntry, joinLines } from "./support/importHarness";

const DATE = "2024-03-01";
const importDay = (...rows) =>
  importEntry(createDaylioCsv(...rows.map((row) => ({ date: DATE, ...row }))));
const FILLER = "and then we walked all the way home along the canal in the dark";

describe("the line", () => {
  test("is the whole text if it fits, with no note", async () => {
    expect(await importDay({ note: "Rain. Stayed in." })).toMatchObject({
      text: "Rain. Stayed in.",
      note: null
    });
  });

  test.each([
    ["the title", { title: "Picnic", note: "By the lake" }, "Picnic"],
    ["the first sentence", { note: `Soup with Ana! We talked ${FILLER}` }, "Soup with Ana!"],
    [
      "not ended by an abbreviation",
      { note: `Finally saw Dr. Okafor. Tea ${FILLER}` },
      "Finally saw Dr. Okafor."
    ],
    [
      "more than an exclamation",
      { note: `Ugh. Missed the bus. Waited ${FILLER}` },
      "Ugh. Missed the bus."
    ],
    ["cut at a word", { note: `We ate soup ${FILLER} without a torch` }, `We ate soup ${FILLER}…`],
    [
      "a Japanese sentence",
      { note: `朝から友達と公園へ行きました。${"楽しかった".repeat(20)}` },
      "朝から友達と公園へ行きました。"
    ],
    ["cut between whole emoji", { note: "👨‍👩‍👧".repeat(90) }, `${"👨‍👩‍👧".repeat(79)}…`],
    ["the activities of a day without text", { activities: "work | good meal" }, "work, good meal"],
    ["the mood's name on a day without either", { mood: "meh" }, "meh"]
  ])("is %s", async (_, row, expectedLine) => {
    expect((await importDay(row)).text).toBe(expectedLine);
  });
});

describe("the note", () => {
  test("has the title, text and activities", async () => {
    const { note } = await importDay({
      title: "Picnic",
      note: "By the lake",
      activities: "friends | sun"
    });
    expect(note).toBe("Picnic\nBy the lake\nfriends, sun");
  });

  test("joins a day's entries in time order", async () => {
    const { note } = await importDay(
      { time: "12:10 PM", note: "Noon" },
      { time: "9:05\u202fpm", note: "Evening" },
      { time: "12:30 a.m.", note: "Night" }
    );
    expect(note).toBe("Night\n\nNoon\n\nEvening");
  });

  test("keeps the diarist's own word for a mood", async () => {
    expect((await importDay({ mood: "wobbly", note: "Dentist" })).note).toBe("Dentist\nwobbly");
  });

  test("keeps a spreadsheet's other columns under their names", async () => {
    const { note } = await importEntry(
      joinLines("Date,Weather,Entry,Steps", `${DATE},Rain,Soup,5000`)
    );
    expect(note).toBe("Soup\nWeather: Rain\nSteps: 5000");
  });

  test("has a repeated row once", async () => {
    expect(await importDay({ note: "Soup" }, { note: "Soup" })).toMatchObject({
      text: "Soup",
      note: null
    });
  });
});
