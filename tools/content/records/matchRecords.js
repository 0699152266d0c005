import { groupBy } from '../utils/collections';
import { computeSha256 } from '../utils/computeSha256';

// Every pair within a batch is measured; the cap bounds the work when thousands share one key.
const MAX_BATCH_SIZE = 200;
const GENERATED_ID_LENGTH = 8;

function listPairsByDistance(entries, records, measureDistance) {
  return entries
    .flatMap(entry =>
      records
        // Two different explicit ids are two different records, however alike.
        .filter(record => !entry.sourceId || !record.sourceId)
        .map(record => ({ entry, record, distance: measureDistance(entry, record) })),
    )
    .filter(({ distance }) => distance < Infinity)
    .sort((left, right) => left.distance - right.distance);
}

/**
 * Pairs source entries one to one with earlier records, and returns a Map from entry to record.
 * An explicit id (`sourceId`) decides first. Each of `passes` then pairs the remaining entries and
 * records that share its `getKey`, nearest first; a `measureDistance` of Infinity forbids a pair.
 */
export function matchRecords(entries, records, passes) {
  const matches = new Map();
  const matchedRecords = new Set();
  function addMatch({ entry, record }) {
    if (record && !matches.has(entry) && !matchedRecords.has(record)) {
      matches.set(entry, record);
      matchedRecords.add(record);
    }
  }

  for (const field of ['sourceId', 'id']) {
    const recordsById = new Map(records.map(record => [record[field], record]));
    entries
      .filter(entry => entry.sourceId)
      .forEach(entry => addMatch({ entry, record: recordsById.get(entry.sourceId) }));
  }

  for (const { getKey, measureDistance = () => 0 } of passes) {
    const recordGroups = groupBy(
      records.filter(record => !matchedRecords.has(record)),
      getKey,
    );
    const unmatchedEntries = entries.filter(entry => !matches.has(entry));
    for (const [key, entryGroup] of groupBy(unmatchedEntries, getKey)) {
      const recordGroup = (key && recordGroups.get(key)) || [];
      for (let index = 0; index < entryGroup.length; index += MAX_BATCH_SIZE) {
        const entryBatch = entryGroup.slice(index, index + MAX_BATCH_SIZE);
        const recordBatch =
          entryGroup.length > MAX_BATCH_SIZE
            ? recordGroup.slice(index, index + MAX_BATCH_SIZE)
            : recordGroup;
        listPairsByDistance(entryBatch, recordBatch, measureDistance).forEach(addMatch);
      }
    }
  }
  return matches;
}

/**
 * Returns a function that gives a new entry its explicit id, or an unused one derived from `key`.
 * Derived ids make a first build reproducible, and differ between editions.
 */
export function createIdGenerator({
  festivalId,
  entries,
  records,
  formatId = hash => hash.slice(0, GENERATED_ID_LENGTH),
}) {
  const usedIds = new Set([...records, ...entries].flatMap(item => [item.id, item.sourceId]));
  const attemptCounts = new Map();
  return (entry, key) => {
    if (entry.sourceId) {
      return entry.sourceId;
    }
    let id;
    do {
      const attempt = attemptCounts.get(key) ?? 0;
      attemptCounts.set(key, attempt + 1);
      id = formatId(computeSha256(JSON.stringify([festivalId, key, attempt])));
    } while (usedIds.has(id));
    usedIds.add(id);
    return id;
  };
}
