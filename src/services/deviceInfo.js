import { getBuildNumber, getInstanceIdSync, getVersion } from 'react-native-device-info';

export function createDeviceInfo() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();

  return {
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
    getLocale: () => locale,

    /** Random per install on Android, null on iOS. getUniqueId would survive a reinstall. */
    getInstallId() {
      const instanceId = getInstanceIdSync();
      return instanceId === 'unknown' ? null : instanceId;
    },
  };
}
