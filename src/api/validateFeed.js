import { DAY_MS } from '../utils/durations';
import { getDocumentKind } from './feedFiles';
import { assertWithinLimit } from './limits';
import { manifestSchema, OBJECT_SCHEMAS, RECORD_SCHEMAS } from './schemas';

// A record takes about 0.2 ms without a JIT compiler, so a batch fits in one frame.
const RECORDS_PER_BATCH = 64;

// Days are compared as YYYY-MM-DD text, which needs a four-digit year on the days around them too.
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;

const COUNT_LIMIT_NAMES = { events: 'eventCount', places: 'placeCount', stations: 'stationCount' };

function assertMatchesSchema(schema, value, subject) {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    throw new Error(`${subject}: ${error.message}`);
  }
}

function assertRecordCount(kind, records, subject) {
  if (COUNT_LIMIT_NAMES[kind]) {
    assertWithinLimit(COUNT_LIMIT_NAMES[kind], records.length, subject);
  }
}

function assertUnique(values, description) {
  const seenValues = new Set();
  for (const value of values) {
    if (seenValues.has(value)) {
      throw new Error(`Duplicate ${description} "${value}"`);
    }
    seenValues.add(value);
  }
}

function assertReferencesExist(records, field, targets) {
  const targetIds = new Set(targets.map(target => target.id));
  const invalidRecord = records.find(record => record[field] && !targetIds.has(record[field]));
  if (invalidRecord) {
    throw new Error(`Record "${invalidRecord.id}" has unknown ${field} "${invalidRecord[field]}"`);
  }
}

function assertEventTimes({ events, festival }) {
  const startTimes = (festival?.days ?? []).map(date => Date.parse(`${date}T12:00:00Z`));
  for (const event of events) {
    const startMs = Date.parse(event.startsAt);
    if (Date.parse(event.endsAt) < startMs) {
      throw new Error(`Event "${event.id}" has endsAt ${event.endsAt} before its startsAt`);
    }
    startTimes.push(startMs);
  }
  const firstMs = startTimes.reduce((a, b) => Math.min(a, b), Infinity);
  const lastMs = startTimes.reduce((a, b) => Math.max(a, b), -Infinity);
  if (firstMs < Date.UTC(MIN_YEAR, 0) || lastMs >= Date.UTC(MAX_YEAR + 1, 0)) {
    throw new Error(
      `Festival days and event starts must be in the years ${MIN_YEAR} to ${MAX_YEAR}`,
    );
  }
  assertWithinLimit('dayCount', Math.floor((lastMs - firstMs) / DAY_MS) + 1, 'Feed');
}

export function validateManifest(manifest) {
  assertWithinLimit('manifestFileCount', manifest?.files?.length ?? 0, 'Manifest');
  assertMatchesSchema(manifestSchema, manifest, 'Manifest');
  assertUnique(
    manifest.files.map(file => file.name),
    'manifest file name',
  );
}

/** Returns the functions that check one parsed JSON file against the schema of its kind. */
function createDocumentChecks({ name, value }) {
  const kind = getDocumentKind(name);
  const subject = `File "${name}"`;
  if (OBJECT_SCHEMAS[kind]) {
    return [() => assertMatchesSchema(OBJECT_SCHEMAS[kind], value, subject)];
  }
  if (!Array.isArray(value)) {
    throw new Error(`${subject}: expected an array of ${kind}`);
  }
  assertRecordCount(kind, value, subject);
  return value.map(
    (record, index) => () =>
      assertMatchesSchema(RECORD_SCHEMAS[kind], record, `${subject}, index ${index}`),
  );
}

/** Checks one parsed JSON file, `{name, value}`. */
export function validateDocument(file) {
  createDocumentChecks(file).forEach(runCheck => runCheck());
}

/** Like `validateDocument`, but awaits `yieldToEventLoop` between batches of records. */
export async function validateDocumentInBatches(file, yieldToEventLoop) {
  for (const [index, runCheck] of createDocumentChecks(file).entries()) {
    if (index > 0 && index % RECORDS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
    runCheck();
  }
}

/** Checks what spans the files of a merged feed: totals, unique ids and references. */
export function validateFeed(feed) {
  for (const kind of Object.keys(RECORD_SCHEMAS)) {
    assertRecordCount(kind, feed[kind], 'Feed');
    assertUnique(
      feed[kind].map(record => record.id),
      `${kind} id`,
    );
  }
  assertReferencesExist(feed.events, 'stageId', feed.stages);
  // Before the map is published, stages and stations may already name their places.
  if (feed.places.length > 0) {
    assertReferencesExist([...feed.stages, ...feed.stations], 'placeId', feed.places);
  }
  assertEventTimes(feed);
}
