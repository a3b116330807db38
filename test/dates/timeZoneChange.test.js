/** @jest-environment ./test/dates/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { createFakeNotifications } from "../../dev/standIns/notifications";
import { reconcileReminders } from "../../hooks/reminders/reconcileReminders";
import { queryDay } from "../../storage/diary/queries";
import { toDateString } from "../../utils/dates/dates";
import {
  createTestClock,
  exportText,
  openSeededStorage,
  openStorage,
  saveDay
} from "../storage/support/storageHarness";

describe("an entry saved on 9 March in Auckland, while it is 8 March in Los Angeles", () => {
  const now = new Date("2026-03-08T21:00:00Z");

  async function saveAndTravel() {
    setTimeZone("Pacific/Auckland");
    const storage = await openStorage();
    await saveDay(storage.diary, toDateString(now), { savedAt: now.toISOString() });
    setTimeZone("America/Los_Angeles");
    return openStorage(storage);
  }

  test("opens on 9 March in Los Angeles", async () => {
    const { diary } = await saveAndTravel();
    expect(toDateString(now)).toBe("2026-03-08");
    expect((await queryDay(diary, "2026-03-09")).entry.text).toBe("Line of 2026-03-09");
  });

  test("keeps its date in a backup made in Los Angeles", async () => {
    const { diary } = await saveAndTravel();
    expect(JSON.parse(await exportText(diary)).entries).toMatchObject([{ date: "2026-03-09" }]);
  });
});

describe("reminders", () => {
  async function scheduleIn(timeZone, now, reminderTime = "21:00") {
    setTimeZone(timeZone);
    const settings = { reminderOn: true, reminderTime };
    const storage = await openSeededStorage({ settings }, { clock: createTestClock(now) });
    const services = { ...storage, notifications: createFakeNotifications() };
    await reconcileReminders(services);
    return services;
  }

  const getTriggerTime = ({ notifications }, date) =>
    new Date(notifications.pending.get(date).timestamp).toISOString();

  test("move to 21:00 in a new time zone", async () => {
    const services = await scheduleIn("Europe/Berlin", "2026-01-10T12:00:00Z");
    setTimeZone("America/New_York");
    await reconcileReminders(services);
    expect(getTriggerTime(services, "2026-01-10")).toBe("2026-01-11T02:00:00.000Z");
  });

  test("drop the date that a flight across the date line skips", async () => {
    const services = await scheduleIn("Pacific/Pago_Pago", "2026-01-10T23:00:00Z");
    setTimeZone("Pacific/Kiritimati");
    await reconcileReminders(services);
    expect([...services.notifications.pending.keys()].sort()[0]).toBe("2026-01-11");
  });

  test("stay at 21:00 across the end of DST", async () => {
    const services = await scheduleIn("Europe/Berlin", "2025-10-20T12:00:00Z");
    expect(["2025-10-25", "2025-10-26"].map((date) => getTriggerTime(services, date))).toEqual([
      "2025-10-25T19:00:00.000Z",
      "2025-10-26T20:00:00.000Z"
    ]);
  });

  test("fire an hour later on the date whose midnight DST skips", async () => {
    const services = await scheduleIn("America/Santiago", "2026-09-01T12:00:00Z", "00:30");
    expect(getTriggerTime(services, "2026-09-06")).toBe("2026-09-06T04:30:00.000Z");
  });
});
