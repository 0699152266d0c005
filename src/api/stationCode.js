export const STATION_CODE_PREFIX = 'FEST1:';

const CHECK_LENGTH = 8;
const STATION_CODE_PATTERN = new RegExp(
  `^${STATION_CODE_PREFIX}(.+):([0-9a-fA-F]{${CHECK_LENGTH}})$`,
);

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
