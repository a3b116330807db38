import * as v from "valibot";
import { userSketchSchema } from "../../utils/diary/schemas";
import versionOneBackup from "../fixtures/version-1/backup.json";
import { importContent, importEntry, importJson, readSample } from "./support/importHarness";

const importJsonEntry = (value) => importEntry(JSON.stringify(value));
const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString("base64");

test.each([
  ["daylio.csv", "daylio-csv"],
  ["daylio-2018.csv", "daylio-csv"],
  ["backup.daylio", "daylio-backup"],
  ["day-one.zip", "day-one"],
  ["journey.zip", "journey"],
  ["pixy.json", "pixy"],
  ["pixels.json", "pixels"],
  ["joodle.json", "joodle"],
  ["spreadsheet.csv", "csv"]
])("%s is recognised as %s without its name", async (name, expectedFormat) => {
  expect((await importContent(readSample(name))).format).toBe(expectedFormat);
});

test("a Daylio CSV without its header is still recognised", async () => {
  const entry = await importEntry('2021-10-16,16 de octubre,sábado,18:43,mal,"","Lluvia"');
  expect(entry).toMatchObject({ date: "2021-10-16", text: "Lluvia", mood: 2, note: null });
});

test("a Pencilday backup keeps its days and drawings", async () => {
  const { contents } = await importJson(versionOneBackup, { today: "2100-01-01" });
  expect(contents).toMatchObject({
    entries: versionOneBackup.entries,
    sketches: versionOneBackup.sketches
  });
});

describe("Day One", () => {
  const ENTRY = { creationDate: "2023-07-04T23:30:00Z", timeZone: "UTC", text: "Roof" };

  test("an unknown time zone falls back to the phone's", async () => {
    const entry = await importJsonEntry({ entries: [{ ...ENTRY, timeZone: "Moon/Base" }] });
    expect(entry.date).toBe("2023-07-05");
  });

  test("malformed entries are counted and block nothing", async () => {
    const { dates, omissions } = await importJson({
      entries: [null, { creationDate: "never" }, ENTRY]
    });
    expect([dates, omissions.unreadable]).toEqual([["2023-07-04"], 2]);
  });

  test("photos are counted, and so is a day with nothing else", async () => {
    const photoEntry = {
      creationDate: "2023-07-09T12:00:00Z",
      text: "![](dayone-moment://A)",
      photos: [{}, {}]
    };
    expect((await importJson({ entries: [ENTRY, photoEntry] })).omissions).toMatchObject({
      media: 2,
      blank: 1
    });
  });
});

test("Pixy's tags and emotions are kept", async () => {
  const item = {
    date: "2022-02-01",
    rating: "good",
    message: "Snow",
    tags: [{ id: "a" }],
    emotions: ["at_ease"]
  };
  const entry = await importJsonEntry({ items: [item], tags: [{ id: "a", title: "Sledging" }] });
  expect(entry.note).toBe("Snow\nSledging, at ease");
});

test("a Pixy rating that is unknown is asked for", async () => {
  const askMoods = jest.fn(async () => null);
  await importJson({ items: [{ date: "2022-02-01", rating: "sublime" }] }, { askMoods });
  expect(askMoods.mock.calls[0][0]).toMatchObject([{ label: "sublime" }]);
});

test.each([
  { mood: 4, notes: "Snow", emotions: ["calm"] },
  { entries: [{ value: 4, notes: "Snow", tags: [{ type: "Emotions", entries: ["calm"] }] }] },
  { scores: [3, 5], notes: "Snow", tags: [{ type: "Emotions", entries: ["calm"] }] }
])("the Pixels item %j is read", async (fields) => {
  const entry = await importJsonEntry([{ date: "2022-2-1", ...fields }]);
  expect(entry).toMatchObject({ date: "2022-02-01", mood: 4, note: "Snow\ncalm" });
});

describe("Joodle", () => {
  const importDrawing = (paths, fields) =>
    importJson([{ body: "", dateString: "2026-03-01", drawingData: encodeJson(paths), ...fields }]);
  const createLine = (x) => ({
    points: [
      [x, 0],
      [x, 342]
    ]
  });

  test("points are scaled to the unit square and kept inside it", async () => {
    const { contents } = await importDrawing([
      {
        points: [
          [-12, 171],
          [171, 0],
          [355, 171]
        ]
      }
    ]);
    expect(contents.sketches[0].strokes[0].points).toEqual([
      [0, 0.5],
      [0.5, 0],
      [1, 0.5]
    ]);
  });

  test("a drawing of 221 strokes keeps every one", async () => {
    const { contents } = await importDrawing(
      Array.from({ length: 221 }, (_, index) => createLine(index))
    );
    const { strokes, svgPath } = v.parse(userSketchSchema, contents.sketches[0]);
    expect(strokes.length + svgPath.match(/M/g).length).toBe(221);
  });

  test("a day's further doodles are reported", async () => {
    const extraDoodlesData = encodeJson([{ drawingData: "" }, { drawingData: "" }]);
    expect((await importDrawing([createLine(9)], { extraDoodlesData })).omissions.drawing).toBe(2);
  });

  test("an unreadable drawing is reported, and its day keeps its words", async () => {
    const { contents, omissions } = await importDrawing([], { body: "A hill", drawingData: "%" });
    expect([contents.entries[0].text, omissions.drawing]).toEqual(["A hill", 1]);
  });

  test("without dateString, the date counts from 2001", async () => {
    expect((await importJsonEntry([{ body: "A hill", createdAt: 794059200 }])).date).toBe(
      "2026-03-01"
    );
  });
});
