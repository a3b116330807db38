// Android's limit, which is lower than that of iOS.
const MAX_PENDING_COUNT = 50;

/** Keeps triggers in memory. `tap(date)` simulates a tap, which waits for a subscriber. */
export function createFakeNotifications({ isPermitted = true } = {}) {
  let pressListener = null;
  let tappedDate = null;

  function deliverTap() {
    if (!pressListener || !tappedDate) return;
    pressListener(tappedDate);
    tappedDate = null;
  }

  const notifications = {
    isPermitted,
    pending: new Map(),
    displayed: new Set(),

    setChannelName() {},
    hasPermission: async () => notifications.isPermitted,
    requestPermission: async () => notifications.isPermitted,
    listScheduled: async () => [...notifications.pending.values()],
    listDisplayed: async () => [...notifications.displayed],

    async schedule(trigger) {
      if (notifications.pending.size >= MAX_PENDING_COUNT) {
        throw new Error(`More than ${MAX_PENDING_COUNT} pending triggers`);
      }
      notifications.pending.set(trigger.date, trigger);
    },

    async cancel(date) {
      notifications.pending.delete(date);
      notifications.displayed.delete(date);
    },

    subscribeToPress(listener) {
      pressListener = listener;
      deliverTap();
      return () => {
        pressListener = null;
      };
    },

    tap(date) {
      tappedDate = date;
      deliverTap();
    }
  };
  return notifications;
}
