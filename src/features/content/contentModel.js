import { getDocumentKind, mergeDocuments } from '../../api/feedFiles';
import { indexById } from '../../utils/indexById';
import { createFestivalDays } from './festivalDays';

function createEvent(record) {
  return {
    id: record.id,
    title: record.title,
    stageId: record.stageId,
    category: record.category,
    startsAt: record.startsAt,
    endsAt: record.endsAt,
    startMs: Date.parse(record.startsAt),
    endMs: Date.parse(record.endsAt),
    previousStartMs: record.previousStartsAt ? Date.parse(record.previousStartsAt) : null,
    description: record.description ?? '',
    imagePath: record.imagePath ?? null,
    changed: record.changed ?? false,
    cancelled: record.cancelled ?? false,
  };
}

// A hand-written feed may spell these as "game station", "prize_desk" and so on.
const PLACE_CATEGORIES_BY_LETTERS = new Map([
  ['gamestation', 'station'],
  ['prizedesk', 'prizeDesk'],
]);

function createPlace(record) {
  const letters = record.category.toLowerCase().replace(/[^a-z]/g, '');
  return { ...record, category: PLACE_CATEGORIES_BY_LETTERS.get(letters) ?? record.category };
}

const RECORD_CONVERTERS = { events: createEvent, places: createPlace };

/** Converts a valid JSON file to the app's form, once, so unchanged files keep their objects. */
export function createDocument(name, value) {
  const convertRecord = RECORD_CONVERTERS[getDocumentKind(name)];
  return { name, value: convertRecord ? value.map(convertRecord) : value };
}

function createFestival(manifest, feedFestival, seedFestival) {
  const { days, notice, ...seedSettings } = seedFestival;
  const settings = feedFestival ?? seedSettings;
  return {
    id: manifest.festivalId,
    name: settings.name ?? seedSettings.name,
    timeZone: settings.timeZone ?? seedSettings.timeZone,
    dayStartsAt: settings.dayStartsAt ?? seedSettings.dayStartsAt,
    venue: settings.venue ?? null,
    storeLinks: settings.storeLinks ?? {},
    notice: settings.notice ?? null,
    days: settings.days ?? [],
  };
}

/** Builds the read-only model that selectors use. `events` and each day's events are by start. */
export function createContent({ manifest, documents, seedFestival }) {
  const feed = mergeDocuments(documents);
  const festival = createFestival(manifest, feed.festival, seedFestival);
  const events = feed.events.sort((a, b) => a.startMs - b.startMs);

  return {
    manifest,
    festival,
    days: createFestivalDays(events, festival),
    events,
    eventsById: indexById(events),
    stages: feed.stages,
    stagesById: indexById(feed.stages),
    places: feed.places,
    placesById: indexById(feed.places),
    siteMap: feed.sitemap,
    stations: feed.stations,
    stationsById: indexById(feed.stations),
    prizes: feed.prizes,
    infoSections: feed.info,
  };
}
