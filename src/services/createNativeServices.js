import { seed } from '../assets/seed';
import { FEED_URL } from '../config';
import { createAppearance } from './appearance';
import { createAppState } from './appState';
import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createCrypto } from './crypto';
import { createDeviceInfo } from './deviceInfo';
import { createFileSystem } from './fileSystem';
import { createLinking } from './linking';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createShare } from './share';
import { createStorage } from './storage';

export function createNativeServices() {
  return {
    feedUrl: FEED_URL,
    seed,
    appearance: createAppearance(),
    appState: createAppState(),
    camera: createCamera(),
    clipboard: createClipboard(),
    clock: createClock(),
    crypto: createCrypto(),
    deviceInfo: createDeviceInfo(),
    fileSystem: createFileSystem(),
    linking: createLinking(),
    location: createLocation(),
    network: createNetwork(),
    notifications: createNotifications(),
    share: createShare(),
    storage: createStorage(),
  };
}
