/** Records what was opened. With `canOpenUrls` false it acts as a device without a matching app. */
export function createFakeLinking() {
  const linking = {
    canOpenUrls: true,
    openedUrls: [],
    settingsOpenCount: 0,

    async openUrl(url) {
      if (!linking.canOpenUrls) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      linking.openedUrls.push(url);
    },

    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };
  return linking;
}
