import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';
import { App } from '../../App';
import { changeCommitted, changeStaged } from '../../src/features/game/gameSlice';
import { MapScreen } from '../../src/features/map/screens/MapScreen';
import {
  getStore,
  findSelectedTab,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import { createEventRecord, toFestivalTimestamp } from '../helpers/testFeed';
import {
  createMapFeed,
  getMarkerPoint,
  launchMap,
  layOutMap,
  performGesture,
  tapMap,
  tapPin,
  TEST_PLACES,
  waitForMarkerPoint,
} from '../helpers/testMap';
import { createTestPhone } from '../helpers/testPhone';

const FOOD_PIN = 'Food Court, Food and drink';
const STAGE_PIN = 'Main Stage, Stage';
const MEDICAL_PIN = 'First Aid, Medical help';

function createGridPlaces(placeCount) {
  return Array.from({ length: placeCount }, (_, index) => ({
    id: `stall-${index}`,
    name: `Stall ${index}`,
    category: 'food',
    x: (index % 50) / 50,
    y: Math.floor(index / 50) / 40,
  }));
}

function navigateToMap(params) {
  return act(async () =>
    screen.UNSAFE_getByType(MapScreen).props.navigation.navigate('Map', params),
  );
}

function pinchMap(scale, { x, y }) {
  const focalPoint = { focalX: x, focalY: y };
  return performGesture('map-pinch', [
    { scale: 1, ...focalPoint },
    { scale, ...focalPoint },
  ]);
}

function panMap(translationX, translationY) {
  return performGesture('map-pan', [
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  ]);
}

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

describe('gestures', () => {
  test('a pinch zooms around the fingers', async () => {
    await launchMap();

    await pinchMap(3, { x: 160, y: 400 });

    await waitForMarkerPoint(STAGE_PIN, { x: 280, y: 100 });
    expect(getMarkerPoint(FOOD_PIN)).toEqual({ x: 160, y: 400 });
  });

  test('a pan stops at the edge of the plan', async () => {
    await launchMap();
    await pinchMap(3, { x: 160, y: 400 });

    await panMap(5000, 0);

    await waitForMarkerPoint(FOOD_PIN, { x: 480, y: 400 });
  });

  test('a double tap doubles the zoom', async () => {
    await launchMap();

    await performGesture('map-double-tap', [{ x: 160, y: 400 }]);

    await waitForMarkerPoint(STAGE_PIN, { x: 240, y: 200 });
  });

  test('quick presses of Zoom in add up', async () => {
    await launchMap();

    await pressButton('Zoom in');
    await pressButton('Zoom in');

    await waitForMarkerPoint(STAGE_PIN, { x: 200, y: 144 });
  });

  test('a pinch and a pan cause no React render with 300 pins', async () => {
    const feed = createMapFeed({ places: [...TEST_PLACES, ...createGridPlaces(296)] });
    const { services } = await createTestPhone({ feed, isConnected: false });
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await openTab('Map');
    await layOutMap();
    await pressButton('Zoom in');
    await waitForMarkerPoint(STAGE_PIN, { x: 200, y: 240 });
    onRender.mockClear();

    await pinchMap(2, { x: 200, y: 400 });
    await panMap(30, 40);

    await waitForMarkerPoint(STAGE_PIN, { x: 230, y: 120 });
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('pins', () => {
  test('a toggle hides the pins of its category only', async () => {
    await launchMap();

    await pressControl('checkbox', 'Food');

    expect(screen.queryByLabelText(FOOD_PIN)).toBeNull();
    expect(screen.getByLabelText(STAGE_PIN)).toBeVisible();
  });

  test('All shows the hidden categories again', async () => {
    await launchMap();
    await pressControl('checkbox', 'Food');

    await pressControl('checkbox', 'All');

    expect(screen.getByLabelText(FOOD_PIN)).toBeVisible();
  });

  test('an unknown category has a pin and the Other toggle', async () => {
    const places = [{ id: 'tap', name: 'Water Tap', category: 'water', x: 0.5, y: 0.5 }];
    await launchMap({ feed: createMapFeed({ places: [...TEST_PLACES, ...places] }) });

    expect(screen.getByLabelText('Water Tap, Place')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Other', checked: true })).toBeVisible();
  });

  test('a place under another pin opens from that pin’s sheet', async () => {
    const coveredPlace = { ...TEST_PLACES[1], id: 'bar', name: 'Juice Bar' };
    await launchMap({ feed: createMapFeed({ places: [...TEST_PLACES, coveredPlace] }) });
    await tapPin(FOOD_PIN);
    await screen.findByText('Also here');

    fireEvent.press(screen.getAllByRole('button', { name: 'Juice Bar, Food and drink' }).at(-1));

    expect(await screen.findByRole('heading', { name: 'Juice Bar' })).toBeVisible();
  });

  test('a screen reader opens a pin', async () => {
    await launchMap();

    const eventName = Platform.select({ ios: 'accessibilityTap', android: 'accessibilityAction' });
    fireEvent(screen.getByRole('button', { name: FOOD_PIN }), eventName);

    expect(await screen.findByText('Pierogi.')).toBeVisible();
  });

  test('a tap on empty ground opens nothing', async () => {
    await launchMap();

    await tapMap({ x: 20, y: 220 });

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('2,000 places mount 300 pins', async () => {
    await launchMap({
      feed: createMapFeed({ places: [TEST_PLACES[0], ...createGridPlaces(1999)] }),
    });

    await screen.findByLabelText(STAGE_PIN);

    expect(screen.getAllByLabelText(/^Stall /)).toHaveLength(299);
  });

  test('among 2,000 places, zooming in mounts the pins that were left out', async () => {
    const places = [TEST_PLACES[0], ...createGridPlaces(1999)];
    await launchMap({ feed: createMapFeed({ places }) });
    await screen.findByLabelText(STAGE_PIN);
    expect(screen.queryAllByLabelText(/^Stall 1745,/)).toHaveLength(0);

    await pinchMap(4, { x: 400, y: 600 });

    expect(await screen.findByLabelText(/^Stall 1745,/)).toBeVisible();
  });
});

describe('the sheet', () => {
  const events = [
    createEventRecord({ title: 'Kite Club', start: '2027-05-21 19:30', end: '2027-05-21 20:45' }),
    createEventRecord(),
  ];

  test('of a stage shows its events now and next', async () => {
    await launchMap({ feed: createMapFeed({ events }) });

    await tapPin(STAGE_PIN);

    expect(
      await screen.findByLabelText('Kite Club, 19:30–20:45, Ends in 30 min, Now'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Neon Orchard, 21:00–22:00, Starts in 45 min, Next'),
    ).toBeVisible();
  });

  test('of a stage opens the detail of an event', async () => {
    await launchMap({ feed: createMapFeed({ events }) });
    await tapPin(STAGE_PIN);

    await pressButton(/^Kite Club, .*Ends in/);

    expect(await screen.findByRole('heading', { name: 'Kite Club' })).toBeVisible();
  });

  test('of a stage says when its programme is over', async () => {
    await launchMap({ now: '2027-05-23 12:00' });

    await tapPin(STAGE_PIN);

    expect(await screen.findByText('Nothing more is scheduled here')).toBeVisible();
  });

  test('leaves its pin above it, even at the bottom of the plan', async () => {
    await launchMap();
    await tapPin('Żabia Gate, Entrance or exit');

    const panel = await screen.findByTestId('sheet-panel');
    fireEvent(panel, 'layout', { nativeEvent: { layout: { height: 292 } } });

    // The window is 640 high, so the sheet starts at 348; the plan ends there, 40 below the pin.
    await waitForMarkerPoint('Żabia Gate, Entrance or exit', { x: 200, y: 308 });
  });
});

describe('a game station', () => {
  const feed = createMapFeed({
    places: [...TEST_PLACES, { id: 'oak', name: 'Old Oak', category: 'station', x: 0.2, y: 0.2 }],
    stations: [
      {
        id: 'A',
        name: 'Old Oak',
        placeId: 'oak',
        points: 20,
        activeFrom: toFestivalTimestamp('2027-05-20 12:00'),
        activeTo: toFestivalTimestamp('2027-05-23 22:00'),
        secret: 'acorn',
      },
    ],
  });

  test('shows its points', async () => {
    await launchMap({ feed });

    await tapPin('Old Oak, Game station');

    expect(await screen.findByText('Scan the code here for 20 points')).toBeVisible();
  });

  test('is marked once it is scanned', async () => {
    await launchMap({ feed });
    const scan = { stationId: 'A', stationName: 'Old Oak', points: 20 };
    const scannedAt = toFestivalTimestamp('2027-05-21 20:00');
    await act(async () => {
      getStore().dispatch(changeStaged({ festivalId: 'test-2027', scan: { ...scan, scannedAt } }));
      getStore().dispatch(changeCommitted());
    });

    await tapPin('Old Oak, Game station, Found');

    expect(await screen.findByText('Found · 20 points earned')).toBeVisible();
  });
});

describe('route parameters', () => {
  async function showEventOnMap() {
    await openTab('Schedule');
    await pressButton(/^Neon Orchard,/);
    await pressButton('Show on map');
  }

  test('Show on map centers the stage on a tab that was not mounted', async () => {
    await launchApp({ feed: createMapFeed() });

    await showEventOnMap();
    await layOutMap();

    expect(await screen.findByRole('heading', { name: 'Main Stage' })).toBeVisible();
    await waitForMarkerPoint(STAGE_PIN, { x: 200, y: 272 });
  });

  test('Show on map shows a hidden category', async () => {
    await launchMap();
    await pressControl('checkbox', 'Stages');

    await showEventOnMap();
    await pressButton('Close');

    expect(await screen.findByRole('checkbox', { name: 'Stages', checked: true })).toBeVisible();
  });

  test('the same place can be requested twice', async () => {
    await launchMap();
    await showEventOnMap();
    await pressButton('Close');
    await waitUntilTextIsGone('Big acts.');

    await showEventOnMap();

    expect(await screen.findByText('Big acts.')).toBeVisible();
  });

  test('a category shows only its places, even if it was hidden', async () => {
    await launchMap();
    await pressControl('checkbox', 'Medical');

    await navigateToMap({ category: 'medical' });

    await waitForMarkerPoint(MEDICAL_PIN, { x: 200, y: 400 });
    expect(screen.queryByLabelText(FOOD_PIN)).toBeNull();
  });

  test('the same category can be requested twice', async () => {
    await launchMap();
    await navigateToMap({ category: 'medical' });
    await waitForMarkerPoint(MEDICAL_PIN, { x: 200, y: 400 });
    await panMap(50, 0);
    await waitForMarkerPoint(MEDICAL_PIN, { x: 250, y: 400 });

    await navigateToMap({ category: 'medical' });

    await waitForMarkerPoint(MEDICAL_PIN, { x: 200, y: 400 });
  });

  test('a category without places says so and keeps the pins', async () => {
    await launchMap();

    await navigateToMap({ category: 'toilet' });

    expect(await screen.findByText('That isn’t on the map yet')).toBeVisible();
    expect(screen.getByLabelText(FOOD_PIN)).toBeVisible();
  });
});

describe('the place list', () => {
  test('opens a found place on the map', async () => {
    await launchMap();
    await pressButton('Search places');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'zabia');
    await screen.findByText('1 place');
    await pressButton('Żabia Gate, Entrance or exit');

    expect(await screen.findByRole('heading', { name: 'Żabia Gate' })).toBeVisible();
  });

  test('says when nothing matches', async () => {
    await launchMap();
    await pressButton('Search places');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'helipad');

    expect(await screen.findByText('No places found')).toBeVisible();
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
