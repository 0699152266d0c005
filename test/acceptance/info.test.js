import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceClock,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  restartApp,
} from '../helpers/launchApp';
import { createTestFeed, TEST_FESTIVAL, toFestivalTimestamp } from '../helpers/testFeed';
import { createMapFeed, layOutMap, TEST_PLACES } from '../helpers/testMap';

const RULES = {
  id: 'rules',
  kind: 'rules',
  title: 'Rules',
  summary: 'How we behave',
  body: '## Stay safe\n\nNo swimming. See the [full terms](https://example.org/terms).',
};
const CONTACTS = {
  id: 'contacts',
  kind: 'contacts',
  title: 'Contacts',
  contacts: [
    { label: 'Office', phone: '+48 00 555 01 00', email: 'office@example.org' },
    { label: 'Press', email: 'press@example.org' },
  ],
};

async function launchInfo(feedOptions) {
  const phone = await launchApp({
    feed: createTestFeed({ info: [RULES, CONTACTS], ...feedOptions }),
  });
  await openTab('Info');
  return phone;
}

test('the header names the days and the venue', async () => {
  await launchInfo();

  expect(await screen.findByText('20–23 May · Test Park')).toBeVisible();
});

test('a feed without info says that it is not published yet', async () => {
  await launchInfo({ info: null });

  expect(await screen.findByText('Info not published yet')).toBeVisible();
});

describe('the safety shortcuts', () => {
  test.each([
    ['First aid', /^First Aid,/, /^Żabia Gate,/],
    ['Exits', /^Żabia Gate,/, /^First Aid,/],
  ])('"%s" opens the map on those places alone', async (buttonName, shownName, hiddenName) => {
    await launchApp({ feed: createMapFeed() });
    await openTab('Info');

    await pressButton(buttonName);
    await layOutMap();

    expect(await screen.findByRole('button', { name: shownName })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: hiddenName })).toBeNull();
  });

  test('one without a place on the map is left out', async () => {
    const places = TEST_PLACES.filter(place => place.category !== 'medical');
    await launchApp({ feed: createMapFeed({ places }) });

    await openTab('Info');

    expect(await screen.findByRole('button', { name: 'Exits' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'First aid' })).toBeNull();
  });
});

describe('a section', () => {
  test('opens with its body', async () => {
    await launchInfo();

    await pressButton(/^Rules/);

    expect(await screen.findByRole('heading', { name: 'Stay safe' })).toBeVisible();
  });

  test('of an unknown kind is listed too', async () => {
    await launchInfo({ info: [{ ...RULES, kind: 'camping', title: 'Camping' }] });

    expect(await screen.findByRole('button', { name: /^Camping/ })).toBeVisible();
  });

  test('opens its links on the device', async () => {
    const { services } = await launchInfo();
    await pressButton(/^Rules/);

    await pressControl('link', 'full terms');

    expect(services.linking.openedUrls).toEqual(['https://example.org/terms']);
  });

  test('that a sync removes while it is open says so', async () => {
    const phone = await launchInfo();
    await pressButton(/^Rules/);

    phone.publish(createTestFeed({ version: 2, info: [CONTACTS] }));
    await advanceClock(phone, 5 * MINUTE_MS);

    expect(await screen.findByText('Nothing to read here')).toBeVisible();
  });
});

describe('a contact', () => {
  test.each([
    ['Call Office', 'tel:+48005550100'],
    ['Email Office', 'mailto:office@example.org'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const { services } = await launchInfo();

    await pressButton(buttonName);

    expect(services.linking.openedUrls).toEqual([expectedUrl]);
  });

  test('without a phone number has no call button', async () => {
    await launchInfo();

    expect(await screen.findByRole('button', { name: 'Email Press' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Call Press' })).toBeNull();
  });

  test.each([
    ['Call Office', '+48 00 555 01 00'],
    ['Email Office', 'office@example.org'],
  ])('"%s" offers to copy when no app handles it', async (buttonName, expectedText) => {
    const { services } = await launchInfo();
    services.linking.canOpenUrls = false;

    await pressButton(buttonName);
    await pressButton('Copy');

    expect(services.clipboard.text).toBe(expectedText);
  });
});

describe('Invite friends', () => {
  test("shares the festival's name and store links", async () => {
    const storeLinks = { ios: 'https://example.org/ios', android: 'https://example.org/android' };
    const { services } = await launchInfo({ festival: { ...TEST_FESTIVAL, storeLinks } });

    await pressButton('Invite friends');

    expect(services.share.sharedItems).toEqual([
      {
        title: 'Test Days',
        message:
          'Join me at Test Days! The Stagehop app has the schedule, the map and the field game.\n' +
          'iPhone: https://example.org/ios\n' +
          'Android: https://example.org/android',
      },
    ]);
  });

  test('says so when the share sheet fails', async () => {
    const { services } = await launchInfo();
    services.share.shareText = () => Promise.reject(new Error('No activity found'));

    await pressButton('Invite friends');

    expect(await screen.findByText('Couldn’t open sharing. Please try again.')).toBeVisible();
  });
});

describe("the organiser's notice", () => {
  const TEXT = 'Extra trams tonight';

  function createNoticeFeed({ version, text = TEXT } = {}) {
    const notice = { text, expiresAt: toFestivalTimestamp('2027-05-21 20:17') };
    return createTestFeed({ version, festival: { ...TEST_FESTIVAL, notice } });
  }

  async function launchAndDismissNotice() {
    const phone = await launchApp({ feed: createNoticeFeed() });
    await pressButton('Dismiss');
    return phone;
  }

  test.each(['Schedule', 'Info'])('shows on %s until it expires', async tabName => {
    const phone = await launchApp({ feed: createNoticeFeed() });
    await openTab(tabName);

    await advanceClock(phone, MINUTE_MS);
    expect(screen.getByText(TEXT)).toBeVisible();

    await advanceClock(phone, MINUTE_MS);
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('dismissed on Schedule is gone from Info too', async () => {
    await launchAndDismissNotice();

    await openTab('Info');

    await screen.findByText('Invite friends');
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('stays dismissed after a restart and a sync with the same text', async () => {
    const phone = await launchAndDismissNotice();

    await restartApp(phone);
    phone.publish(createNoticeFeed({ version: 2 }));
    await pullToRefresh();

    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('returns when its text changes', async () => {
    const phone = await launchAndDismissNotice();

    phone.publish(createNoticeFeed({ version: 2, text: 'Storm warning' }));
    await pullToRefresh();

    expect(await screen.findByText('Storm warning')).toBeVisible();
  });
});
