import { act, screen } from "@testing-library/react-native";
import {
  TODAY,
  chooseDateTime,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay
} from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const settings = { reminderOn: true };

const launchSettings = (options) =>
  launchApp({ diary: { settings }, url: "/settings", ...options });
const getReminderSwitch = () => screen.getByRole("switch", { name: "Evening reminder" });

test("launch schedules the next 45 days", async () => {
  const { notifications } = await launchSettings();
  expect(notifications.pending.size).toBe(45);
});

test("turning the reminder off cancels every trigger", async () => {
  const { notifications } = await launchSettings();
  await pressControl("Evening reminder", "switch");
  expect(notifications.pending.size).toBe(0);
});

test("a new time moves the triggers", async () => {
  const { notifications } = await launchSettings();
  await pressControl(/^Time/);
  await chooseDateTime("2024-01-10T22:30");
  expect(notifications.pending.get(TODAY).timestamp).toBe(new Date(`${TODAY}T22:30`).getTime());
});

test.each([
  [true, /^21:00$/],
  [false, /^9:00\sPM$/]
])("with uses24HourClock %s the time reads %s", async (uses24HourClock, expectedText) => {
  const getPreferences = () => ({ languageTag: "en-US", firstWeekday: 0, uses24HourClock });
  await launchSettings({ services: createTestServices({ locale: { getPreferences } }) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("deleting today's entry at 18:00 schedules tonight again", async () => {
  const { notifications } = await launchApp({
    diary: { entries: [createEntry(TODAY)], settings },
    time: `${TODAY}T18:00`
  });
  await pressDay(TODAY);
  await pressControl("Delete");
  await pressControl("Delete day");
  expect(notifications.pending.has(TODAY)).toBe(true);
});

test("last night's notification, tapped at 00:20, opens the editor on its date", async () => {
  const services = createTestServices();
  services.notifications.tap(TODAY);
  await launchApp({ services, time: "2026-10-23T00:20" });
  expect(screen.getByText("Yesterday, Oct 22")).toBeOnTheScreen();
});

test("a tap dismisses a dialog that was about another day", async () => {
  const diary = { entries: [createEntry("2026-10-20")] };
  const { notifications } = await launchApp({ diary, url: "/day/2026-10-20" });
  await pressControl("Delete");
  await act(async () => notifications.tap(TODAY));
  expect(screen.queryByText("Delete this day?")).toBeNull();
});

test("denied permission leaves the toggle off and links to the system settings", async () => {
  const services = await launchSettings({ diary: {} });
  services.notifications.isPermitted = false;
  await pressControl("Evening reminder", "switch");
  await pressControl(/^Open phone settings/);
  expect(getReminderSwitch()).not.toBeChecked();
  expect(services.systemSettings.open).toHaveBeenCalled();
});

test("revoked permission turns the toggle off on the next foreground", async () => {
  const services = await launchSettings();
  services.notifications.isPermitted = false;
  await leaveAndReturn(services, 5000);
  expect(getReminderSwitch()).not.toBeChecked();
  expect(screen.getByText("Open phone settings")).toBeOnTheScreen();
});
