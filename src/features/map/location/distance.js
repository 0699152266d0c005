const EARTH_RADIUS_METERS = 6_371_000;
const ROUNDING_METERS = 10;

const toRadians = degrees => (degrees * Math.PI) / 180;
const computeHaversine = degrees => Math.sin(toRadians(degrees) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}`. */
export function getDistanceMeters(from, to) {
  const haversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** "120 m", "2.6 km" or "48 km". A phone's position is no more exact than 10 m. */
export function formatDistance(t, distanceMeters) {
  const meters = Math.max(1, Math.round(distanceMeters / ROUNDING_METERS)) * ROUNDING_METERS;
  if (meters < 1000) {
    return t('map.meters', { meters });
  }
  const kilometers = (meters / 1000).toFixed(meters < 10_000 ? 1 : 0);
  return t('map.kilometers', { kilometers: kilometers.replace('.', t('map.decimalSeparator')) });
}
