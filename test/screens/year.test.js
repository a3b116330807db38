import { screen } from "@testing-library/react-native";
import YearPage from "../../components/Calendar/YearPage";
import { listSvgRoots } from "../performance/support/nativeViews";
import { launchApp, pressControl } from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";

const entries = [
  createEntry("2024-06-01"),
  { ...createEntry("2025-06-01"), mood: 2 },
  { ...createEntry("2026-03-04"), mood: 5 },
  { ...createEntry("2026-03-05"), mood: 5 },
  createEntry("2026-04-01")
];
const launchOnYear = (year) => launchApp({ diary: { entries }, url: `/year/${year}` });

test("Year shows the count of days drawn", async () => {
  await launchOnYear(2026);
  expect(screen.getByText("3 days drawn")).toBeOnTheScreen();
});

test("Year is twelve stops for a screen reader", async () => {
  await launchOnYear(2026);
  expect(screen.getAllByRole("button", { name: /drawn$/ })).toHaveLength(12);
});

test("the arrow shows the previous year's entries", async () => {
  await launchOnYear(2026);
  await pressControl("Previous year");
  expect(screen.getByTestId("thumbnail-2025-06-01")).toBeOnTheScreen();
});

test("tapping a month opens it", async () => {
  await launchOnYear(2026);
  await pressControl("March, 2 days drawn");
  expect(screen.getByText("March 2026")).toBeOnTheScreen();
});

test("a future year is not found", async () => {
  await launchOnYear(2030);
  expect(screen.getByText("No such page")).toBeOnTheScreen();
});

test("an empty year does not offer Save image", async () => {
  await launchOnYear(2023);
  expect(screen.getByText("A blank page, ready for you")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save image" })).toBeNull();
});

test("a year without moods has no Feelings", async () => {
  await launchOnYear(2024);
  expect(screen.queryByText("Feelings")).toBeNull();
});

describe("Feelings", () => {
  beforeEach(async () => {
    await launchOnYear(2026);
    await pressControl("Feelings");
  });

  test("replaces the drawings with dabs", () => {
    expect(screen.getByTestId("mood-dabs-5")).toBeOnTheScreen();
    expect(screen.queryByTestId(/^thumbnail-/)).toBeNull();
  });

  test("has 13 Svg roots", () => {
    expect(listSvgRoots(screen.UNSAFE_getByType(YearPage))).toHaveLength(13);
  });

  test("counts each mood", () => {
    const labels = screen.getAllByLabelText(/^\w+: /).map((count) => count.props["aria-label"]);
    expect(labels).toEqual([
      "Awful: 0 days",
      "Low: 0 days",
      "Okay: 0 days",
      "Good: 0 days",
      "Great: 2 days"
    ]);
  });

  test("tells a screen reader the moods of a month", () => {
    expect(screen.getByRole("button", { name: "March, Great: 2 days" })).toBeOnTheScreen();
  });

  test("stays selected in another year", async () => {
    await pressControl("Previous year");
    expect(screen.getByTestId("mood-dabs-2")).toBeOnTheScreen();
  });

  test("gives way to the drawings in a year without moods", async () => {
    await pressControl("Previous year");
    await pressControl("Previous year");
    expect(screen.getByTestId("thumbnail-2024-06-01")).toBeOnTheScreen();
  });

  test("can be saved as the image", async () => {
    await pressControl("Save image");
    expect(screen.getByTestId("picture")).toContainElement(screen.getByTestId("mood-dabs-5"));
  });
});
