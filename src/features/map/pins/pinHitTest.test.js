import { findCoveredPlaces, findTappedPlace } from './pinHitTest';

const VIEW = {
  frame: { planWidth: 400, planHeight: 400, minScale: 1 },
  camera: { scale: 1, offsetX: 0, offsetY: 0 },
};
const STAGE = { name: 'Main Stage', x: 200 / 400, y: 200 / 400 };
const COVERED_DOT = { name: 'Lockers', x: 210 / 400, y: 200 / 400 };
const FREE_DOT = { name: 'Old Oak', x: 175 / 400, y: 200 / 400 };
const PINS = [
  { place: STAGE, iconLevel: 0, labelLevel: 0 },
  { place: COVERED_DOT, iconLevel: 6, labelLevel: 8 },
  { place: FREE_DOT, iconLevel: 1, labelLevel: 4 },
];

test.each([
  ['on an icon opens it rather than a dot under it', { x: 210, y: 200 }, 'Main Stage'],
  ['on a label opens its place', { x: 230, y: 230 }, 'Main Stage'],
  ['beside a dot opens the dot', { x: 155, y: 200 }, 'Old Oak'],
  ['beyond every touch target opens nothing', { x: 200, y: 170 }, undefined],
])('a tap %s', (_, point, expectedName) => {
  expect(findTappedPlace({ ...VIEW, pins: PINS, fontScale: 1, point })?.name).toBe(expectedName);
});

test('only the places under a pin count as covered', () => {
  const places = [STAGE, COVERED_DOT, FREE_DOT];

  expect(findCoveredPlaces({ ...VIEW, places, place: STAGE })).toEqual([COVERED_DOT]);
});
