import { screen } from "@testing-library/react-native";
import {
  TODAY,
  advanceTime,
  chooseDateTime,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay,
  selectLibrarySketch,
  typeText
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const MINUTE_MS = 60 * 1000;

const listDates = async (keyValueStore) =>
  (await readStoredDiary(keyValueStore)).entries.map((entry) => entry.date);

async function fillEditor() {
  await typeText("Your line", "Late night");
  await selectLibrarySketch("moon");
}

test.each([
  ["2025-10", 31],
  ["2026-09", 30]
])(
  "the grid of %s, which has a DST change, shows each of %d dates once",
  async (month, dayCount) => {
    await launchApp({ time: `${month}-15T12:00` });

    const dayNumbers = screen
      .getAllByTestId(/^day-\d/)
      .map((cell) => Number(cell.props.testID.slice(-2)));

    expect(dayNumbers).toEqual(Array.from({ length: dayCount }, (_, index) => index + 1));
  }
);

test("an entry saved in a time zone that is a day ahead still opens", async () => {
  await launchApp({
    diary: { entries: [createEntry("2026-03-09", "Auckland")] },
    time: "2026-03-08T15:00"
  });

  await pressDay("2026-03-09");

  expect(screen.getByText("Auckland")).toBeOnTheScreen();
});

test("an entry in next month, saved in a time zone that is ahead, can be reached", async () => {
  await launchApp({ diary: { entries: [createEntry("2026-04-01")] }, time: "2026-03-31T15:00" });

  await pressControl("Next month");

  expect(screen.getByTestId("day-2026-04-01")).toBeEnabled();
});

test("today moves at midnight while the app is open", async () => {
  await launchApp({ time: `${TODAY}T23:59` });

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByTestId("day-2026-10-23")).toHaveAccessibleName(/^Today/);
  expect(screen.getByTestId("day-2026-10-23")).toBeEnabled();
});

test("the month follows today after a night in the background", async () => {
  const services = await launchApp({ time: "2026-10-31T23:00" });

  await leaveAndReturn(services, 9 * 60 * MINUTE_MS);

  expect(screen.getByTestId("day-2026-11-01")).toHaveAccessibleName(/^Today/);
});

test("an editor opened at 23:59 shows and saves the new date at 00:01", async () => {
  const { keyValueStore } = await launchApp({ time: `${TODAY}T23:59`, url: "/editor" });
  await fillEditor();

  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText("Today, Oct 23")).toBeOnTheScreen();
  await pressControl("Save");

  expect(await listDates(keyValueStore)).toEqual(["2026-10-23"]);
});

test("at 00:30 one tap switches the editor to a blank yesterday", async () => {
  const { keyValueStore } = await launchApp({ time: "2026-10-23T00:30", url: "/editor" });
  await fillEditor();

  await pressControl("Write about yesterday");
  await pressControl("Save");

  expect(await listDates(keyValueStore)).toEqual([TODAY]);
});

test("at 00:30 yesterday is not offered if it has an entry", async () => {
  await launchApp({
    diary: { entries: [createEntry(TODAY)] },
    time: "2026-10-23T00:30",
    url: "/editor"
  });

  expect(screen.queryByText("Write about yesterday")).toBeNull();
});

test("a date from the picker is saved as that local date", async () => {
  const { keyValueStore } = await launchApp({ url: "/editor" });
  await fillEditor();

  await pressControl("Today, Oct 22");
  await chooseDateTime("2026-03-01T00:05");
  await pressControl("Save");

  expect(await listDates(keyValueStore)).toEqual(["2026-03-01"]);
});

test("the year page of a leap year has 366 cells", async () => {
  await launchApp({ diary: { entries: [createEntry("2024-02-29")] }, url: "/year/2024" });

  const paths = screen
    .getAllByTestId(/^mini-month-/)
    .flatMap((miniMonth) => miniMonth.findAll((node) => node.type === "RNSVGPath"));
  const dotCount = paths.flatMap((path) => path.props.d.match(/h/g) ?? []).length;

  expect(dotCount + screen.getAllByTestId(/^thumbnail-/).length).toBe(366);
});
