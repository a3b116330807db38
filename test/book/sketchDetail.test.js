import { selectDaysToSimplify } from "../../utils/book/sketchDetail";

const createDays = (dayCount, detailedBytes) =>
  Array.from({ length: dayCount }, () => ({ detailedBytes }));

test("a month of elaborate drawings keeps its detail", () => {
  expect(selectDaysToSimplify(createDays(31, 90_000)).size).toBe(0);
});

test("a year that is too large simplifies its largest drawings first", () => {
  const largeDays = createDays(116, 200_000);
  expect([...selectDaysToSimplify([...largeDays, ...createDays(249, 30_000)])]).toEqual(largeDays);
});
