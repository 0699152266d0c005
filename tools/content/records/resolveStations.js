import { randomBytes } from 'node:crypto';
import { normalizeText } from '../../../src/utils/normalizeText';
import { createIdGenerator, matchRecords } from './matchRecords';

// No O, 0, I or 1, because attendees copy the id from a poster.
const ID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const ID_LENGTH = 3;
const SECRET_BYTES = 16;

function formatStationId(hash) {
  const bytes = [...Buffer.from(hash, 'hex').subarray(0, ID_LENGTH)];
  // A leading letter keeps spreadsheets from reading an id such as 2E5 as a number.
  const alphabets = [ID_ALPHABET.replace(/\d/g, ''), ID_ALPHABET, ID_ALPHABET];
  return bytes.map((byte, index) => alphabets[index][byte % alphabets[index].length]).join('');
}

/** A rename taken for a replacement would silently invalidate a poster that already hangs. */
function reportPossibleRenames(entries, matches, publishedStations) {
  const matchedRecords = new Set(matches.values());
  const missingStations = publishedStations.filter(station => !matchedRecords.has(station));
  if (missingStations.length === 0) {
    return;
  }
  const missingNames = missingStations.map(({ id, name }) => `"${name}" (id ${id})`).join(', ');
  for (const entry of entries) {
    if (entry.name && !entry.sourceId && !matches.has(entry)) {
      entry.row.reportError(
        'name',
        `This name is new while ${missingNames} is gone. To rename a station and keep its ` +
          'poster valid, add an "id" column and enter its id in this row. For a new station, ' +
          'enter an unused id.',
      );
    }
  }
}

export function resolveStations({ source, lock, placeIds }) {
  const { festivalId, stations: entries, calendar } = source;
  const records = [...lock.published.stations, ...lock.removed.stations];
  const matches = matchRecords(entries, records, [
    { getKey: station => station.name && normalizeText(station.name) },
  ]);
  reportPossibleRenames(entries, matches, lock.published.stations);
  const generateId = createIdGenerator({ festivalId, entries, records, formatId: formatStationId });

  return entries.map(entry => ({
    id: matches.get(entry)?.id ?? generateId(entry, entry.nameKey),
    sourceId: entry.sourceId,
    name: entry.name,
    placeId: placeIds.get(entry.place) ?? null,
    points: entry.points,
    activeFrom: calendar.formatTimestamp(entry.fromMs),
    activeTo: calendar.formatTimestamp(entry.toMs),
    secret: matches.get(entry)?.secret ?? randomBytes(SECRET_BYTES).toString('hex'),
  }));
}
