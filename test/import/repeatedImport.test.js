import { createDaylioCsv, createEntryReader, importEntries } from "./support/importHarness";

const CSV = "Date,Mood,Text\n03/02/2025,wobbly,Soup\n04/02/2025,wobbly,Snow";
const ANSWERS = {
  askDateOrder: async () => "monthFirst",
  askMoods: async (labels) => labels.map((label) => ({ ...label, mood: 2 }))
};

test("a second import adds nothing and repeats no question", async () => {
  const readMonthEntries = createEntryReader(await importEntries(CSV, ANSWERS));
  const askQuestion = jest.fn();
  expect(
    await importEntries(CSV, { readMonthEntries, askDateOrder: askQuestion, askMoods: askQuestion })
  ).toEqual([]);
  expect(askQuestion).not.toHaveBeenCalled();
});

describe("a day that the user changed after the first import", () => {
  const csv = createDaylioCsv({ note: "Pizza" });

  async function importAfterChange(changes) {
    const [entry] = await importEntries(csv);
    return importEntries(csv, { readMonthEntries: createEntryReader([{ ...entry, ...changes }]) });
  }

  test("is not offered again if only its drawing changed", async () => {
    expect(await importAfterChange({ sketchId: "lib:moon" })).toEqual([]);
  });

  test.each([{ text: "Pasta" }, { mood: 1 }])(
    "is offered again after the change %j",
    async (changes) => {
      expect(await importAfterChange(changes)).toMatchObject([{ text: "Pizza", mood: 4 }]);
    }
  );
});
