import { findMaxBy } from '../utils/collections';

// Below this share of the plan, a small error in one point moves the position dot far.
const MIN_TRIANGLE_AREA = 0.005;

const measureDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function measureSignedArea([a, b, c]) {
  return ((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2;
}

function findWideTriangle(points) {
  const first = findMaxBy(points, point => measureDistance(points[0], point));
  const second = findMaxBy(points, point => measureDistance(first, point));
  const third = findMaxBy(points, point => Math.abs(measureSignedArea([first, second, point])));
  return [first, second, third];
}

function findTriangleFault(triangle) {
  const planArea = measureSignedArea(triangle);
  if (Math.abs(planArea) < MIN_TRIANGLE_AREA) {
    return 'lie almost on one line. Give lat and lng to three places far apart, in a triangle.';
  }
  // The plan's y grows downward and latitude grows upward; rotation keeps the sign of the area.
  const groundArea = measureSignedArea(triangle.map(({ lat, lng }) => ({ x: lng, y: -lat })));
  return planArea * groundArea > 0
    ? null
    : 'do not match their positions on the plan. Check that lat and lng are not swapped.';
}

/** Picks three widely spaced places with coordinates, or returns undefined if there are fewer. */
export function selectControlPoints(places, diagnostics) {
  const points = places.filter(place => place.row.isValid && place.lat !== undefined);
  if (points.length < 3) {
    if (points.length > 0) {
      const message = 'Coordinates are ignored until three places have lat and lng.';
      diagnostics.addWarning({ ...points[0].row.locate('lat'), message });
    }
    return undefined;
  }
  const triangle = findWideTriangle(points);
  const fault = findTriangleFault(triangle);
  if (fault) {
    const rowNumbers = triangle.map(point => point.row.number).join(', ');
    triangle[0].row.reportError('lat', `The coordinates in rows ${rowNumbers} ${fault}`);
  }
  return triangle.map(({ x, y, lat, lng }) => ({ x, y, lat, lng }));
}
