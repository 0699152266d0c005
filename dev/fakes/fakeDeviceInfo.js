export function createFakeDeviceInfo({ locale }) {
  return {
    getAppVersion: () => '1.0.0 (1)',
    getLocale: () => locale,
    getInstallId: () => null,
  };
}
