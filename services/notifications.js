import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType
} from "@notifee/react-native";
import { Platform } from "react-native";
import { LIGHT_COLORS } from "../constants/colors";

const CHANNEL = {
  id: "reminder",
  importance: AndroidImportance.DEFAULT,
  sound: "default"
};

const pressListeners = new Set();
const undeliveredDates = [];
const handledPressKeys = new Set();
let hasRestoredAlarms = false;
let channelName = "Pencilday";

const createChannel = () => notifee.createChannel({ ...CHANNEL, name: channelName });

// A notification's id is its date, so scheduling a date again replaces the earlier trigger.
const isReminder = (notification) => /^\d{4}-\d{2}-\d{2}$/.test(notification?.id);

function deliverPresses() {
  while (pressListeners.size > 0 && undeliveredDates.length > 0) {
    const date = undeliveredDates.shift();
    pressListeners.forEach((listener) => listener(date));
  }
}

// The press that launches the app can arrive both as an event and as the initial notification.
function handlePress(notification) {
  if (!isReminder(notification)) return;
  const pressKey = `${notification.id} ${notification.data.timestamp}`;
  if (handledPressKeys.has(pressKey)) return;
  handledPressKeys.add(pressKey);
  undeliveredDates.push(notification.id);
  deliverPresses();
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

/**
 * Starts collecting presses for `subscribeToPress`. Call once at module scope of the entry point:
 * Android delivers background events to a headless task, in which no component is mounted.
 */
export async function registerNotificationHandler() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  const initial = await notifee.getInitialNotification();
  // Without `pressAction` it is an old launch intent, which Android replays from the recents screen.
  if (initial?.pressAction) handlePress(initial.notification);
}

async function isAuthorized({ authorizationStatus }) {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  // Android users can block the channel while the app's permission stays granted.
  return !(await notifee.isChannelBlocked(CHANNEL.id));
}

async function schedule({ date, timestamp, body }) {
  // A restored system backup has the app's settings but not its channel.
  await createChannel();
  await notifee.createTriggerNotification(
    {
      id: date,
      body,
      data: { timestamp: String(timestamp) },
      ios: { sound: "default" },
      android: {
        channelId: CHANNEL.id,
        smallIcon: "notification_icon",
        color: LIGHT_COLORS.primary,
        // Without a press action, a press does not open the app.
        pressAction: { id: "default" }
      }
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Exact alarm types schedule nothing without a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
    }
  );
}

// Notifee's database keeps listing triggers whose alarms Android has dropped: after a force stop,
// and on a new phone after a system restore. Both start a new process, so once is enough.
async function restoreAlarms(triggers) {
  for (const { notification, trigger } of triggers) {
    if (trigger.timestamp <= Date.now()) continue;
    await schedule({
      date: notification.id,
      timestamp: trigger.timestamp,
      body: notification.body
    });
  }
  hasRestoredAlarms = true;
}

export const notifications = {
  /** Sets the name under which Android's settings list the reminders that are scheduled next. */
  setChannelName(name) {
    channelName = name;
  },

  async hasPermission() {
    return isAuthorized(await notifee.getNotificationSettings());
  },

  async requestPermission() {
    await createChannel();
    return isAuthorized(await notifee.requestPermission({ badge: false, carPlay: false }));
  },

  async listScheduled() {
    const allTriggers = await notifee.getTriggerNotifications();
    const triggers = allTriggers.filter(({ notification }) => isReminder(notification));
    if (Platform.OS === "android" && !hasRestoredAlarms) await restoreAlarms(triggers);
    return triggers.map(({ notification, trigger }) => ({
      date: notification.id,
      timestamp: trigger.timestamp,
      body: notification.body
    }));
  },

  /** Replaces the trigger of `date`. Rejects if `timestamp` is not in the future. */
  schedule,

  /** Removes the pending trigger and the displayed notification of `date`. */
  cancel: (date) => notifee.cancelNotification(date),

  async listDisplayed() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.filter(isReminder).map(({ id }) => id);
  },

  /** Calls `listener(date)` once for each press, including those from before the subscription. */
  subscribeToPress(listener) {
    pressListeners.add(listener);
    deliverPresses();
    return () => {
      pressListeners.delete(listener);
    };
  }
};
