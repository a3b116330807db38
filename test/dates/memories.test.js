import { listAnniversaryDates, listFallbackMemories } from "../../utils/dates/memories";

const listDates = (today, firstYear) =>
  listAnniversaryDates(today, firstYear).map(({ date }) => date);

test("anniversaries go back to the first year, newest first", () => {
  expect(listAnniversaryDates("2026-10-22", 2024)).toEqual([
    { date: "2025-10-22", type: "anniversary", yearCount: 1 },
    { date: "2024-10-22", type: "anniversary", yearCount: 2 }
  ]);
});

test("a diary's first year has no anniversaries", () => {
  expect(listDates("2026-10-22", 2026)).toEqual([]);
});

test("28 February of a common year also recalls a leap day", () => {
  expect(listAnniversaryDates("2025-02-28", 2024)).toEqual([
    { date: "2024-02-29", type: "leapDay", yearCount: 1 },
    { date: "2024-02-28", type: "anniversary", yearCount: 1 }
  ]);
});

test("28 February of a leap year leaves the leap day for tomorrow", () => {
  expect(listDates("2028-02-28", 2024)).not.toContain("2024-02-29");
});

test("29 February recalls 28 February of common years", () => {
  const expectedDates = ["2027-02-28", "2026-02-28", "2025-02-28", "2024-02-29"];
  expect(listDates("2028-02-29", 2024)).toEqual(expectedDates);
});

test("the fallbacks are a month and a week ago", () => {
  expect(listFallbackMemories("2026-03-31")).toEqual([
    { date: "2026-02-28", type: "monthAgo" },
    { date: "2026-03-24", type: "weekAgo" }
  ]);
});
