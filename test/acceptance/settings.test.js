import { screen } from "@testing-library/react-native";
import {
  TODAY,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay,
  recordToday
} from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";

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
