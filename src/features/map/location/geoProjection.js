import { getDistanceMeters } from './distance';

// Three points whose triangle is thinner than this sine count as collinear.
const MIN_ANGLE_SINE = 1e-6;

/**
 * Returns the affine function that maps each of three `sources` to its `targets` entry, or null if
 * the sources are collinear. Every point is an array of two numbers.
 */
function createAffineTransform(sources, targets) {
  const subtractOrigin = point => [point[0] - sources[0][0], point[1] - sources[0][1]];
  const computeCrossProduct = (a, b) => a[0] * b[1] - a[1] * b[0];
  const firstAxis = subtractOrigin(sources[1]);
  const secondAxis = subtractOrigin(sources[2]);
  const determinant = computeCrossProduct(firstAxis, secondAxis);
  const axisLengthProduct = Math.hypot(...firstAxis) * Math.hypot(...secondAxis);
  if (Math.abs(determinant) <= MIN_ANGLE_SINE * axisLengthProduct) {
    return null;
  }

  return point => {
    const vector = subtractOrigin(point);
    const firstWeight = computeCrossProduct(vector, secondAxis) / determinant;
    const secondWeight = computeCrossProduct(firstAxis, vector) / determinant;
    return targets[0].map(
      (origin, index) =>
        origin +
        firstWeight * (targets[1][index] - origin) +
        secondWeight * (targets[2][index] - origin),
    );
  };
}

function getCornerPoints({ nwLat, nwLng, seLat, seLng }) {
  return [
    { x: 0, y: 0, lat: nwLat, lng: nwLng },
    { x: 1, y: 0, lat: nwLat, lng: seLng },
    { x: 0, y: 1, lat: seLat, lng: nwLng },
  ];
}

function fitProjection(controlPoints) {
  const planPoints = controlPoints.map(({ x, y }) => [x, y]);
  const geoPoints = controlPoints.map(({ lat, lng }) => [lat, lng]);
  const toPlan = createAffineTransform(geoPoints, planPoints);
  const toGeo = createAffineTransform(planPoints, geoPoints);
  if (!toPlan || !toGeo) {
    return null;
  }

  function toCoordinates({ x, y }) {
    const [lat, lng] = toGeo([x, y]);
    return { lat, lng };
  }

  return {
    planWidthMeters: getDistanceMeters(
      toCoordinates({ x: 0, y: 0.5 }),
      toCoordinates({ x: 1, y: 0.5 }),
    ),

    /** Converts `{lat, lng}` to fractions of the plan, or to null outside the plan. */
    toPlanPoint({ lat, lng }) {
      const [x, y] = toPlan([lat, lng]);
      return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
    },

    getDistanceToPlace: (position, place) => getDistanceMeters(position, toCoordinates(place)),
  };
}

/** Uses `controlPoints`, otherwise `bounds`. Returns null if neither spans an area. */
export function createGeoProjection({ controlPoints, bounds }) {
  const projection = controlPoints ? fitProjection(controlPoints) : null;
  return projection ?? (bounds ? fitProjection(getCornerPoints(bounds)) : null);
}
