import fc from 'fast-check';
import {
  centerCamera,
  createFrame,
  fitCamera,
  panCamera,
  reframeCamera,
  toScreenPoint,
  zoomCamera,
} from './cameraMath';

const FRAME_OPTIONS = {
  siteMap: { widthPx: 1600, heightPx: 3200 },
  viewport: { width: 400, height: 800 },
  insets: { top: 0, bottom: 0 },
};
const FRAME = createFrame(FRAME_OPTIONS);
const WHOLE_PLAN = { scale: 0.25, offsetX: 0, offsetY: 0 };

test('zooming keeps the focal point in position', () => {
  expect(zoomCamera(FRAME, WHOLE_PLAN, 2, { x: 100, y: 200 })).toEqual({
    scale: 0.5,
    offsetX: -100,
    offsetY: -200,
  });
});

test('zooming in stops at four times the whole plan', () => {
  expect(zoomCamera(FRAME, WHOLE_PLAN, 100, { x: 0, y: 0 }).scale).toBe(1);
});

test('zooming out stops at the whole plan', () => {
  const camera = { scale: 1, offsetX: -900, offsetY: -50 };

  expect(zoomCamera(FRAME, camera, 0.01, { x: 30, y: 700 })).toEqual(WHOLE_PLAN);
});

test('no sequence of zooms and pans moves an edge of the plan into the viewport', () => {
  const step = fc.record({
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: fc.integer({ min: -2000, max: 2000 }),
    y: fc.integer({ min: -2000, max: 2000 }),
  });
  const applyStep = (camera, { factor, x, y }) =>
    panCamera(FRAME, zoomCamera(FRAME, camera, factor, { x, y }), x, y);

  fc.assert(
    fc.property(fc.array(step), steps => {
      const camera = steps.reduce(applyStep, WHOLE_PLAN);
      const corner = toScreenPoint(FRAME, camera, { x: 1, y: 1 });
      expect(Math.max(camera.offsetX, camera.offsetY)).toBeLessThanOrEqual(0);
      expect(Math.min(corner.x - 400, corner.y - 800)).toBeGreaterThan(-1e-6);
    }),
    { seed: 4 },
  );
});

test('a plan of another shape is centered along its short axis', () => {
  const frame = createFrame({ ...FRAME_OPTIONS, siteMap: { widthPx: 1600, heightPx: 800 } });

  expect(panCamera(frame, WHOLE_PLAN, 0, 500).offsetY).toBe(300);
});

test('a point is centered in the area above the sheet', () => {
  const frame = createFrame({ ...FRAME_OPTIONS, sheetTop: 400 });
  const point = { x: 0.5, y: 0.75 };

  expect(toScreenPoint(frame, centerCamera(frame, point, 0.5), point)).toEqual({ x: 200, y: 200 });
});

test('fitting shows every point inside the padding', () => {
  const points = [
    { x: 0.25, y: 0.5 },
    { x: 0.75, y: 0.5 },
  ];

  const camera = fitCamera(FRAME, points);

  expect(points.map(point => toScreenPoint(FRAME, camera, point).x)).toEqual([48, 352]);
});

test('fitting one point keeps its surroundings in view', () => {
  expect(fitCamera(FRAME, [{ x: 0.5, y: 0.5 }]).scale).toBe(0.55);
});

test('a taller viewport enlarges the plan about its center', () => {
  const frame = createFrame({ ...FRAME_OPTIONS, viewport: { width: 400, height: 1600 } });

  expect(reframeCamera(FRAME, frame, WHOLE_PLAN)).toEqual({
    scale: 0.5,
    offsetX: -200,
    offsetY: 0,
  });
});

test('the whole plan stays in view when a banner covers the top', () => {
  const frame = createFrame({ ...FRAME_OPTIONS, insets: { top: 400, bottom: 0 } });

  expect(reframeCamera(FRAME, frame, WHOLE_PLAN)).toEqual({
    scale: 0.125,
    offsetX: 100,
    offsetY: 400,
  });
});
