import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  TODAY,
  chooseDateTime,
  launchApp,
  pressControl,
  pressDay,
  recordToday,
  selectLibrarySketch,
  settleApp,
  silenceWarnings,
  typeText
} from "../support/appDriver";
import {
  SAVED_AT,
  createDrawnSketch,
  createEntry,
  readStoredDiary
} from "../support/diaryFixtures";
import { editToday, saveAndRead } from "../support/editorDriver";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

const getSaveButton = () => screen.getByRole("button", { name: "Save" });

describe("the line", () => {
  test("has focus on opening", async () => {
    await launchApp({ url: "/editor" });
    expect(screen.getByLabelText("Your line")).toHaveProp("autoFocus", true);
  });

  test("counts 80 family emoji as 80 characters", async () => {
    await launchApp({ url: "/editor" });
    await typeText("Your line", FAMILY_EMOJI.repeat(80));
    expect(screen.getByText("80/80")).toBeOnTheScreen();
  });

  test("turns a long paste with CRLF into one line of 80 whole characters", async () => {
    await launchApp({ url: "/editor" });
    await typeText("Your line", `a\r\nb${FAMILY_EMOJI.repeat(500)}`);
    expect(screen.getByLabelText("Your line")).toHaveDisplayValue(`a b${FAMILY_EMOJI.repeat(77)}`);
  });

  test("lets an input method compose past the limit and convert within it", async () => {
    const start = "a".repeat(78);
    await launchApp({ url: "/editor" });
    for (const ending of ["とう", "とうき", "とうきょう", "東京"]) {
      await typeText("Your line", start + ending);
      expect(screen.getByLabelText("Your line")).toHaveDisplayValue(start + ending);
    }
  });

  test("is cut to 80 characters if a composition ends unconverted", async () => {
    await launchApp({ url: "/editor" });
    await typeText("Your line", "あ".repeat(80));
    await typeText("Your line", "あ".repeat(81));
    fireEvent(screen.getByLabelText("Your line"), "blur");
    expect(screen.getByLabelText("Your line")).toHaveDisplayValue("あ".repeat(80));
  });

  test("is stored trimmed, with Korean intact", async () => {
    const { keyValueStore } = await launchApp();
    await recordToday("  비 오는 날  ");
    expect((await readStoredDiary(keyValueStore)).entries[0].text).toBe("비 오는 날");
  });
});

describe("the mood", () => {
  const pressMood = (name) => pressControl(name, "radio");

  test("is not preselected or needed", async () => {
    const { keyValueStore } = await launchApp();
    await recordToday("Rainy walk");
    expect((await readStoredDiary(keyValueStore)).entries[0].mood).toBeNull();
  });

  test("is saved with the day", async () => {
    const services = await editToday();
    await pressMood("Good");
    expect((await saveAndRead(services)).entries[0].mood).toBe(4);
  });

  test("of an edited day is cleared by a tap on its face", async () => {
    const diary = { entries: [{ ...createEntry(TODAY), mood: 4 }] };
    const services = await launchApp({ diary, url: `/editor?edit=${TODAY}` });
    await pressMood("Good");
    expect((await saveAndRead(services)).entries[0].mood).toBeNull();
  });
});

describe("saving", () => {
  test("needs a sketch", async () => {
    await launchApp({ url: "/editor" });
    await typeText("Your line", "Only text");
    expect(getSaveButton()).toBeDisabled();
  });

  test.each(["   ", "\u200B"])("needs more of a line than %j", async (text) => {
    await launchApp({ url: "/editor" });
    await typeText("Your line", text);
    await selectLibrarySketch("cloud");
    expect(getSaveButton()).toBeDisabled();
  });

  test("goes back with a haptic tick and an announced toast", async () => {
    const { haptics } = await launchApp();
    await recordToday("Rainy walk");
    expect(screen).toHavePathname("/");
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Saved");
  });

  test("twice quickly saves once and navigates once", async () => {
    const { haptics } = await launchApp({ url: "/day/2026-10-05" });
    await pressControl("Add this day");
    await typeText("Your line", "Once");
    await selectLibrarySketch("cloud");

    const saveButton = getSaveButton();
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/day/2026-10-05");
  });

  test("on a full disk shows no success and keeps the content", async () => {
    silenceWarnings();
    const { keyValueStore } = await launchApp();
    keyValueStore.failSteps("write");

    await recordToday("Precious words");

    expect(screen.queryByText("Saved")).toBeNull();
    await pressControl("OK");
    expect(screen.getByLabelText("Your line")).toHaveDisplayValue("Precious words");
  });

  test("works again after a failed write", async () => {
    silenceWarnings();
    const { keyValueStore } = await launchApp();
    keyValueStore.failSteps("write");
    await recordToday("Precious words");
    await pressControl("OK");

    keyValueStore.recover();
    await pressControl("Save");

    expect((await readStoredDiary(keyValueStore)).entries).toMatchObject([
      { text: "Precious words" }
    ]);
  });

  test("keeps the old entry if the replacement is declined", async () => {
    const entries = [createEntry(TODAY, "Old")];
    const { keyValueStore } = await launchApp({ diary: { entries } });
    await recordToday("New");
    await pressControl("Cancel");
    expect((await readStoredDiary(keyValueStore)).entries).toEqual(entries);
  });

  test("refuses a chosen date that has become future", async () => {
    const services = await launchApp({ url: `/editor?date=${TODAY}` });
    await typeText("Your line", "Flew west");
    await selectLibrarySketch("cloud");
    jest.setSystemTime(new Date("2026-10-21T20:00"));
    expect((await saveAndRead(services)).entries).toEqual([]);
    expect(screen.getByText("That day hasn't come yet")).toBeOnTheScreen();
  });

  test("cannot use a future date from the picker", async () => {
    await launchApp({ url: "/editor" });
    await pressControl("Today, Oct 22");
    await chooseDateTime("2026-10-23T12:00");
    expect(screen.getByText("Today, Oct 22")).toBeOnTheScreen();
  });
});

describe("editing an entry", () => {
  async function openEditor() {
    const services = await launchApp({
      diary: {
        entries: [
          createEntry("2026-10-05", "First", "drawn-1"),
          createEntry("2026-10-06", "Second")
        ],
        sketches: [createDrawnSketch("drawn-1")]
      }
    });
    await pressDay("2026-10-05");
    await pressControl("Edit");
    return services;
  }

  async function moveTo(date) {
    await pressControl("Oct 5");
    await chooseDateTime(`${date}T12:00`);
    await pressControl("Save");
  }

  test("updates it without asking, and keeps its sketch and creation time", async () => {
    const { keyValueStore } = await openEditor();
    await typeText("Your line", "Corrected");
    await pressControl("Save");

    expect(screen.getByText("Corrected")).toBeOnTheScreen();
    expect((await readStoredDiary(keyValueStore)).entries[0]).toMatchObject({
      sketchId: "drawn-1",
      createdAt: SAVED_AT
    });
  });

  test("moves it to another date", async () => {
    const { keyValueStore } = await openEditor();
    await moveTo("2026-09-30");
    expect((await readStoredDiary(keyValueStore)).entries).toMatchObject([
      { date: "2026-09-30", text: "First" },
      { date: "2026-10-06", text: "Second" }
    ]);
  });

  test("after a move, Day detail shows the new date and Back leads to its month", async () => {
    await openEditor();
    await moveTo("2026-09-30");
    expect(screen).toHavePathname("/day/2026-09-30");
    await pressControl("Back");
    expect(screen.getByText("September 2026")).toBeOnTheScreen();
  });

  test("asks before moving it onto an occupied date", async () => {
    await openEditor();
    await moveTo("2026-10-06");
    expect(screen.getByText("Replace this day?")).toBeOnTheScreen();
  });

  test("names the year of an occupied date in another year", async () => {
    const entries = [createEntry("2025-10-05", "Last year"), createEntry("2026-10-05")];
    await launchApp({ diary: { entries }, url: "/editor?edit=2026-10-05" });
    await moveTo("2025-10-05");
    expect(screen.getByText("Oct 5, 2025 already says “Last year”")).toBeOnTheScreen();
  });

  test("removes the old user sketch when another is chosen", async () => {
    const { keyValueStore } = await openEditor();
    await pressControl("Library");
    await selectLibrarySketch("sun");
    await pressControl("Save");
    expect((await readStoredDiary(keyValueStore)).sketches).toEqual([]);
  });
});
