import { getDocumentKind } from '../src/api/feedFiles';
import { createStationCode } from '../src/api/stationCode';
import seedTexts from '../src/assets/seed/texts.json';
import { computeSha256 } from './fakes/fakeCrypto';

const stations = Object.entries(seedTexts)
  .filter(([name]) => getDocumentKind(name) === 'stations')
  .flatMap(([, text]) => JSON.parse(text));

/** The QR payloads of the sample festival, by station name. */
export const SAMPLE_STATION_CODES = Object.fromEntries(
  stations.map(station => [station.name, createStationCode(station, computeSha256)]),
);

export const FORGED_STATION_CODE = 'FEST1:A:deadbeef';
