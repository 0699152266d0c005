import { normalizeText } from '../../../src/utils/normalizeText';
import { findPlacesByName } from '../source/readPlaces';
import { indexById } from '../../../src/utils/indexById';
import { compareText, findMaxBy, groupBy } from '../utils/collections';
import { isNearlyEqual } from '../utils/text';
import { createIdGenerator, matchRecords } from './matchRecords';
import { resolveEvents } from './resolveEvents';
import { resolveStations } from './resolveStations';

const getNameKey = item => normalizeText(item.name ?? '');

// Several places can share a name ("Toilets"); a renamed place is known by its position.
const PLACE_PASSES = [
  {
    getKey: getNameKey,
    measureDistance: (entry, record) => Math.hypot(entry.x - record.x, entry.y - record.y),
  },
  { getKey: place => `${place.category} ${place.x} ${place.y}` },
];
const STAGE_PASSES = [{ getKey: getNameKey }, { getKey: stage => stage.placeId }];
const PRIZE_PASSES = [
  { getKey: getNameKey },
  {
    getKey: prize => prize.name && `cost ${prize.cost}`,
    measureDistance: (entry, record) => (isNearlyEqual(entry.name, record.name) ? 0 : Infinity),
  },
];

/** Returns a Map from each entry to its id. */
function assignIds(kind, entries, passes, lock) {
  const records = [...lock.published[kind], ...lock.removed[kind]];
  const matches = matchRecords(entries, records, passes);
  const generateId = createIdGenerator({ festivalId: lock.festivalId, entries, records });
  return new Map(
    entries.map(entry => [
      entry,
      matches.get(entry)?.id ?? generateId(entry, `${kind} ${getNameKey(entry)}`),
    ]),
  );
}

function findCommonestSpelling(stageEvents) {
  const names = stageEvents.map(event => event.stageName).sort();
  return findMaxBy([...groupBy(names, name => name).values()], group => group.length)[0];
}

/** Lists the stages that the events name: in the order of the places table, then by name. */
function listStageEntries({ events, invalidEvents, places }, placeIds) {
  const stagedEvents = [...events, ...invalidEvents].filter(event => event.stageKey);
  return [...groupBy(stagedEvents, event => event.stageKey)]
    .map(([key, stageEvents]) => {
      const [place] = findPlacesByName(places, key, 'stage');
      return {
        key,
        name: place?.name ?? findCommonestSpelling(stageEvents),
        placeId: placeIds.get(place) ?? null,
        order: place?.row.number ?? Number.MAX_SAFE_INTEGER,
      };
    })
    .sort((left, right) => left.order - right.order || compareText(left.key, right.key));
}

/** Keeps the stages in use, including one that only the last record of an invalid row names. */
function selectUsedStages(stages, events, places, lock) {
  const usedIds = new Set(events.map(event => event.stageId));
  const [stagesById, placesById] = [indexById(stages), indexById(places)];
  const formerStages = lock.published.stages
    .filter(stage => !stagesById.has(stage.id))
    .map(stage => ({ ...stage, placeId: placesById.has(stage.placeId) ? stage.placeId : null }));
  return [...stages, ...formerStages].filter(stage => usedIds.has(stage.id));
}

/** Turns source entries into feed records, with the ids and secrets that `lock` already gave. */
export function resolveRecords({ source, lock, imageStore }) {
  const placeIds = assignIds('places', source.places, PLACE_PASSES, lock);
  const places = [...placeIds].map(([{ sourceId, name, category, x, y, description }, id]) => ({
    id,
    sourceId,
    name,
    category,
    x,
    y,
    description,
  }));

  const stageIds = assignIds('stages', listStageEntries(source, placeIds), STAGE_PASSES, lock);
  const stages = [...stageIds].map(([{ name, placeId }, id]) => ({ id, name, placeId }));
  const stageIdsByKey = new Map([...stageIds].map(([{ key }, id]) => [key, id]));
  const events = resolveEvents({ source, lock, stageIdsByKey, imageStore });

  const prizeIds = assignIds('prizes', source.prizes, PRIZE_PASSES, lock);
  const prizes = [...prizeIds].map(([{ sourceId, name, cost, stock, icon }, id]) => ({
    id,
    sourceId,
    name,
    cost,
    stock,
    icon,
  }));

  return {
    festival: source.festival,
    sitemap: source.sitemap ?? null,
    info: source.info,
    events,
    stages: selectUsedStages(stages, events, places, lock),
    places,
    stations: resolveStations({ source, lock, placeIds }),
    prizes,
  };
}
