import { REMINDER_DAY_COUNT } from "../../constants/limits";
import { shiftDate } from "../../utils/dates/dates";
import { fromLocalTime, getToday } from "../../utils/dates/localTime";

/** Returns a Map from date to timestamp for each reminder that should be pending now. */
async function listExpectedReminders(diary, time, clock) {
  const today = getToday(clock);
  const timeZone = clock.getTimeZone();
  const dates = Array.from({ length: REMINDER_DAY_COUNT }, (_, days) => shiftDate(today, { days }));
  const recordedDates = (await diary.readEntries(dates)).map((entry) => entry.date);
  return new Map(
    dates
      .filter((date) => !recordedDates.includes(date))
      .map((date) => [date, fromLocalTime({ date, time }, timeZone).getTime()])
      .filter(([, timestamp]) => timestamp > clock.now().getTime())
  );
}

/** Turns the reminder off if permission was revoked, and clears that state once it is granted. */
async function reconcilePermission(diary, notifications) {
  const { settings, deviceState } = diary.getState();
  if (!settings.reminderOn && !deviceState.isReminderBlocked) return;

  const isReminderBlocked = !(await notifications.hasPermission());
  const isStateCurrent = isReminderBlocked ? !settings.reminderOn : !deviceState.isReminderBlocked;
  if (isStateCurrent) return;
  await diary.updateState(() => ({
    settings: isReminderBlocked ? { reminderOn: false } : {},
    deviceState: { isReminderBlocked }
  }));
}

/** Makes the pending and displayed notifications match the settings and the entries. */
export async function reconcileReminders({ diary, notifications, clock, body, channelName }) {
  notifications.setChannelName(channelName);
  await reconcilePermission(diary, notifications);

  const { reminderOn, reminderTime } = diary.getState().settings;
  const expected = reminderOn ? await listExpectedReminders(diary, reminderTime, clock) : new Map();
  const scheduled = new Map(
    (await notifications.listScheduled()).map((trigger) => [trigger.date, trigger])
  );
  const displayedDates = await notifications.listDisplayed();
  const datesToDismiss = reminderOn
    ? (await diary.readEntries(displayedDates)).map((entry) => entry.date)
    : displayedDates;

  for (const date of new Set([...scheduled.keys(), ...datesToDismiss])) {
    if (!expected.has(date)) await notifications.cancel(date);
  }
  for (const [date, timestamp] of expected) {
    const trigger = scheduled.get(date);
    const isCurrent = trigger?.timestamp === timestamp && trigger.body === body;
    if (!isCurrent) {
      await notifications.schedule({ date, timestamp, body });
    }
  }
}
