import { cullPlaces } from './pinCulling';

const FRAME = { planWidth: 1600, planHeight: 1600, width: 400, height: 400, minScale: 0.25 };

// Listed row by row, so the first 300 all lie at the top of the plan.
const PLACES = Array.from({ length: 2000 }, (_, index) => ({
  x: (index % 50) / 50,
  y: Math.floor(index / 50) / 40,
}));

test('the overview keeps 300 places, spread over the whole plan', () => {
  const places = cullPlaces(PLACES, FRAME, { level: 0, x: 200, y: 200 });

  expect(places).toHaveLength(300);
  expect(places.some(place => place.x > 0.8 && place.y > 0.8)).toBe(true);
});

test('a close region keeps every place in view', () => {
  const isInView = place => place.x >= 0.75 && place.y >= 0.75;

  const places = cullPlaces(PLACES, FRAME, { level: 8, x: 1400, y: 1400 });

  expect(places.filter(isInView)).toHaveLength(120);
});
