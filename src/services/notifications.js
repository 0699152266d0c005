import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

/** Notifee renders titles and bodies as HTML on Android. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;
}

function toNotifeeNotification({ id, title, body, triggerMs, data }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...data, deliveryId: `${id}@${triggerMs}` },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  };
}

async function toSettings({ authorizationStatus, android }) {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return {
    isAllowed: isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)),
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Starts to collect presses, and returns `subscribeToPresses`. */
function observePresses() {
  const handledDeliveryIds = new Set();
  let activeListener = null;
  let queuedData = null;

  // Depending on its version, Android reports a press as an event, as the initial notification or as both.
  function handlePress({ data: { deliveryId, ...data } }) {
    if (handledDeliveryIds.has(deliveryId)) {
      return;
    }
    handledDeliveryIds.add(deliveryId);
    if (activeListener) {
      activeListener(data);
    } else {
      queuedData = data;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    activeListener = listener;
    if (queuedData) {
      listener(queuedData);
      queuedData = null;
    }
    // iOS sends the press that launched the app as an event.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(press => press && handlePress(press.notification));
    }
    return () => {
      activeListener = null;
    };
  };
}

/**
 * A notification is `{id, title, body, triggerMs, data}`, where the values of `data` are strings.
 * Call this at start-up: Notifee needs its background handler before any component mounts.
 */
export function createNotifications() {
  return {
    /** Both resolve to `{isAllowed, canScheduleExactly}`. */
    getSettings: () => notifee.getNotificationSettings().then(toSettings),
    requestPermission: () => notifee.requestPermission({ badge: false }).then(toSettings),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    /** Creates or renames the Android channel. Call it before `schedule` and `display`. */
    createChannel: name =>
      notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),

    /**
     * Replaces the pending notification of the same id. Rejects if `triggerMs` is past. Android
     * silently schedules nothing if `isExact` is true while `canScheduleExactly` is false.
     */
    async schedule(notification, { isExact }) {
      const type = isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerMs,
        alarmManager: { type },
      });
    },

    async display(notification) {
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    getPendingIds: () => notifee.getTriggerNotificationIds(),

    /** Both remove pending and displayed notifications. */
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),

    /**
     * Calls `listener(data)` once per press, also for the press that launched the app. Takes one
     * listener and returns the function that unsubscribes.
     */
    subscribeToPresses: observePresses(),
  };
}
