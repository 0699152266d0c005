import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

// The library's enums with mocks of its methods. Importing it requires its native module.
jest.mock('@notifee/react-native', () => {
  const { NativeModules } = require('react-native');
  NativeModules.NotifeeApiModule = { addListener: jest.fn(), removeListeners: jest.fn() };
  const library = jest.requireActual('@notifee/react-native');
  for (const [name, value] of Object.entries(library.default)) {
    if (typeof value === 'function') {
      library.default[name] = jest.fn();
    }
  }
  return library;
});

const NOTIFICATION = {
  id: 'reminder:neon',
  title: 'Neon Orchard',
  body: 'Starts at 21:00 · Main Stage',
  triggerMs: 1_810_000_000_000,
  data: { eventId: 'neon' },
};

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('settings', () => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('status %s gives isAllowed %s', async (statusName, isAllowed) => {
    mockSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await createNotifications().getSettings()).toMatchObject({ isAllowed });
  });

  test('requesting permission resolves to the answer', async () => {
    const answer = { authorizationStatus: AuthorizationStatus.DENIED, android: {} };
    notifee.requestPermission.mockResolvedValueOnce(answer);

    expect(await createNotifications().requestPermission()).toMatchObject({ isAllowed: false });
  });

  test('a blocked channel is not allowed', async () => {
    mockSettings({});
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createNotifications().getSettings()).toMatchObject({ isAllowed: false });
  });

  test.each([
    ['DISABLED', false],
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
  ])('alarm setting %s gives canScheduleExactly %s', async (settingName, canScheduleExactly) => {
    mockSettings({ alarm: AndroidNotificationSetting[settingName] });

    expect(await createNotifications().getSettings()).toMatchObject({ canScheduleExactly });
  });
});

describe('sending', () => {
  test('the channel shows a banner with sound', async () => {
    await createNotifications().createChannel('Event reminders');

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'Event reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('isExact %s uses the alarm type %s', async (isExact, typeName) => {
    await createNotifications().schedule(NOTIFICATION, { isExact });

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_810_000_000_000,
      alarmManager: { type: AlarmType[typeName] },
    });
  });

  test('a notification has the channel, icon, press action and sound', async () => {
    await createNotifications().schedule(NOTIFICATION, { isExact: true });

    expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
      id: 'reminder:neon',
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  });

  test('markup in a title stays text', async () => {
    await createNotifications().display({ ...NOTIFICATION, title: '<b>R&B' });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
      Platform.select({ ios: '<b>R&B', android: '&#60;b&#62;R&#38;B' }),
    );
  });
});

describe('presses', () => {
  async function displayNotification() {
    const notifications = createNotifications();
    await notifications.display(NOTIFICATION);
    const [notification] = notifee.displayNotification.mock.lastCall;
    const listener = jest.fn();

    return {
      notification,
      listener,
      subscribe: async () => notifications.subscribeToPresses(listener),
      sendEvent: (source, type) =>
        notifee[source].mock.lastCall[0]({ type, detail: { notification } }),
    };
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a press from %s reaches the listener',
    async source => {
      const { listener, subscribe, sendEvent } = await displayNotification();
      await subscribe();

      await sendEvent(source, EventType.PRESS);

      expect(listener.mock.calls).toEqual([[{ eventId: 'neon' }]]);
    },
  );

  test('a delivery is not a press', async () => {
    const { listener, subscribe, sendEvent } = await displayNotification();
    await subscribe();

    await sendEvent('onForegroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a press before subscribing arrives once, although it is also the initial one', async () => {
    const { notification, listener, subscribe, sendEvent } = await displayNotification();
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await sendEvent('onBackgroundEvent', EventType.PRESS);

    await subscribe();
    await subscribe();

    expect(listener.mock.calls).toEqual([[{ eventId: 'neon' }]]);
  });

  test('the initial notification is a press on Android only', async () => {
    const { notification, listener, subscribe } = await displayNotification();
    notifee.getInitialNotification.mockResolvedValue({ notification });

    await subscribe();

    expect(listener).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});
