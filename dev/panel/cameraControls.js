import { FORGED_STATION_CODE, SAMPLE_STATION_CODES } from '../sampleStationCodes';

export function createCameraControls({ appState, camera }) {
  function scanCode(payload) {
    if (!camera.isRunning) {
      throw new Error('The camera is off. Open Game, then Scan.');
    }
    camera.emitFrame(payload);
  }

  // On a phone the attendee leaves the app to change a permission.
  function setPermission(permission) {
    if (permission === 'denied' && camera.isRunning) {
      throw new Error('Close the scanner first: a phone restarts an app that loses a permission.');
    }
    appState.setIsActive(false);
    camera.permission = permission;
    appState.setIsActive(true);
  }

  return [
    {
      label: 'Scan a station',
      options: Object.entries(SAMPLE_STATION_CODES).map(([name, payload]) => ({
        label: `${name} (${payload})`,
        value: payload,
      })),
      run: scanCode,
    },
    { label: 'Scan a forged code', run: () => scanCode(FORGED_STATION_CODE) },
    { label: 'Deny the camera', run: () => setPermission('denied') },
    { label: 'Allow the camera', run: () => setPermission('granted') },
  ];
}
