import { layOutPins } from './pinLayout';

// At level 0 the plan is 400 points wide, at level 4 it is 800 and at level 8, the last, 1,600.
const FRAME = { planWidth: 1600, planHeight: 1600, minScale: 0.25, maxScale: 1 };

const createPlace = (category, x, y) => ({ name: 'Fountain', category, x: x / 400, y: y / 400 });
const getLevels = (places, key, fontScale = 1) =>
  layOutPins(places, FRAME, fontScale).map(pin => pin[key]);

test('the later of two overlapping pins is a dot until zooming separates them', () => {
  const places = [createPlace('food', 200, 200), createPlace('food', 215, 200)];

  expect(getLevels(places, 'iconLevel')).toEqual([0, 4]);
});

test('the later of two pins at one point is always a dot', () => {
  const places = [createPlace('food', 200, 200), createPlace('food', 200, 200)];

  expect(getLevels(places, 'iconLevel')).toEqual([0, Infinity]);
});

test('a label waits until it covers no pin', () => {
  const places = [createPlace('stage', 200, 200), createPlace('medical', 200, 230)];

  expect(getLevels(places, 'labelLevel')).toEqual([4, 0]);
});

test('a stage’s label displaces a game station', () => {
  const places = [createPlace('stage', 200, 200), createPlace('station', 200, 230)];

  expect(getLevels(places, 'iconLevel')).toEqual([0, 4]);
});

test('larger text needs more room', () => {
  const places = [createPlace('food', 200, 200), createPlace('food', 270, 200)];

  expect(getLevels(places, 'labelLevel', 1)).toEqual([0, 0]);
  expect(getLevels(places, 'labelLevel', 1.3)).toEqual([0, 1]);
});

test('a label waits until the edge of the plan no longer cuts it', () => {
  expect(getLevels([createPlace('entry', 17, 200)], 'labelLevel')).toEqual([4]);
});

test('the overview of a busy map labels only its stages', () => {
  const stalls = Array.from({ length: 12 }, (_, index) =>
    createPlace('food', 50 + (index % 4) * 100, 120 + Math.floor(index / 4) * 100),
  );

  const levels = getLevels([createPlace('stage', 200, 30), ...stalls], 'labelLevel');

  expect(levels).toEqual([0, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
});
