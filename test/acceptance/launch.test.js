import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/durations';
import { FAULTS } from '../fakeFeedServer';
import {
  advanceClock,
  getStore,
  launchApp,
  openTab,
  pressButton,
  pullToRefresh,
  renderApp,
  restartApp,
  waitForTabs,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import { createFeedVersion, waitUntil } from '../helpers/syncedPhone';
import { TEST_FESTIVAL, toFestivalMs } from '../helpers/testFeed';
import { createGameFeed } from '../helpers/testGame';
import { createTestPhone, saveRecords } from '../helpers/testPhone';

const VERSIONS = { seed: createFeedVersion(1), feed: createFeedVersion(2) };
const READ_FAILED_TEXT = /^Your stars and points couldn’t be opened/;
const WRITE_FAILED_TEXT = /^Your latest changes aren’t saved/;

describe('the first launch', () => {
  async function launchWithSuspendedRequest(fileNamePattern) {
    const phone = await createTestPhone(VERSIONS);
    const suspendedRequests = phone.server.suspendRequests(fileNamePattern);
    renderApp(phone.services);
    await waitUntil(() => suspendedRequests.length === 1);
    return { ...phone, request: suspendedRequests[0] };
  }

  test('says that it is checking until the manifest arrives', async () => {
    await launchWithSuspendedRequest(/manifest/);

    expect(await screen.findByText('Checking for updates…')).toBeVisible();
  });

  test('shows the share of files that are done', async () => {
    await launchWithSuspendedRequest(/events/);

    expect(
      await screen.findByRole('progressbar', {
        name: 'Downloading the programme…',
        value: { now: 67 },
      }),
    ).toBeVisible();
  });

  test('leads to the updated schedule', async () => {
    const { request } = await launchWithSuspendedRequest(/events/);

    request.sendFile();

    expect(await screen.findByText('Act 2')).toBeVisible();
  });

  test('can be skipped, and the sync continues', async () => {
    const { request } = await launchWithSuspendedRequest(/events/);

    await pressButton('Skip');
    expect(await screen.findByText('Act 1')).toBeVisible();

    request.sendFile();
    expect(await screen.findByText('Act 2')).toBeVisible();
  });

  test('leads to the seed and the Offline badge after a timeout', async () => {
    const phone = await launchWithSuspendedRequest(/manifest/);

    await advanceClock(phone, 10_000);

    expect(await screen.findByText('Act 1')).toBeVisible();
    expect(screen.getByText('Offline · updated 09:30')).toBeVisible();
  });
});

describe('a later launch', () => {
  test('shows the stored schedule while the feed does not answer', async () => {
    const phone = await launchApp(VERSIONS);
    phone.server.setFault(FAULTS.noResponse());

    await restartApp(phone);

    expect(await screen.findByText('Act 2')).toBeVisible();
    expect(screen.queryByText('Skip')).toBeNull();
  });

  test('shows a progress bar over the schedule during a download', async () => {
    const phone = await launchApp(VERSIONS);
    phone.publish(createFeedVersion(3));
    phone.server.setFault(FAULTS.noResponse(), /events/);

    await restartApp(phone);

    expect(await screen.findByRole('progressbar', { name: 'Updating' })).toBeVisible();
    expect(screen.getByText('Act 2')).toBeVisible();
  });
});

describe('the Offline badge', () => {
  const setIsConnected = ({ services }, value) =>
    act(async () => services.network.setIsConnected(value));

  test('shows the time of the last sync while there is no network', async () => {
    const phone = await launchApp();
    await advanceClock(phone, 2 * MINUTE_MS);

    await setIsConnected(phone, false);

    expect(await screen.findByText('Offline · updated 20:15')).toBeVisible();
  });

  test('adds the date when the last sync was not today', async () => {
    const phone = await launchApp();
    await setIsConnected(phone, false);
    phone.services.clock.setTime(toFestivalMs('2027-05-22 00:10'));

    await restartApp(phone);

    expect(await screen.findByText('Offline · updated 21 May 20:15')).toBeVisible();
  });

  test('stays from a failed sync until a refresh succeeds', async () => {
    const { server } = await launchApp();
    server.setFault(FAULTS.status(500));
    await pullToRefresh();
    expect(await screen.findByText('Offline · updated 20:15')).toBeVisible();

    server.clearFault();
    await pullToRefresh();

    await waitUntilTextIsGone(/^Offline/);
  });

  test.each([
    ['Map', []],
    ['Map', ['Search places']],
    ['Schedule', [/^Neon Orchard/]],
    ['Schedule', ['Search']],
    ['Game', []],
    ['Game', ['Scan']],
    ['Game', [/^My claims/]],
    ['Game', ['All prizes']],
    ['Info', []],
    ['Info', [/^Settings/]],
  ])('shows once on the %s tab after pressing %p', async (tabName, buttonNames) => {
    const feed = createGameFeed({
      places: [{ id: 'bar', name: 'Bar', category: 'food', x: 0, y: 0 }],
    });
    await launchApp({ feed, isConnected: false });

    await openTab(tabName);
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(await screen.findByText('Offline · updated 09:30')).toBeVisible();
  });
});

describe('the storage banner', () => {
  test('reports a failed read until a retry succeeds', async () => {
    const { services } = await createTestPhone();
    services.storage.readError = new Error('Database is locked');
    renderApp(services);
    expect(await screen.findByText(READ_FAILED_TEXT)).toBeVisible();

    services.storage.readError = null;
    await pressButton(/Try again/);

    await waitUntilTextIsGone(READ_FAILED_TEXT);
  });

  test('reports a failed write until a retry succeeds', async () => {
    const { services } = await createTestPhone();
    services.storage.writeError = new Error('Disk is full');
    renderApp(services);
    await waitForTabs();
    await saveRecords(getStore());
    expect(await screen.findByText(WRITE_FAILED_TEXT)).toBeVisible();

    services.storage.writeError = null;
    await pressButton(/Try again/);

    await waitUntilTextIsGone(WRITE_FAILED_TEXT);
  });
});

describe('the error screen', () => {
  afterEach(() => jest.restoreAllMocks());

  test('follows a failed launch, and "Try again" launches anew', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const { services } = await createTestPhone();
    jest.spyOn(services.crypto, 'createUuid').mockImplementationOnce(() => {
      throw new Error('No random source');
    });
    renderApp(services);
    expect(await screen.findByText('Something went wrong')).toBeVisible();

    await pressButton('Try again');

    expect(await screen.findByText('Neon Orchard')).toBeVisible();
  });

  test('ends when a sync replaces the content that crashed a screen', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    // The seed is not validated, so it can hold a name that cannot be rendered.
    const seed = createFeedVersion(1, { festival: { ...TEST_FESTIVAL, name: {} } });
    const { services, server } = await createTestPhone({ ...VERSIONS, seed });
    const suspendedRequests = server.suspendRequests(/manifest/);
    renderApp(services);
    expect(await screen.findByText('Something went wrong')).toBeVisible();

    await waitUntil(() => suspendedRequests.length === 1);
    suspendedRequests[0].sendFile();

    expect(await screen.findByText('Act 2')).toBeVisible();
  });
});
