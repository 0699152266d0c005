import { act, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  advanceClock,
  getStore,
  openTab,
  pressButton,
  pullToRefresh,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import {
  createMapFeed,
  launchMap,
  tapPin,
  TEST_SITE_MAP,
  waitForMarkerPoint,
} from '../helpers/testMap';
import { saveRecords } from '../helpers/testPhone';

// The center of the plan.
const ON_SITE = { lat: 52.0045, lng: 21.0073, accuracyMeters: 20 };
const OFF_SITE = { lat: 52.1, lng: 21.0073, accuracyMeters: 20 };

async function locateAt(position) {
  const phone = await launchMap();
  phone.services.location.setPosition(position);
  await pressButton('Locate me');
  return phone;
}

async function locateOnSite() {
  const phone = await locateAt(ON_SITE);
  await screen.findByLabelText('Your position');
  return phone;
}

test('check 6: denied location is explained with Open settings and the map stays usable', async () => {
  const { services } = await launchMap();
  services.location.setIsAllowed(false);

  await pressButton('Locate me');

  expect(await screen.findByText('Allow location access')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await pressButton('Not now');
  await waitUntilTextIsGone('Allow location access');
  await tapPin('Food Court, Food and drink');
  expect(await screen.findByRole('heading', { name: 'Food Court' })).toBeVisible();
});

test('the accuracy circle has the radius of the reported accuracy', async () => {
  await locateAt({ ...ON_SITE, accuracyMeters: 100 });
  const circle = await screen.findByTestId('accuracy-circle', { includeHiddenElements: true });

  // 100 m is 88 points once the 1,000 m plan is zoomed to 880 points; the circle's radius is 100.
  await waitFor(() => expect(getAnimatedStyle(circle).transform[2].scale).toBeCloseTo(0.88, 1));
});

test('Open settings opens the app’s settings after a denial', async () => {
  const { services } = await launchMap();
  services.location.setIsAllowed(false);
  await pressButton('Locate me');

  await pressButton('Open settings');

  expect(services.linking.settingsOpenCount).toBe(1);
});

test('disabled location services have their own message and settings page', async () => {
  const { services } = await launchMap();
  services.location.setIsEnabled(false);
  await pressButton('Locate me');
  await screen.findByText('Location is turned off');

  await pressButton('Open settings');

  expect(services.location.systemSettingsOpenCount).toBe(1);
});

test('opening the map requests no permission', async () => {
  const { services } = await launchMap();

  expect(services.location.getWasRequested()).toBe(false);
});

test('a plan without coordinates has no Locate me', async () => {
  await launchMap({ feed: createMapFeed({ sitemap: { ...TEST_SITE_MAP, bounds: null } }) });

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Locate me' })).toBeNull();
});

test('Locate me centers the dot', async () => {
  await locateAt({ ...ON_SITE, lng: 21.00438 });

  await waitForMarkerPoint('Your position', { x: 200, y: 400 });
});

test('the dot follows the attendee without moving the map', async () => {
  const { services } = await locateOnSite();

  await act(async () => services.location.setPosition({ ...ON_SITE, lng: 21.00876 }));

  await waitForMarkerPoint('Your position', { x: 288, y: 400 });
});

test('a position outside the site shows a toast and no dot', async () => {
  await locateAt(OFF_SITE);

  expect(await screen.findByText('You are outside the festival area')).toBeVisible();
  expect(screen.queryByLabelText('Your position')).toBeNull();
});

test('a second press outside the site shows the toast again', async () => {
  const phone = await locateAt(OFF_SITE);
  await screen.findByText('You are outside the festival area');
  await advanceClock(phone, 5000);
  await waitUntilTextIsGone('You are outside the festival area');

  await pressButton('Locate me');

  expect(await screen.findByText('You are outside the festival area')).toBeVisible();
});

describe('without a fix', () => {
  async function timeOut() {
    const phone = await locateAt(null);
    await waitFor(() => expect(phone.services.location.getWatchCount()).toBe(1));
    await advanceClock(phone, 20_000);
    await screen.findByText('Couldn’t find you');
    return phone;
  }

  test('the watch ends after 20 seconds', async () => {
    const { services } = await timeOut();

    expect(services.location.getWatchCount()).toBe(0);
  });

  test('Try again locates the attendee', async () => {
    const { services } = await timeOut();
    services.location.setPosition(ON_SITE);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Your position')).toBeVisible();
  });
});

test('the sheet shows the distance', async () => {
  await locateOnSite();
  await waitForMarkerPoint('Food Court, Food and drink', { x: 112, y: 400 });

  await tapPin('Food Court, Food and drink');

  expect(await screen.findByText('Food and drink · 100 m away')).toBeVisible();
});

test('the list is ordered nearest first', async () => {
  await locateOnSite();

  await pressButton('Search places');

  const rows = await screen.findAllByRole('button', { name: /\d m$/ });
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Food Court, Food and drink, 100 m',
    'First Aid, Medical help, 220 m',
    'Main Stage, Stage, 250 m',
    'Żabia Gate, Entrance or exit, 400 m',
  ]);
});

describe('privacy', () => {
  test('location stops when the tab loses focus and stays off on return', async () => {
    const { services } = await locateOnSite();

    await openTab('Schedule');
    await waitFor(() => expect(services.location.getWatchCount()).toBe(0));
    await openTab('Map');

    expect(services.location.getWatchCount()).toBe(0);
    expect(screen.queryByLabelText('Your position')).toBeNull();
  });

  test('location stops when the app leaves the foreground', async () => {
    const { services } = await locateOnSite();

    await act(async () => services.appState.setIsActive(false));

    expect(services.location.getWatchCount()).toBe(0);
  });

  test('a permission granted after leaving the tab starts no watch', async () => {
    const { services } = await launchMap();
    let answerPrompt;
    services.location.requestPermission = () => new Promise(resolve => (answerPrompt = resolve));
    await pressButton('Locate me');
    await openTab('Schedule');

    await act(async () => answerPrompt('granted'));

    expect(services.location.getWatchCount()).toBe(0);
  });

  test('the position is in no state, stored value, file or request', async () => {
    const fileEntries = new Map();
    const phone = await launchMap({ fileEntries });
    phone.services.location.setPosition(ON_SITE);
    await pressButton('Locate me');
    await screen.findByLabelText('Your position');

    phone.publish(createMapFeed({ version: 2 }));
    await pullToRefresh();
    await saveRecords(getStore());

    const traces = [
      JSON.stringify(getStore().getState()),
      JSON.stringify([...phone.services.storage.entries]),
      [...fileEntries.values()].map(entry => Buffer.from(entry ?? '').toString()).join(),
      JSON.stringify(phone.server.requests),
    ];
    expect(traces.map(trace => trace.length > 100)).toEqual([true, true, true, true]);
    expect(traces.join()).not.toMatch(/52\.0045|21\.0073|accuracy/);
  });
});
