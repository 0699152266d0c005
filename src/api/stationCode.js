export const STATION_CODE_PREFIX = 'FEST1:';

const CHECK_LENGTH = 8;
const STATION_CODE_PATTERN = new RegExp(
  `^${STATION_CODE_PREFIX}(.+):([0-9a-fA-F]{${CHECK_LENGTH}})$`,
);
const SEPARATOR_PATTERN = /[\s:;.,_–—-]/g;

function computeCheck(station, computeSha256) {
  return computeSha256(station.id + station.secret).slice(0, CHECK_LENGTH);
}

/** Returns the QR payload of `station`. `computeSha256` maps UTF-8 text to lowercase hex. */
export function createStationCode(station, computeSha256) {
  return `${STATION_CODE_PREFIX}${station.id}:${computeCheck(station, computeSha256)}`;
}

/** Returns the station that `payload` is the valid code of, or null. `stationsById` is a Map. */
export function findStationByCode(payload, stationsById, computeSha256) {
  const [, stationId, check] = STATION_CODE_PATTERN.exec(payload.trim()) ?? [];
  const station = stationsById.get(stationId);
  return station && check.toLowerCase() === computeCheck(station, computeSha256) ? station : null;
}

const normalizeTypedText = text => text.toLowerCase().replace(SEPARATOR_PATTERN, '');

/**
 * Like `findStationByCode`, for a code copied from a poster by hand. It ignores case, separators
 * and a missing prefix, and reads the letters O, I and L in the check as the digits they resemble.
 */
export function findStationByTypedCode(text, stations, computeSha256) {
  const code = normalizeTypedText(text);
  const idText = code.slice(0, -CHECK_LENGTH);
  const check = code.slice(-CHECK_LENGTH).replace(/o/g, '0').replace(/[il]/g, '1');
  const isMatchingId = id =>
    [id, STATION_CODE_PREFIX + id].map(normalizeTypedText).includes(idText);

  return (
    stations.find(
      station => isMatchingId(station.id) && check === computeCheck(station, computeSha256),
    ) ?? null
  );
}
