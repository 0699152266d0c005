/* A mock of @notifee/react-native on a phone that has not been asked for permission yet. */

export const AuthorizationStatus = { NOT_DETERMINED: -1, AUTHORIZED: 1 };
export const AndroidNotificationSetting = { DISABLED: 0, ENABLED: 1 };

export default {
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  }),
  getTriggerNotificationIds: async () => [],
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
};
