import { createFakeNotifications } from "../../dev/standIns/notifications";
import { reconcileReminders } from "../../hooks/reminders/reconcileReminders";
import { createTestClock, openSeededStorage, saveDay } from "../storage/support/storageHarness";

const TODAY = "2026-10-22";

/** Schedules the reminders at the local time `now`. */
async function scheduleReminders(now = `${TODAY}T18:00`) {
  const clock = createTestClock(now);
  const storage = await openSeededStorage({ settings: { reminderOn: true } }, { clock });
  const services = { ...storage, notifications: createFakeNotifications() };
  await reconcileReminders(services);
  return services;
}

const listPendingDates = ({ notifications }) => [...notifications.pending.keys()].sort();

test.each(["2026-03-01", "2026-08-20", "2026-10-01"])(
  "the 45 reminders from %s, across a DST change, are at 21:00 on their own date",
  async (firstDate) => {
    const triggers = [...(await scheduleReminders(`${firstDate}T08:00`)).notifications.pending];
    expect(triggers).toHaveLength(45);
    for (const [date, { timestamp }] of triggers) {
      expect(timestamp).toBe(Date.parse(`${date}T21:00`));
    }
  }
);

test("after the reminder time, the first reminder is tomorrow's", async () => {
  expect(listPendingDates(await scheduleReminders(`${TODAY}T21:01`))[0]).toBe("2026-10-23");
});

test("saving today cancels tonight's reminder", async () => {
  const services = await scheduleReminders();
  await saveDay(services.diary, TODAY);
  await reconcileReminders(services);
  expect(listPendingDates(services)[0]).toBe("2026-10-23");
});

test("deleting today's entry at 18:00 schedules tonight's reminder again", async () => {
  const services = await scheduleReminders();
  await saveDay(services.diary, TODAY);
  await reconcileReminders(services);
  await services.diary.deleteEntry(TODAY);
  await reconcileReminders(services);
  expect(listPendingDates(services)[0]).toBe(TODAY);
});

test("a new reminder time replaces the triggers", async () => {
  const services = await scheduleReminders();
  await services.diary.updateSettings({ reminderTime: "19:30" });
  await reconcileReminders(services);
  expect(services.notifications.pending.get(TODAY).timestamp).toBe(Date.parse(`${TODAY}T19:30`));
});

test("triggers that are correct are not scheduled again", async () => {
  const services = await scheduleReminders();
  const schedule = jest.spyOn(services.notifications, "schedule");
  await reconcileReminders(services);
  expect(schedule).not.toHaveBeenCalled();
});

test("only the displayed notification whose day has an entry is dismissed", async () => {
  const services = await scheduleReminders();
  services.notifications.displayed = new Set(["2026-10-20", "2026-10-21"]);
  await saveDay(services.diary, "2026-10-21");
  await reconcileReminders(services);
  expect([...services.notifications.displayed]).toEqual(["2026-10-20"]);
});

test("turning the reminder off cancels every trigger", async () => {
  const services = await scheduleReminders();
  await services.diary.updateSettings({ reminderOn: false });
  await reconcileReminders(services);
  expect(listPendingDates(services)).toEqual([]);
});

test("revoked permission turns the reminder off and marks it blocked", async () => {
  const services = await scheduleReminders();
  services.notifications.isPermitted = false;
  await reconcileReminders(services);
  expect(services.diary.getState()).toMatchObject({
    settings: { reminderOn: false },
    deviceState: { isReminderBlocked: true }
  });
});
