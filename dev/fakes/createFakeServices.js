import { createFakeAppearance } from './fakeAppearance';
import { createFakeAppState } from './fakeAppState';
import { createFakeCamera } from './fakeCamera';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeCrypto } from './fakeCrypto';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeLinking } from './fakeLinking';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeShare } from './fakeShare';
import { createFakeStorage } from './fakeStorage';

/**
 * The same services as `createNativeServices`, each with controls for tests and the preview.
 * `fileEntries` and `storageEntries` are the Maps that hold the phone's disk.
 */
export function createFakeServices({
  feedUrl,
  seed,
  nowMs,
  timeZone = 'Europe/Warsaw',
  locale = 'en-GB',
  fileEntries,
  storageEntries,
}) {
  const clock = createFakeClock({ nowMs, timeZone });

  return {
    feedUrl,
    seed,
    appearance: createFakeAppearance(),
    appState: createFakeAppState(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    clock,
    crypto: createFakeCrypto(),
    deviceInfo: createFakeDeviceInfo({ locale }),
    fileSystem: createFakeFileSystem(fileEntries),
    linking: createFakeLinking(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications({ clock }),
    share: createFakeShare(),
    storage: createFakeStorage(storageEntries),
  };
}
