import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { findSelectedTab, getStore, openTab, pressButton, waitForTabs } from '../helpers/launchApp';
import { createTestFeed, TEST_FESTIVAL } from '../helpers/testFeed';
import { createTestPhone, saveRecords } from '../helpers/testPhone';

/* Runs the phone's entry point with the real services. Only libraries with native code are mocks. */

jest.mock('@dr.pogodin/react-native-fs', () => require('../helpers/libraryMocks/reactNativeFs'));
jest.mock('@notifee/react-native', () => require('../helpers/libraryMocks/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-geolocation-service', () => ({ PositionError: {} }));
jest.mock('react-native-quick-base64', () => require('../helpers/libraryMocks/quickBase64'));
jest.mock('react-native-quick-crypto', () => require('../helpers/libraryMocks/quickCrypto'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

// One day and a far-future date, so that the test holds on any date and beside any bundled seed.
const FEED = createTestFeed({
  festival: { ...TEST_FESTIVAL, days: [] },
  updatedAt: '2999-01-01T00:00:00Z',
});

/** Runs index.js with `feedUrl` as its build setting, and returns what it registers. */
function loadEntryPoint(feedUrl) {
  jest.doMock('../../src/config', () => ({ FEED_URL: feedUrl }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  require('../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  return { appName, Root: getRoot() };
}

async function mountRoot(Root) {
  // The app runs against a real HTTP server and real files, so its updates arrive outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<Root />);
  await waitForTabs();
}

test('index.js syncs, opens every tab, and keeps content and a star for an offline launch', async () => {
  const { server } = await createTestPhone({ feed: FEED });
  const { appName, Root } = loadEntryPoint(server.url);
  expect(appName).toBe('Stagehop');

  await mountRoot(Root);
  expect(await exists(`${DocumentDirectoryPath}/content/manifests/1.json`)).toBe(true);
  await pressButton('Star Neon Orchard');
  for (const tabName of ['Map', 'Game', 'Info']) {
    await openTab(tabName);
    expect(await findSelectedTab(tabName)).toBeVisible();
  }
  await saveRecords(getStore());
  screen.unmount();

  NetInfo.fetch.mockResolvedValue({ type: 'none', isConnected: false });
  await mountRoot(Root);

  expect(await screen.findByRole('button', { name: 'Unstar Neon Orchard' })).toBeVisible();
  expect(screen.getByText(/^Offline · updated/)).toBeVisible();
});
