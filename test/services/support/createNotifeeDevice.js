import { startProcess } from "./startProcess";

const NOTIFICATION_EVENT = "app.notifee.notification-event";
const BACKGROUND_EVENT = "app.notifee.notification-event-background";
const EXACT_ALARM_TYPES = [2, 3, 4];
const PRESS = 1;
const DELIVERED = 3;

/**
 * A phone with Notifee 9.1.8's native module, below the library's real JavaScript.
 * Its state outlives a process, as the system's does.
 */
export function createNotifeeDevice(os) {
  const triggers = new Map();
  const armedIds = new Set();
  const displayed = new Map();
  const channelIds = new Set();
  let initialNotification = null;
  let launchIntent = null;
  let emitEvent;

  const device = {
    authorizationStatus: os === "ios" ? -1 : 0,
    grantsPermission: true,
    isChannelBlocked: false,

    /** Starts a process and returns the adapter module. */
    launch() {
      device.install(startProcess(os));
      return require("../../../services/notifications");
    },

    /** Adds the native module to a process's react-native module. */
    install({ AppRegistry, DeviceEventEmitter, NativeModules }) {
      const headlessTasks = new Map();
      jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((name, getTask) => {
        headlessTasks.set(name, getTask);
      });
      NativeModules.NotifeeApiModule = nativeModule;
      emitEvent = (event, isBackground) => {
        if (!isBackground) DeviceEventEmitter.emit(NOTIFICATION_EVENT, event);
        else if (os === "ios") DeviceEventEmitter.emit(BACKGROUND_EVENT, event);
        else headlessTasks.get(NOTIFICATION_EVENT)()(event);
      };
    },

    /** Reaches the time of trigger `id`. Android shows nothing without an alarm and a channel. */
    fireTrigger(id) {
      if (!armedIds.delete(id)) return;
      const { notification } = triggers.get(id);
      triggers.delete(id);
      if (os === "android" && !channelIds.has(notification.android.channelId)) return;
      displayed.set(id, notification);
      emitEvent({ type: DELIVERED, detail: { notification } }, true);
    },

    press(id, { isBackground }) {
      emitEvent(takePressEvent(id), isBackground);
    },

    /** Presses `id` while no process runs. Returns a function that emits the delayed event. */
    pressWhileTerminated(id) {
      const event = takePressEvent(id);
      initialNotification = event.detail;
      if (os === "android") launchIntent = { notification: event.detail.notification };
      return () => emitEvent(event, os === "android");
    },

    /** Android drops the app's alarms; Notifee's database keeps its triggers. */
    forceStop: () => armedIds.clear(),

    /** Android's system backup restores Notifee's database, but neither alarms nor channels. */
    restoreToNewPhone() {
      armedIds.clear();
      channelIds.clear();
    }
  };

  function takePressEvent(id) {
    const notification = displayed.get(id);
    displayed.delete(id);
    if (os === "android" && !notification.android.pressAction?.launchActivity) {
      throw new Error(`Notification ${id} has no launchActivity, so a press does nothing`);
    }
    return { type: PRESS, detail: { notification, pressAction: { id: "default" } } };
  }

  function cancel(id) {
    [triggers, armedIds, displayed].forEach((collection) => collection.delete(id));
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    createChannel: async ({ id }) => channelIds.add(id),
    isChannelBlocked: async () => device.isChannelBlocked,
    getNotificationSettings: async () => ({ authorizationStatus: device.authorizationStatus }),
    async requestPermission() {
      device.authorizationStatus = device.grantsPermission ? 1 : 0;
      return { authorizationStatus: device.authorizationStatus };
    },
    async createTriggerNotification(notification, trigger) {
      triggers.set(notification.id, { notification, trigger });
      // Without SCHEDULE_EXACT_ALARM the trigger is stored and the promise resolves all the same.
      const isRefused = os === "android" && EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      if (!isRefused) armedIds.add(notification.id);
    },
    getTriggerNotifications: async () => [...triggers.values()],
    getDisplayedNotifications: async () =>
      [...displayed].map(([id, notification]) => ({ id, notification })),
    cancelNotification: async (id) => cancel(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach(cancel),
    async getInitialNotification() {
      const result = initialNotification ?? launchIntent;
      initialNotification = null;
      return result;
    }
  };

  return device;
}
