import { screen } from "@testing-library/react-native";
import {
  TODAY,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay,
  recordToday,
  typeText
} from "../support/appDriver";
import {
  createDrawnSketch,
  createEntry,
  createGeneratedSketch,
  readStoredDiary
} from "../support/diaryFixtures";

test("acceptance 9: after more than 60 s away the diary locks, and cancelling keeps it hidden", async () => {
  const services = await launchApp({
    diary: { entries: [createEntry(TODAY, "A secret")], settings: { lockOn: true } }
  });
  await pressDay(TODAY);
  expect(screen.getByText("A secret")).toBeOnTheScreen();

  services.authenticator.result = "cancelled";
  await leaveAndReturn(services, 61 * 1000);

  expect(screen.getByRole("button", { name: "Unlock" })).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain("A secret");
});

test("acceptance 10: with today saved, no reminder fires today and one is set for tomorrow", async () => {
  const { notifications } = await launchApp({ url: "/settings" });
  await pressControl("Evening reminder", "switch");
  await pressControl("Back");
  expect(notifications.pending.has(TODAY)).toBe(true);

  await recordToday("Done early");

  expect(notifications.pending.has(TODAY)).toBe(false);
  expect(notifications.pending.get("2026-10-23")).toEqual({
    date: "2026-10-23",
    timestamp: new Date("2026-10-23T21:00").getTime(),
    body: "How was today? One line, one drawing."
  });
});

test("acceptance 11: after Delete all, Restore returns the three entries and their sketches", async () => {
  const entries = [
    createEntry("2026-09-30", "Library"),
    createEntry("2026-10-01", "Word", "generated-1"),
    createEntry("2026-10-02", "Finger", "drawn-1")
  ];
  const sketches = [createGeneratedSketch("generated-1"), createDrawnSketch("drawn-1")];
  const { keyValueStore } = await launchApp({ diary: { entries, sketches }, url: "/settings" });
  await pressControl(/^Automatic backup/, "switch");

  await pressControl("Delete all data");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressControl("Delete everything");
  expect(screen.getByText("Add your first day")).toBeOnTheScreen();
  await pressControl("Settings");
  await pressControl("Restore");
  await pressControl("From iCloud Drive");
  await pressControl("Replace and restore");

  expect(await readStoredDiary(keyValueStore)).toMatchObject({ entries, sketches });
});
