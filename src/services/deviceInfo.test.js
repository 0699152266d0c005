import { getInstanceIdSync, getUniqueId, getUniqueIdSync } from 'react-native-device-info';
import { createDeviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '42',
  getInstanceIdSync: jest.fn(),
  getUniqueId: jest.fn(),
  getUniqueIdSync: jest.fn(),
  getVersion: () => '1.2.0',
}));

afterEach(() => jest.restoreAllMocks());

test('the app version includes the build number', () => {
  expect(createDeviceInfo().getAppVersion()).toBe('1.2.0 (42)');
});

test("the locale is the device's", () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale: 'pl-PL' });

  expect(createDeviceInfo().getLocale()).toBe('pl-PL');
});

test.each([
  ['Android', '3f0c9a52-7d1e-4b8a-9c55-0e6f2a41c0d7', '3f0c9a52-7d1e-4b8a-9c55-0e6f2a41c0d7'],
  ['iOS', 'unknown', null],
])('the install id for what %s reports, "%s", is %s', (_, instanceId, expected) => {
  getInstanceIdSync.mockReturnValue(instanceId);

  expect(createDeviceInfo().getInstallId()).toBe(expected);
});

test('the id that survives a reinstall is never read', () => {
  createDeviceInfo().getInstallId();

  expect([...getUniqueId.mock.calls, ...getUniqueIdSync.mock.calls]).toEqual([]);
});
