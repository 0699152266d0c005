import fc from 'fast-check';
import { createGeoProjection } from './geoProjection';

const BOUNDS = { nwLat: 52.2036, nwLng: 18.65, seLat: 52.19641, seLng: 18.65878 };
const METERS_PER_DEGREE = 111_195;

/** The coordinates of a point on a plan of 600 × 800 m that is drawn rotated by 24°. */
function locateOnRotatedPlan({ x, y }) {
  const angle = (24 * Math.PI) / 180;
  const right = (x - 0.5) * 600;
  const up = (0.5 - y) * 800;
  const east = right * Math.cos(angle) + up * Math.sin(angle);
  const north = up * Math.cos(angle) - right * Math.sin(angle);
  const lat = 52.2 + north / METERS_PER_DEGREE;
  const lng = 18.65 + east / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat, lng };
}

// Organisers copy coordinates with five decimals.
const ROTATED_CONTROL_POINTS = [
  { x: 0.35, y: 0.14 },
  { x: 0.78, y: 0.79 },
  { x: 0.07, y: 0.76 },
].map(point => {
  const { lat, lng } = locateOnRotatedPlan(point);
  return { ...point, lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
});

const COLLINEAR_CONTROL_POINTS = [0.1, 0.2, 0.3].map(value => ({
  x: value,
  y: value,
  lat: 52 + value,
  lng: 18 + value,
}));

test('bounds map a position to fractions of the plan', () => {
  const point = createGeoProjection({ bounds: BOUNDS }).toPlanPoint({
    lat: 52.2018025,
    lng: 18.65439,
  });

  expect(point).toEqual({ x: expect.closeTo(0.5, 6), y: expect.closeTo(0.25, 6) });
});

test.each([
  ['north', 52.204, 18.655],
  ['south', 52.196, 18.655],
  ['west', 52.2, 18.649],
  ['east', 52.2, 18.659],
])('a position to the %s of the bounds has no plan point', (_, lat, lng) => {
  expect(createGeoProjection({ bounds: BOUNDS }).toPlanPoint({ lat, lng })).toBeNull();
});

test('control points put the dot within 1% on a plan rotated by 24°', () => {
  const projection = createGeoProjection({ bounds: BOUNDS, controlPoints: ROTATED_CONTROL_POINTS });
  const fraction = fc.integer({ min: 1, max: 99 }).map(percent => percent / 100);

  fc.assert(
    fc.property(fraction, fraction, (x, y) => {
      const point = projection.toPlanPoint(locateOnRotatedPlan({ x, y }));
      expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(0.01);
    }),
    { seed: 24 },
  );
});

test('the width of a rotated plan is measured along its own axis', () => {
  const projection = createGeoProjection({ controlPoints: ROTATED_CONTROL_POINTS });

  expect(projection.planWidthMeters).toBeCloseTo(600, -1);
});

test('the distance to a place holds for a position outside the plan', () => {
  const projection = createGeoProjection({ bounds: BOUNDS });

  const distance = projection.getDistanceToPlace({ lat: 53.2036, lng: 18.65 }, { x: 0, y: 0 });

  expect(distance).toBeCloseTo(111_195, 0);
});

test('collinear control points fall back to the bounds', () => {
  const projection = createGeoProjection({
    bounds: BOUNDS,
    controlPoints: COLLINEAR_CONTROL_POINTS,
  });

  expect(projection.toPlanPoint({ lat: 52.2036, lng: 18.65 })).toEqual({ x: 0, y: 0 });
});

test.each([
  ['no coordinates', {}],
  ['bounds without an area', { bounds: { ...BOUNDS, seLat: BOUNDS.nwLat } }],
  ['only collinear control points', { controlPoints: COLLINEAR_CONTROL_POINTS }],
])('a plan with %s has no projection', (_, siteMap) => {
  expect(createGeoProjection(siteMap)).toBeNull();
});
