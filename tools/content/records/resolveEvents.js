import { normalizeText } from '../../../src/utils/normalizeText';
import { compareText } from '../utils/collections';
import { isNearlyEqual } from '../utils/text';
import { createIdGenerator, matchRecords } from './matchRecords';

// Larger than any distance in milliseconds between two starts.
const LAST_RESORT_DISTANCE = 1e12;
const TIE_BREAK_FIELDS = [
  'stageId',
  'endMs',
  'title',
  'description',
  'category',
  'imagePath',
  'cancelled',
];

/** Nearest start first, then fewest differences; a removed record only after all published ones. */
function measureEventDistance(entry, record) {
  if (record.isRemoved && !entry.row.isValid) {
    return Infinity;
  }
  const startDistance =
    entry.startMs === undefined ? LAST_RESORT_DISTANCE : Math.abs(entry.startMs - record.startMs);
  const differenceCount = TIE_BREAK_FIELDS.filter(field => entry[field] !== record[field]).length;
  return startDistance + differenceCount + (record.isRemoved ? 2 * LAST_RESORT_DISTANCE : 0);
}

const MATCH_PASSES = [
  {
    getKey: event => `${event.titleKey}\n${event.stageId}\n${event.startMs}`,
    measureDistance: measureEventDistance,
  },
  { getKey: event => event.titleKey, measureDistance: measureEventDistance },
  {
    getKey: event => `${event.stageId}\n${event.startMs}`,
    // An invalid row may have lost its title; its slot still says which act it is.
    measureDistance: (entry, record) =>
      !entry.title || isNearlyEqual(entry.title, record.title)
        ? measureEventDistance(entry, record)
        : Infinity,
  },
];

/** A total order on content, so that the order of the rows changes neither ids nor bytes. */
function compareEntries(left, right) {
  return (
    (left.startMs ?? 0) - (right.startMs ?? 0) ||
    compareText(left.titleKey, right.titleKey) ||
    compareText(left.stageId, right.stageId) ||
    (left.endMs ?? 0) - (right.endMs ?? 0) ||
    compareText(left.description, right.description) ||
    Number(left.cancelled) - Number(right.cancelled)
  );
}

function createEventRecord(entry, id, previous, calendar) {
  const hasNewStart = Boolean(previous) && previous.startMs !== entry.startMs;
  const hasNewStage = Boolean(previous) && previous.stageId !== entry.stageId;
  return {
    id,
    sourceId: entry.sourceId,
    title: entry.title,
    stageId: entry.stageId,
    category: entry.category,
    startsAt: calendar.formatTimestamp(entry.startMs),
    endsAt: calendar.formatTimestamp(entry.endMs),
    previousStartsAt: hasNewStart ? previous.startsAt : previous?.previousStartsAt,
    description: entry.description,
    imagePath: entry.imagePath,
    changed: hasNewStart || hasNewStage || Boolean(previous?.changed),
    cancelled: entry.cancelled,
  };
}

/** Returns the event records. A published act whose row is now invalid keeps its last record. */
export function resolveEvents({ source, lock, stageIdsByKey, imageStore }) {
  const toCandidate = isRemoved => record => ({
    ...record,
    isRemoved,
    titleKey: normalizeText(record.title),
    startMs: Date.parse(record.startsAt),
    endMs: Date.parse(record.endsAt),
  });
  const records = [
    ...lock.published.events.map(toCandidate(false)),
    ...lock.removed.events.map(toCandidate(true)),
  ];
  const entries = [...source.events, ...source.invalidEvents]
    .map(event => ({
      ...event,
      titleKey: normalizeText(event.title ?? ''),
      stageId: stageIdsByKey.get(event.stageKey),
    }))
    .sort(compareEntries);
  const matches = matchRecords(entries, records, MATCH_PASSES);
  const generateId = createIdGenerator({ festivalId: source.festivalId, entries, records });

  return entries
    .flatMap(entry => {
      const previous = matches.get(entry);
      if (entry.row.isValid) {
        const key = `${entry.titleKey}\n${entry.stageKey}\n${entry.startMs}`;
        const id = previous?.id ?? generateId(entry, key);
        return [createEventRecord(entry, id, previous, source.calendar)];
      }
      if (!previous || previous.isRemoved) {
        return [];
      }
      const { isRemoved, titleKey, startMs, endMs, ...record } = previous;
      return [{ ...record, imagePath: imageStore.keepPublishedImage(record.imagePath) }];
    })
    .sort(
      (left, right) =>
        Date.parse(left.startsAt) - Date.parse(right.startsAt) || compareText(left.id, right.id),
    );
}
