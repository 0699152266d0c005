import { createListenerSet } from './createListenerSet';

const MAX_PENDING_COUNT = 50;

/**
 * Delivers notifications by the fake clock, with the strictest behaviour of either platform.
 * `isAllowed` is null until the prompt, which answers with `promptAnswer`. `deliveryDelayMs` acts as
 * an inexact alarm. Set `scheduleError` to make `schedule` reject with it.
 */
export function createFakeNotifications({ clock }) {
  const pendingById = new Map();
  const displayedById = new Map();
  const displayListeners = createListenerSet();
  let pressListener = null;
  let queuedData = null;

  function removePending(id) {
    pendingById.get(id)?.cancelTimer();
    pendingById.delete(id);
  }

  function removeNotification(id) {
    removePending(id);
    displayedById.delete(id);
    displayListeners.emit();
  }

  function deliver(notification) {
    if (notifications.isAllowed && notifications.channelName) {
      notifications.delivered.push({ ...notification, deliveredMs: clock.now() });
      displayedById.set(notification.id, notification);
      displayListeners.emit();
    }
  }

  const notifications = {
    isAllowed: null,
    promptAnswer: true,
    promptCount: 0,
    canScheduleExactly: true,
    alarmSettingsOpenCount: 0,
    channelName: null,
    deliveryDelayMs: 0,
    scheduleError: null,
    /** Every delivery so far, with its `deliveredMs`. */
    delivered: [],

    getSettings: async () => ({
      isAllowed: notifications.isAllowed === true,
      canScheduleExactly: notifications.canScheduleExactly,
    }),

    requestPermission() {
      if (notifications.isAllowed === null) {
        notifications.promptCount += 1;
        notifications.isAllowed = notifications.promptAnswer;
      }
      return notifications.getSettings();
    },

    async openAlarmSettings() {
      notifications.alarmSettingsOpenCount += 1;
    },

    async createChannel(name) {
      notifications.channelName = name;
    },

    async schedule(notification, { isExact }) {
      const { id, triggerMs } = notification;
      if (notifications.scheduleError) {
        throw notifications.scheduleError;
      }
      if (triggerMs <= clock.now()) {
        throw new Error(`triggerMs must be after ${clock.now()}, received ${triggerMs}`);
      }
      removePending(id);
      if (pendingById.size >= MAX_PENDING_COUNT) {
        throw new Error(`Cannot schedule "${id}": ${MAX_PENDING_COUNT} notifications are pending`);
      }
      if (isExact && !notifications.canScheduleExactly) {
        return;
      }
      const delayMs = triggerMs + notifications.deliveryDelayMs - clock.now();
      const cancelTimer = clock.schedule(() => {
        pendingById.delete(id);
        deliver(notification);
      }, delayMs);
      pendingById.set(id, { notification, cancelTimer });
    },

    display: async notification => deliver(notification),
    getPendingIds: async () => [...pendingById.keys()],
    cancel: async id => removeNotification(id),

    async cancelAll() {
      [...pendingById.keys(), ...displayedById.keys()].forEach(removeNotification);
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      if (queuedData) {
        listener(queuedData);
        queuedData = null;
      }
      return () => {
        pressListener = null;
      };
    },

    /** The pending notifications, soonest first. */
    getPending: () =>
      [...pendingById.values()]
        .map(({ notification }) => notification)
        .sort((a, b) => a.triggerMs - b.triggerMs),

    getDisplayed: () => [...displayedById.values()],
    subscribeToDisplayed: displayListeners.subscribe,

    dismiss(id) {
      displayedById.delete(id);
      displayListeners.emit();
    },

    /** Taps a displayed notification. While the app is closed, the press waits for its listener. */
    press(id) {
      const { data } = displayedById.get(id);
      notifications.dismiss(id);
      if (pressListener) {
        pressListener(data);
      } else {
        queuedData = data;
      }
    },
  };
  return notifications;
}
