import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeCommitted, changeStaged } from '../../src/features/game/gameSlice';
import { MapScreen } from '../../src/features/map/screens/MapScreen';
import {
  getStore,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitUntilTextIsGone,
} from '../helpers/launchApp';
import { createEventRecord, toFestivalTimestamp } from '../helpers/testFeed';
import {
  createMapFeed,
  launchMap,
  layOutMap,
  performGesture,
  tapPin,
  TEST_PLACES,
  waitForMarkerPoint,
  FOOD_PIN,
  MEDICAL_PIN,
  STAGE_PIN,
} from '../helpers/testMap';

function navigateToMap(params) {
  return act(async () =>
    screen.UNSAFE_getByType(MapScreen).props.navigation.navigate('Map', params),
  );
}

function panMap(translationX, translationY) {
  return performGesture('map-pan', [
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  ]);
}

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
