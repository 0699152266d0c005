import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { App } from '../../App';
import { openTab, pressButton, pressControl } from '../helpers/launchApp';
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
  FOOD_PIN,
  STAGE_PIN,
} from '../helpers/testMap';
import { createTestPhone } from '../helpers/testPhone';

function createGridPlaces(placeCount) {
  return Array.from({ length: placeCount }, (_, index) => ({
    id: `stall-${index}`,
    name: `Stall ${index}`,
    category: 'food',
    x: (index % 50) / 50,
    y: Math.floor(index / 50) / 40,
  }));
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
