import { fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import {
  TODAY,
  launchApp,
  pressControl,
  pressDay,
  swipePager,
  typeText
} from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const launchWithDates = (...dates) =>
  launchApp({ diary: { entries: dates.map((date) => createEntry(date)) } });

const launchWithMood = (mood) =>
  launchApp({ diary: { entries: [{ ...createEntry("2026-10-05"), mood }] } });

// The first four values of a matrix rotate and scale, and the last two translate.
const getRotation = (testId) => screen.getByTestId(testId).props.matrix.slice(0, 4);

/** Returns the `[row, column]` of the point `[x, y]` in the five weeks of October 2026. */
function getCellIndex([x, y]) {
  const { vbWidth, vbHeight } = screen.getByTestId("month-sketches-2026-10").props;
  return [Math.floor((5 * y) / vbHeight), Math.floor((7 * x) / vbWidth)];
}

function launchInRegion(preferences) {
  return launchApp({
    services: createTestServices({ locale: { getPreferences: () => preferences } })
  });
}

describe("calendar", () => {
  test("a future day is disabled", async () => {
    await launchApp();
    expect(screen.getByTestId("day-2026-10-23")).toBeDisabled();
  });

  test("a blank past day opens the editor on that date", async () => {
    await launchApp();
    await pressDay("2026-10-05");
    expect(screen.getByRole("button", { name: "Oct 5" })).toBeOnTheScreen();
  });

  test("a day cell reads its date, sketch name and line", async () => {
    await launchApp({ diary: { entries: [createEntry("2026-10-05", "Grey all day")] } });
    expect(screen.getByTestId("day-2026-10-05")).toHaveAccessibleName(
      "Monday, October 5, 2026, cloud, Grey all day"
    );
  });

  test("a mood is a dab in the day's cell", async () => {
    await launchWithMood(4);
    const [, origin] = screen.getByTestId("mood-dab-4").props.d.match(/^M([^m]+)/);
    expect(getCellIndex(origin.split(" ").map(Number))).toEqual([1, 1]);
  });

  test("a sketch is in the day's cell", async () => {
    await launchWithDates("2026-10-14");
    const [a, b, c, d, e, f] = screen.getByTestId("sketch-2026-10-14").props.matrix;
    const center = [(a + c) / 2 + e, (b + d) / 2 + f];
    expect(getCellIndex(center)).toEqual([2, 3]);
  });

  test("a month's sketches share one Svg root", async () => {
    await launchWithDates("2026-10-05", "2026-10-06");
    const root = within(screen.getByTestId("month-sketches-2026-10"));
    expect(root.getAllByTestId(/^sketch-/)).toHaveLength(2);
  });

  test("a day cell reads its mood", async () => {
    await launchWithMood(4);
    expect(screen.getByTestId("day-2026-10-05")).toHaveAccessibleName(/, Mood: Good$/);
  });

  test("one drawing differs between two dates", async () => {
    await launchWithDates("2026-10-05", "2026-10-06");
    expect(getRotation("sketch-2026-10-05")).not.toEqual(getRotation("sketch-2026-10-06"));
  });

  test("the week starts on the device's first weekday", async () => {
    await launchInRegion({ languageTag: "en-GB", firstWeekday: 1, uses24HourClock: true });
    const [firstName] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
    expect(firstName).toHaveTextContent("Mon");
  });

  test("dates follow the device's region", async () => {
    await launchInRegion({ languageTag: "en-GB", firstWeekday: 1, uses24HourClock: true });
    expect(screen.getByText("22 October")).toBeOnTheScreen();
  });
});

describe("the empty Month", () => {
  test.each(["Restore", "Import a diary"])("offers %s", async (name) => {
    await launchApp();
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("has no Search", async () => {
    await launchApp();
    expect(screen.queryByRole("button", { name: "Search" })).toBeNull();
  });
});

describe("changing the month", () => {
  test("a swipe to the right shows the previous month", async () => {
    await launchApp();
    await swipePager("month-pager", 400);
    expect(screen.getByText("September 2026")).toBeOnTheScreen();
  });

  test("a short swipe stays on the month", async () => {
    await launchApp();
    await swipePager("month-pager", 30);
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
  });

  test("a future month cannot be reached", async () => {
    await launchApp();
    await swipePager("month-pager", -400);
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });

  test("the picker goes to a month of another year", async () => {
    await launchApp();
    await pressControl("October 2026");
    await pressControl("Previous year");
    await pressControl("March 2025");
    expect(screen.getByTestId("day-2025-03-01")).toBeOnTheScreen();
  });

  test("Delete all returns to the current month", async () => {
    await launchWithDates("2026-09-05");
    await pressControl("Previous month");
    await pressControl("Settings");
    await pressControl("Delete all data");
    await typeText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete everything");
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
  });

  test("one tap returns to today", async () => {
    await launchApp();
    await pressControl("Previous month");
    await pressControl("Today");
    expect(screen.getByTestId(`day-${TODAY}`)).toBeOnTheScreen();
  });
});

describe("On this day", () => {
  test("prefers an earlier year to a month ago", async () => {
    await launchWithDates("2023-10-22", "2026-09-22");
    expect(screen.getByText("3 years ago today")).toBeOnTheScreen();
    expect(screen.queryByText("One month ago")).toBeNull();
  });

  test("expands to every earlier year", async () => {
    await launchWithDates("2023-10-22", "2025-10-22");
    await pressControl("Earlier years");
    expect(screen.getAllByText(/ago today$/)).toHaveLength(2);
  });

  test("scrolls the earlier years into view", async () => {
    await launchWithDates("2023-10-22", "2025-10-22");
    await pressControl("Earlier years");
    fireEvent(screen.getByTestId("on-this-day"), "layout", { nativeEvent: { layout: { y: 440 } } });
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 440 });
  });

  test("gives way to a status card", async () => {
    await launchWithDates("2025-10-22");
    fireEvent(screen.getByTestId("status-area"), "layout", {
      nativeEvent: { layout: { height: 72 } }
    });
    expect(screen.queryByText("One year ago today")).toBeNull();
  });

  test("has no Earlier years if those years have only other dates", async () => {
    await launchWithDates("2023-10-05", "2025-10-22");
    expect(screen.queryByText("Earlier years")).toBeNull();
  });

  test("editing a memory leaves Month on its month", async () => {
    await launchWithDates("2025-10-22");
    await pressControl(/^One year ago today/);
    await pressControl("Edit");
    await typeText("Your line", "As I remember it");
    await pressControl("Save");
    await pressControl("Back");
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
  });

  test.each([
    ["2026-09-22", "One month ago"],
    ["2026-10-15", "One week ago"]
  ])("falls back to %s as %s", async (date, caption) => {
    await launchWithDates(date);
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test("is absent when no such day has an entry", async () => {
    await launchWithDates("2026-10-16");
    expect(screen.queryByText(/ago/)).toBeNull();
  });
});
