import { computeSha256 } from '../../dev/fakes/fakeCrypto';
import { createStationCode, findStationByCode, findStationByTypedCode } from './stationCode';

// SHA-256 of "K7Ms1" starts with 0917201a.
const STATION = { id: 'K7M', secret: 's1' };

const findScanned = payload =>
  findStationByCode(payload, new Map([[STATION.id, STATION]]), computeSha256);
const findTyped = (text, stations = [STATION]) =>
  findStationByTypedCode(text, stations, computeSha256);

test('a code is the prefix, the station id and 8 hex characters of the hash', () => {
  expect(createStationCode(STATION, computeSha256)).toBe('FEST1:K7M:0917201a');
});

test.each(['FEST1:K7M:0917201a', 'FEST1:K7M:0917201A', ' FEST1:K7M:0917201a\r\n'])(
  'the payload %j is valid',
  payload => {
    expect(findScanned(payload)).toBe(STATION);
  },
);

test.each([
  '',
  'K7M:0917201a',
  'FEST2:K7M:0917201a',
  'FEST1:K7M:deadbeef',
  'FEST1:K7N:0917201a',
  'FEST1:K7M:0917201',
  'FEST1:K7M:0917201a0',
  'https://example.org/FEST1:K7M:0917201a',
])('the payload %j is invalid', payload => {
  expect(findScanned(payload)).toBeNull();
});

test.each([
  ['as on the poster', 'K7M:0917201A'],
  ['with its prefix', 'FEST1:K7M:0917201a'],
  ['in lowercase', 'fest1:k7m:0917201a'],
  ['with spaces', ' K7M: 0917\u00a0201a '],
  ['with the full stop that a double space inserts', 'K7M 0917201A. '],
  ['without the colon', 'K7M0917201A'],
  ['with a dash for the colon', 'K7M–0917201A'],
  ['with letters for 0 and 1', 'K7M:O9I72OlA'],
])('a code typed %s is valid', (description, text) => {
  expect(findTyped(text)).toBe(STATION);
});

test.each(['', 'K7M', '0917201A', 'K7M:0917201B', 'K7N:0917201A', 'FEST2:K7M:0917201A'])(
  'the typed text %j is invalid',
  text => {
    expect(findTyped(text)).toBeNull();
  },
);

test('the check tells apart ids that differ only in case and separators', () => {
  const lookalike = { id: 'k-7m', secret: 's1' };

  expect(findTyped('K7M:0917201A', [lookalike, STATION])).toBe(STATION);
});
