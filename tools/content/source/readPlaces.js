import { normalizeText } from '../../../src/utils/normalizeText';
import { InputError } from '../diagnostics';
import { createOptionParser, parseDecimal, parseId, parseUngroupedDecimal } from './cellParsers';
import { readTable, reportDuplicates } from './readTable';

const FRACTION_DIGITS = 5;

const PLACES_TABLE = {
  name: 'places',
  limitName: 'placeCount',
  columns: {
    id: [],
    name: ['nazwa'],
    category: ['kategoria'],
    x: [],
    y: [],
    description: ['opis'],
    lat: ['latitude'],
    lng: ['lon', 'long', 'longitude'],
  },
  requiredColumns: [['name'], ['category'], ['x'], ['y']],
};

const parseCategory = createOptionParser({
  stage: ['scena'],
  food: ['food zone', 'food and drink', 'drinks', 'bar', 'jedzenie', 'gastronomia'],
  info: ['info point', 'information', 'informacja', 'punkt informacyjny'],
  medical: ['first aid', 'pierwsza pomoc', 'punkt medyczny'],
  toilet: ['toilets', 'wc', 'toaleta', 'toalety'],
  entry: ['entrance', 'exit', 'emergency exit', 'gate', 'wejście', 'wyjście', 'brama'],
  station: ['game station', 'stacja', 'stacja gry'],
  prizeDesk: ['prizes', 'nagrody', 'punkt nagród'],
});

function parseCoordinate(text) {
  const value = text.endsWith('%')
    ? parseDecimal(text.slice(0, -1).trim()) / 100
    : parseUngroupedDecimal(text);
  if (value < 0 || (text.endsWith('%') && value > 1)) {
    throw new InputError('Outside the site plan. Enter a fraction from 0 to 1, or plan pixels.');
  }
  return value;
}

function convertPixels(pixels, sizePx) {
  if (pixels > 0 && pixels < 1) {
    throw new InputError('A fraction beside a pixel value. Use one unit for both x and y.');
  }
  if (pixels > sizePx) {
    throw new InputError(`Outside the site plan. Enter 0 to ${sizePx} pixels.`);
  }
  return pixels / sizePx;
}

function readPosition(row, sitePlan) {
  const x = row.readRequired('x', parseCoordinate);
  const y = row.readRequired('y', parseCoordinate);
  const isInPixels = x > 1 || y > 1;
  if (isInPixels && sitePlan === undefined) {
    row.reportError('x', 'Pixels need a site plan. Add site-plan.png, or enter fractions of 1.');
  }
  const toFraction = (column, value, sizePx) =>
    row.collectError(column, () => {
      const fraction = isInPixels ? convertPixels(value, sizePx) : value;
      return Number(Number(fraction).toFixed(FRACTION_DIGITS));
    });
  return {
    x: toFraction('x', x, sitePlan?.sourceWidth),
    y: toFraction('y', y, sitePlan?.sourceHeight),
  };
}

const createDegreesParser = maxDegrees => text => {
  const degrees = parseDecimal(text.replace(/°$/, ''));
  if (Math.abs(degrees) > maxDegrees) {
    throw new InputError(`Enter decimal degrees from -${maxDegrees} to ${maxDegrees}.`);
  }
  return degrees;
};

function readGeolocation(row) {
  if (!row.getLine('lat') && !row.getLine('lng')) {
    return {};
  }
  return {
    lat: row.readRequired('lat', createDegreesParser(90)),
    lng: row.readRequired('lng', createDegreesParser(180)),
  };
}

/** Returns the places, or null if their file cannot be read. */
export async function readPlaces(context, sitePlan) {
  const rows = await readTable(PLACES_TABLE, context);
  if (!rows) {
    return null;
  }
  const places = rows.map(row => ({
    row,
    sourceId: row.readOptional('id', parseId),
    name: row.readRequired('name'),
    nameKey: normalizeText(row.getLine('name')),
    category: row.readRequired('category', parseCategory),
    ...readPosition(row, sitePlan),
    ...readGeolocation(row),
    description: row.getText('description'),
  }));
  reportDuplicates(places, 'id', place => place.sourceId);
  reportDuplicates(places, 'name', place => place.category === 'stage' && place.nameKey);
  return places;
}

/** Returns the places called `name`, narrowed to those of `category` if any has it. */
export function findPlacesByName(places, name, category) {
  const nameKey = normalizeText(name);
  const namedPlaces = places.filter(place => place.nameKey === nameKey);
  const categoryPlaces = namedPlaces.filter(place => place.category === category);
  return categoryPlaces.length > 0 ? categoryPlaces : namedPlaces;
}
