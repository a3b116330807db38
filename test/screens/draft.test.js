import { screen } from "@testing-library/react-native";
import {
  TODAY,
  advanceTime,
  changeAppState,
  drawStroke,
  killApp,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay,
  recordToday,
  selectLibrarySketch,
  typeText
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import { V_STROKE, openTab, saveAndRead } from "../support/editorDriver";

const MINUTE_MS = 60 * 1000;
const NIGHT_MS = 10 * 60 * MINUTE_MS;

async function startDraft(options) {
  const services = await launchApp(options);
  await pressControl("Add today");
  await selectLibrarySketch("cloud");
  await typeText("Your line", "Half a thou");
  return services;
}

async function killWithDraft() {
  const services = await startDraft();
  await advanceTime(1000);
  await killApp(services);
  return services;
}

function expectDraftOnScreen() {
  expect(screen.getByLabelText("Your line")).toHaveDisplayValue("Half a thou");
  expect(screen.getByLabelText("Drawing: cloud")).toBeOnTheScreen();
}

test("closing without changes does not ask", async () => {
  await launchApp();
  await pressControl("Add today");
  await pressControl("Close");
  expect(screen).toHavePathname("/");
});

test("closing with changes asks, and Keep editing keeps them", async () => {
  await startDraft();
  await pressControl("Close");
  await pressControl("Keep editing");
  expectDraftOnScreen();
});

test("discarding leaves the editor and removes the draft", async () => {
  const { keyValueStore } = await startDraft();
  await advanceTime(1000);
  await pressControl("Close");
  await pressControl("Discard");
  await advanceTime(1000);
  expect(screen).toHavePathname("/");
  expect((await readStoredDiary(keyValueStore)).draft).toBeNull();
});

test("saving leaves no draft", async () => {
  const { keyValueStore } = await launchApp();
  await recordToday("Finished");
  await advanceTime(1000);
  expect((await readStoredDiary(keyValueStore)).draft).toBeNull();
});

test("the draft returns after a kill", async () => {
  await launchApp({ services: await killWithDraft() });
  expectDraftOnScreen();
});

test("the last keystroke before the background survives a kill", async () => {
  const services = await startDraft();
  await changeAppState(services, "background");
  await killApp(services);
  await launchApp({ services });
  expectDraftOnScreen();
});

test("the draft returns after the lock", async () => {
  const services = await startDraft({ diary: { settings: { lockOn: true } } });
  await leaveAndReturn(services, 61 * 1000);
  expectDraftOnScreen();
});

test("a draft that returns the next morning stays on the day it was written", async () => {
  const services = await launchApp({ services: await killWithDraft(), time: "2026-10-23T08:00" });
  await pressControl("Save");
  expect((await readStoredDiary(services.keyValueStore)).entries[0].date).toBe(TODAY);
});

describe("with the app still in memory", () => {
  const saveAndReadDate = async (services) => (await saveAndRead(services)).entries[0].date;

  test("a draft left overnight stays on the day it was written", async () => {
    const services = await startDraft({ time: `${TODAY}T22:00` });
    await leaveAndReturn(services, NIGHT_MS);
    expect(await saveAndReadDate(services)).toBe(TODAY);
  });

  test("a draft typed at 23:59 and left at 00:01 stays on the day it was typed", async () => {
    const services = await startDraft({ time: `${TODAY}T23:59` });
    await advanceTime(2 * MINUTE_MS);
    await leaveAndReturn(services, NIGHT_MS);
    expect(await saveAndReadDate(services)).toBe(TODAY);
  });

  test("a draft edited again after midnight resumes on the new day", async () => {
    const services = await startDraft({ time: `${TODAY}T23:59` });
    await advanceTime(2 * MINUTE_MS);
    await typeText("Your line", "Half a thought");
    await leaveAndReturn(services, NIGHT_MS);
    expect(await saveAndReadDate(services)).toBe("2026-10-23");
  });

  test("a blank editor left overnight moves to the new day", async () => {
    await leaveAndReturn(await launchApp({ url: "/editor" }), NIGHT_MS);
    expect(screen.getByText("Today, Oct 23")).toBeOnTheScreen();
  });
});

test("a draft typed at 23:59 and killed at 00:01 stays on the day it was typed", async () => {
  const services = await startDraft({ time: `${TODAY}T23:59` });
  await advanceTime(2 * MINUTE_MS);
  await changeAppState(services, "background");
  await killApp(services);
  await launchApp({ services, time: "2026-10-23T08:00" });
  expect((await saveAndRead(services)).entries[0].date).toBe(TODAY);
});

test("a mood and a named drawing return after a kill", async () => {
  const services = await openTab("Draw");
  await drawStroke(V_STROKE);
  await pressControl("Done");
  await typeText("Name it, if you like", "Biscuit");
  await pressControl("Good", "radio");
  await advanceTime(1000);
  await killApp(services);

  await launchApp({ services });

  expect(await saveAndRead(services)).toMatchObject({
    entries: [{ mood: 4 }],
    sketches: [{ label: "Biscuit" }]
  });
});

test("a deleted day does not return as its unsaved edit", async () => {
  const diary = { entries: [createEntry(TODAY)] };
  const services = await launchApp({ diary, url: `/editor?edit=${TODAY}` });
  await typeText("Your line", "Unsaved edit");
  await advanceTime(1000);
  await killApp(services);
  await launchApp({ services, url: "/editor?date=2026-10-05" });
  await pressControl("Close");

  await pressDay(TODAY);
  await pressControl("Delete");
  await pressControl("Delete day");
  await killApp(services);
  await launchApp({ services });

  expect(screen).toHavePathname("/");
});

test("a reminder for another date does not overwrite the draft", async () => {
  const services = await killWithDraft();
  services.notifications.tap("2026-10-23");
  await launchApp({ services, time: "2026-10-23T21:00" });
  await pressControl("Finish it");
  expectDraftOnScreen();
});

test("a link to the editor on another date asks about the draft", async () => {
  await launchApp({ services: await killWithDraft(), url: "/editor?date=2026-10-05" });
  await pressControl("Discard it");
  expect(screen.getByRole("button", { name: "Oct 5" })).toBeOnTheScreen();
});

test("adding today asks about another day's draft instead of opening it", async () => {
  const services = await killWithDraft();
  await launchApp({ services, time: "2026-10-23T21:00", url: "/editor?date=2026-10-05" });
  await pressControl("Close");
  await pressControl("Add today");
  expect(screen.getByText("Another day is unfinished")).toBeOnTheScreen();
});

test("the question about a draft names its date", async () => {
  const services = await killWithDraft();
  await launchApp({ services, time: "2026-10-23T21:00", url: "/editor?date=2026-10-05" });
  expect(screen.getByText("Thursday, October 22, 2026")).toBeOnTheScreen();
});

test("a link to the editor shows the draft after the lock, without asking to discard it", async () => {
  const services = await startDraft({ diary: { settings: { lockOn: true } } });
  await advanceTime(1000);
  await killApp(services);
  await launchApp({ services, url: "/editor" });
  expectDraftOnScreen();
});
