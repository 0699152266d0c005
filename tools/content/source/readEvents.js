import { normalizeText } from '../../../src/utils/normalizeText';
import { groupBy } from '../utils/collections';
import { isNearlyEqual } from '../utils/text';
import { createOptionParser, parseBoolean, parseId } from './cellParsers';
import { inferMissingEnds, readEventTimes } from './eventTimes';
import { readEventImages } from './readImages';
import { readTable } from './readTable';

const EVENTS_TABLE = {
  name: 'events',
  isRequired: true,
  limitName: 'eventCount',
  columns: {
    id: [],
    title: ['name', 'artist', 'act', 'event', 'tytuł', 'nazwa', 'wykonawca'],
    stage: ['scena'],
    day: ['date', 'dzień', 'data'],
    time: ['hours', 'godzina', 'godziny'],
    start: ['start time', 'starts', 'starts at', 'from', 'początek', 'od'],
    end: ['end time', 'ends', 'ends at', 'to', 'koniec', 'do'],
    category: ['kategoria'],
    description: ['opis'],
    image: ['photo', 'picture', 'zdjęcie', 'obraz'],
    cancelled: ['canceled', 'odwołane', 'odwołany'],
  },
  requiredColumns: [['title'], ['stage'], ['time', 'start']],
};

const parseCategory = createOptionParser({
  concert: ['concerts', 'koncert', 'koncerty'],
  dj: ['djs', 'dj set', 'set dj'],
  side: [
    'side event',
    'side events',
    'wydarzenie towarzyszące',
    'impreza towarzysząca',
    'towarzyszące',
    'inne',
  ],
});

function readEvent(row, calendar) {
  const title = row.readRequired('title');
  const stageName = row.readRequired('stage');
  return {
    row,
    sourceId: row.readOptional('id', parseId),
    title,
    stageName,
    stageKey: stageName && normalizeText(stageName),
    ...readEventTimes(row, calendar),
    category: row.readOptional('category', parseCategory) ?? 'concert',
    description: row.getText('description'),
    cancelled: row.readOptional('cancelled', parseBoolean) ?? false,
  };
}

/** Nothing tells which row owns a copied id, so all lose it and are matched by title and slot. */
function rejectSharedIds(events) {
  for (const [sourceId, group] of groupBy(events, event => event.sourceId)) {
    if (sourceId && group.length > 1) {
      const [firstRow, secondRow] = group.map(event => event.row);
      for (const event of group) {
        const otherRow = event.row === firstRow ? secondRow : firstRow;
        event.row.reportError('id', `Row ${otherRow.number} has the same id. Make it unique.`);
        event.sourceId = undefined;
      }
    }
  }
}

/** A stage without a place is allowed, as it can be off the plan; a misspelled one is not. */
function checkStagePlaces(events, places, diagnostics) {
  const placeKeys = new Set(places.map(place => place.nameKey));
  const stagePlaces = places.filter(place => place.name && place.category === 'stage');
  const unplacedEvents = events.filter(event => event.stageKey && !placeKeys.has(event.stageKey));
  for (const [stageKey, stageEvents] of groupBy(unplacedEvents, event => event.stageKey)) {
    const similarPlace = stagePlaces.find(place => isNearlyEqual(place.name, stageKey));
    if (similarPlace) {
      const message = `No place has this name. Write "${similarPlace.name}", or add the place.`;
      stageEvents.forEach(({ row }) => row.reportError('stage', message));
    } else {
      const message = 'No place has this name, so the stage has no pin. Add it to the places.';
      diagnostics.addWarning({ ...stageEvents[0].row.locate('stage'), message });
    }
  }
}

/** Returns the valid events and, for `skipInvalidRows`, what could be read of the invalid ones. */
export async function readEvents(context, places) {
  const { calendar, diagnostics, skipInvalidRows } = context;
  const addRowError = skipInvalidRows ? diagnostics.addSkippedRow : diagnostics.addError;
  const tableRows = await readTable(EVENTS_TABLE, context, addRowError);
  const rows = tableRows ?? [];
  const imagePaths = await readEventImages(rows, context);
  const events = rows.map(row => ({ ...readEvent(row, calendar), imagePath: imagePaths.get(row) }));
  rejectSharedIds(events);
  if (places?.length > 0) {
    checkStagePlaces(events, places, diagnostics);
  }
  return {
    isEventTableEmpty: tableRows?.length === 0,
    events: inferMissingEnds(events.filter(event => event.row.isValid)),
    invalidEvents: events.filter(event => !event.row.isValid),
  };
}
