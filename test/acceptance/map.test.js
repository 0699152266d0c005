import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  findSelectedTab,
  launchApp,
  openTab,
  pressButton,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import { createMapFeed, launchMap, tapPin, FOOD_PIN } from '../helpers/testMap';

afterEach(() => jest.restoreAllMocks());

describe('full screen', () => {
  test('check 5: the tab bar is hidden and a food pin opens its sheet', async () => {
    await launchMap();

    await pressButton('Full screen');
    await tapPin(FOOD_PIN);

    expect(await screen.findByRole('heading', { name: 'Food Court' })).toBeVisible();
    expect(screen.queryAllByTestId('tab-bar', { includeHiddenElements: true })).toHaveLength(0);
  });

  test('keeps the Offline badge', async () => {
    await launchMap({ isConnected: false });

    await pressButton('Full screen');

    await waitUntilTextIsGone('Test Park');
    expect(screen.getByText('Offline · updated 09:30')).toBeVisible();
  });

  test('ends with the back button', async () => {
    await launchMap();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Full screen');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(await findSelectedTab('Map')).toBeVisible();
  });
});

describe('without a plan', () => {
  test('an unpublished map says so', async () => {
    await launchApp();

    await openTab('Map');

    expect(await screen.findByText('Map not published yet')).toBeVisible();
  });

  test('places published before the plan open from the list', async () => {
    await launchApp({ feed: createMapFeed({ sitemap: null }) });
    await openTab('Map');

    await pressButton('Browse places');
    await pressButton(FOOD_PIN);

    expect(await screen.findByText('Pierogi.')).toBeVisible();
  });

  test('a plan that is not on the phone is explained above the pins', async () => {
    await launchMap({ feed: createMapFeed({ images: {} }), isConnected: false });

    expect(screen.getByText(/^The site plan isn’t on your phone yet/)).toBeVisible();
    expect(screen.getByLabelText(FOOD_PIN)).toBeVisible();
  });

  test('Try again loads a plan that failed to decode', async () => {
    await launchMap();
    const queryPlan = () => screen.queryByTestId('site-plan', { includeHiddenElements: true });
    fireEvent(queryPlan(), 'error');
    expect(queryPlan()).toBeNull();

    await pressButton(/The site plan couldn’t be shown/);

    await waitFor(() => expect(queryPlan()).not.toBeNull());
  });
});
