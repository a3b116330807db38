import { createNotifeeDevice } from "./support/createNotifeeDevice";

const DATE = "2026-10-22";
const TIMESTAMP = Date.parse("2026-10-22T21:00:00Z");
const HOUR_MS = 60 * 60 * 1000;
const REMINDER = { date: DATE, timestamp: TIMESTAMP, body: "How was today?" };

let device;
let notifications;

async function launchApp() {
  const adapter = device.launch();
  notifications = adapter.notifications;
  await adapter.registerNotificationHandler();
}

async function displayReminder(reminder = REMINDER) {
  await notifications.schedule(reminder);
  device.fireTrigger(reminder.date);
}

function collectPresses() {
  const dates = [];
  notifications.subscribeToPress((date) => dates.push(date));
  return dates;
}

function setUpDevice(os) {
  beforeEach(async () => {
    jest.useFakeTimers({ now: TIMESTAMP - 3 * HOUR_MS });
    device = createNotifeeDevice(os);
    await launchApp();
  });
}

describe.each(["ios", "android"])("notifications on %s", (os) => {
  setUpDevice(os);

  test("has no permission before the request", async () => {
    expect(await notifications.hasPermission()).toBe(false);
  });

  test.each([true, false])("reports a permission answer of %s", async (isGranted) => {
    device.grantsPermission = isGranted;
    expect(await notifications.requestPermission()).toBe(isGranted);
    expect(await notifications.hasPermission()).toBe(isGranted);
  });

  test("reports a permission that was revoked in system settings", async () => {
    await notifications.requestPermission();
    device.authorizationStatus = 0;
    expect(await notifications.hasPermission()).toBe(false);
  });

  test("displays a scheduled reminder without the exact alarm permission", async () => {
    await displayReminder();
    expect(await notifications.listDisplayed()).toEqual([DATE]);
  });

  test("replaces the trigger of a date that is scheduled again", async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, timestamp: TIMESTAMP + HOUR_MS });
    expect(await notifications.listScheduled()).toEqual([
      { ...REMINDER, timestamp: TIMESTAMP + HOUR_MS }
    ]);
  });

  test("rejects a timestamp in the past", async () => {
    const reminder = { ...REMINDER, timestamp: Date.now() - 1 };
    await expect(notifications.schedule(reminder)).rejects.toThrow("must be in the future");
  });

  test("cancels a pending reminder", async () => {
    await notifications.schedule(REMINDER);
    await notifications.cancel(DATE);
    expect(await notifications.listScheduled()).toEqual([]);
  });

  test("cancels a displayed reminder", async () => {
    await displayReminder();
    await notifications.cancel(DATE);
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("does not report a delivery as a press", async () => {
    const dates = collectPresses();
    await displayReminder();
    expect(dates).toEqual([]);
  });

  test.each([false, true])("delivers a press with isBackground %s", async (isBackground) => {
    const dates = collectPresses();
    await displayReminder();
    device.press(DATE, { isBackground });
    expect(dates).toEqual([DATE]);
  });

  test("delivers the reminder's date when last night's notification is pressed at 00:20", async () => {
    const dates = collectPresses();
    await displayReminder();
    jest.setSystemTime(new Date(2026, 9, 23, 0, 20));
    device.press(DATE, { isBackground: true });
    expect(dates).toEqual([DATE]);
  });

  test("delivers the launching press when its event is lost", async () => {
    await displayReminder();
    device.pressWhileTerminated(DATE);
    await launchApp();
    expect(collectPresses()).toEqual([DATE]);
  });

  test("delivers the launching press once when its event also arrives", async () => {
    await displayReminder();
    const emitPressEvent = device.pressWhileTerminated(DATE);
    await launchApp();
    const dates = collectPresses();
    emitPressEvent();
    expect(dates).toEqual([DATE]);
  });

  test("does not deliver the launching press again at the next launch", async () => {
    await displayReminder();
    device.pressWhileTerminated(DATE);
    await launchApp();
    await launchApp();
    expect(collectPresses()).toEqual([]);
  });

  test("keeps a press without a subscriber for the next subscriber only", async () => {
    const unsubscribe = notifications.subscribeToPress(() => {});
    unsubscribe();
    await displayReminder();
    device.press(DATE, { isBackground: true });
    expect([collectPresses(), collectPresses()]).toEqual([[DATE], []]);
  });

  test("delivers the press of a second reminder for the same date", async () => {
    const dates = collectPresses();
    await displayReminder();
    device.press(DATE, { isBackground: true });
    await displayReminder({ ...REMINDER, timestamp: TIMESTAMP + HOUR_MS });
    device.press(DATE, { isBackground: true });
    expect(dates).toEqual([DATE, DATE]);
  });
});

describe("notifications on Android only", () => {
  setUpDevice("android");

  test("has no permission while the channel is blocked", async () => {
    await notifications.requestPermission();
    device.isChannelBlocked = true;
    expect(await notifications.hasPermission()).toBe(false);
  });

  test.each(["forceStop", "restoreToNewPhone"])(
    "displays a listed reminder after %s",
    async (action) => {
      await notifications.schedule(REMINDER);
      device[action]();
      await launchApp();
      await notifications.listScheduled();
      device.fireTrigger(DATE);
      expect(await notifications.listDisplayed()).toEqual([DATE]);
    }
  );

  test("lists an overdue trigger, so that the caller can cancel it", async () => {
    await notifications.schedule(REMINDER);
    jest.setSystemTime(TIMESTAMP + HOUR_MS);
    await launchApp();
    expect(await notifications.listScheduled()).toEqual([REMINDER]);
  });
});
