import { STATION_POINTS } from '../../../src/api/schemas';
import { normalizeText } from '../../../src/utils/normalizeText';
import { InputError } from '../diagnostics';
import { createIntegerParser } from './cellParsers';
import { findPlacesByName } from './readPlaces';
import { readTable, reportDuplicates } from './readTable';

const STATIONS_TABLE = {
  name: 'stations',
  limitName: 'stationCount',
  columns: {
    id: [],
    name: ['nazwa'],
    place: ['miejsce'],
    points: ['punkty'],
    'active from': ['from', 'start', 'aktywna od', 'od'],
    'active to': ['active until', 'to', 'end', 'aktywna do', 'do'],
  },
  requiredColumns: [['name'], ['points']],
};

function parseStationId(text) {
  if (!/^[A-Za-z0-9-]{1,12}$/.test(text)) {
    throw new InputError('Attendees type this id. Use up to 12 letters, digits and "-".');
  }
  return text.toUpperCase();
}

function findPlace(name, places) {
  const matches = findPlacesByName(places, name, 'station');
  if (matches.length === 0) {
    throw new InputError('No place has this name. Correct it, or add it to the places.');
  }
  if (matches.length > 1) {
    throw new InputError(`${matches.length} places have this name. Give each its own name.`);
  }
  return matches[0];
}

function readStation(row, places, calendar) {
  const station = {
    row,
    sourceId: row.readOptional('id', parseStationId),
    name: row.readRequired('name'),
    nameKey: normalizeText(row.getLine('name')),
    points: row.readRequired('points', createIntegerParser(STATION_POINTS)),
    fromMs: row.readOptional('active from', calendar.parseDateTime) ?? calendar.startMs,
    toMs: row.readOptional('active to', calendar.parseDateTime) ?? calendar.endMs,
  };
  if (row.isValid && station.toMs <= station.fromMs) {
    row.reportError('active to', 'The station closes before it opens. Correct its hours.');
  }
  // Places that are unreadable or not yet published cannot be checked against.
  if (!places?.length) {
    return station;
  }
  const place =
    row.readOptional('place', name => findPlace(name, places)) ??
    findPlacesByName(places, station.nameKey, 'station')[0];
  return { ...station, place };
}

export async function readStations(context, places) {
  const rows = (await readTable(STATIONS_TABLE, context)) ?? [];
  const stations = rows.map(row => readStation(row, places, context.calendar));
  reportDuplicates(stations, 'id', station => station.sourceId);
  reportDuplicates(stations, 'name', station => station.nameKey);
  return stations;
}
