import {
  createDaylioCsv,
  createEntryReader,
  importContent,
  importEntries,
  importEntry
} from "./support/importHarness";

const createMoodCsv = (...labels) => createDaylioCsv(...labels.map((mood) => ({ mood })));
const listMoods = (entries) => entries.map(({ mood }) => mood);
const answerWith = (mood) => async (labels) => labels.map((label) => ({ ...label, mood }));

test.each([
  "awful,bad,meh,good,rad",
  "horrible,mal,meh,bien,increíble",
  "horrível,mal,mais ou menos,bem,radiante",
  "horrible,mauvais,mouais,bien,super",
  "Lausig,Schlecht,Ok,Gut,Super",
  "最低,悪い,普通,良い,最高",
  "끔찍함,나쁨,그럭저럭,좋음,완전 좋음",
  "超烂,不爽,还行,开心,狂喜"
])("the labels %s are the five moods, without a question", async (labels) => {
  const askMoods = jest.fn();
  expect(listMoods(await importEntries(createMoodCsv(...labels.split(",")), { askMoods }))).toEqual(
    [1, 2, 3, 4, 5]
  );
  expect(askMoods).not.toHaveBeenCalled();
});

test("unknown labels are asked for together, the most frequent first", async () => {
  const askMoods = jest.fn(async () => null);
  await importContent(createMoodCsv("sad", "Wobbly", "good", "wobbly "), { askMoods });
  expect(askMoods.mock.calls).toEqual([
    [
      [
        { key: "wobbly", label: "Wobbly", count: 2, mood: null },
        { key: "sad", label: "sad", count: 1, mood: 2 }
      ]
    ]
  ]);
});

test("an unknown label gets the mood that the user chose", async () => {
  expect((await importEntry(createMoodCsv("wobbly"), { askMoods: answerWith(2) })).mood).toBe(2);
});

test("a later export proposes the answers of the first", async () => {
  const entries = await importEntries(createMoodCsv("wobbly"), { askMoods: answerWith(2) });
  const laterEntries = await importEntries(createMoodCsv("wobbly", "wobbly"), {
    readMonthEntries: createEntryReader(entries)
  });
  expect(laterEntries).toMatchObject([{ date: "2024-03-02", mood: 2 }]);
});

test("a day with several entries gets their mean mood", async () => {
  const rows = ["awful", "rad", "good"].map((mood) => ({ date: "2024-03-01", mood }));
  expect((await importEntry(createDaylioCsv(...rows))).mood).toBe(3);
});

test.each([
  [
    [1, 3, 5],
    [1, 3, 5]
  ],
  [
    [1, 5, 10],
    [1, 3, 5]
  ],
  [
    [-2, 0, 1],
    [1, 3, 4]
  ]
])("the scores %j default to the moods %j", async (scores, expectedMoods) => {
  const rows = scores.map((score, index) => `2024-03-0${index + 1},${score},Soup\n`);
  expect(listMoods(await importEntries(`Date,Mood,Text\n${rows.join("")}`))).toEqual(expectedMoods);
});
