import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { launchApp, openTab } from './launchApp';
import { createTestFeed } from './testFeed';

/** In this viewport the whole plan is 400 × 400 points, with its top left corner at (0, 200). */
const VIEWPORT = { x: 0, y: 0, width: 400, height: 804 };

/** About 1,000 m wide and high. */
export const TEST_SITE_MAP = {
  imagePath: 'plan.webp',
  widthPx: 2000,
  heightPx: 2000,
  bounds: { nwLat: 52.009, nwLng: 21, seLat: 52, seLng: 21.0146 },
};

export const TEST_PLACES = [
  { id: 'main', name: 'Main Stage', category: 'stage', x: 0.5, y: 0.25, description: 'Big acts.' },
  { id: 'court', name: 'Food Court', category: 'food', x: 0.4, y: 0.5, description: 'Pierogi.' },
  { id: 'aid', name: 'First Aid', category: 'medical', x: 0.7, y: 0.6 },
  { id: 'gate', name: 'Żabia Gate', category: 'entry', x: 0.5, y: 0.9 },
];

/** The labels of the pins of TEST_PLACES. */
export const FOOD_PIN = 'Food Court, Food and drink';
export const STAGE_PIN = 'Main Stage, Stage';
export const MEDICAL_PIN = 'First Aid, Medical help';

/** Takes the options of `createTestFeed`. */
export function createMapFeed(options) {
  return createTestFeed({
    sitemap: TEST_SITE_MAP,
    places: TEST_PLACES,
    stages: [{ id: 'main', name: 'Main Stage', placeId: 'main' }],
    images: { 'plan.webp': { uri: 'plan.webp' } },
    ...options,
  });
}

/** Jest computes no layout, so the map draws nothing until it receives this event. */
export async function layOutMap() {
  const viewport = await screen.findByTestId('map-viewport', { includeHiddenElements: true });
  fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } });
}

/** Takes the options of `launchApp` and resolves to the phone once the Map tab shows. */
export async function launchMap(options) {
  const phone = await launchApp({ feed: createMapFeed(), ...options });
  await openTab('Map');
  await layOutMap();
  return phone;
}

function getTranslation(element) {
  return Object.assign({}, ...getAnimatedStyle(element).transform);
}

/** The center of the pin or position dot labelled `label`, in whole points of the viewport. */
export function getMarkerPoint(label) {
  const options = { includeHiddenElements: true };
  const layer = getTranslation(screen.getByTestId('map-markers', options));
  const marker = getTranslation(screen.getByLabelText(label, options));
  return {
    x: Math.round(layer.translateX + marker.translateX),
    y: Math.round(layer.translateY + marker.translateY),
  };
}

export function waitForMarkerPoint(label, expectedPoint) {
  return waitFor(() => expect(getMarkerPoint(label)).toEqual(expectedPoint));
}

/** Runs the gesture `testId` through each of `events`. */
export async function performGesture(testId, events) {
  await act(async () => {
    const gesture = createGestureController(testId);
    gesture.begin(events[0]);
    gesture.activate(events[0]);
    events.forEach(event => gesture.update(event));
    gesture.end({ ...events.at(-1), velocityX: 0, velocityY: 0 });
  });
}

export const tapMap = point => performGesture('map-tap', [point]);
export const tapPin = label => tapMap(getMarkerPoint(label));
