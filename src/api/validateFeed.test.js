import fc from 'fast-check';
import { createEventRecord, createTestFeed, TEST_FESTIVAL } from '../../test/helpers/testFeed';
import { createContent, createDocument } from '../features/content/contentModel';
import { DOCUMENT_KINDS, mergeDocuments } from './feedFiles';
import {
  validateDocument,
  validateDocumentInBatches,
  validateFeed,
  validateManifest,
} from './validateFeed';

const { manifest } = createTestFeed();
const ACTIVE_WINDOW = { activeFrom: '2027-05-20T00:00:00Z', activeTo: '2027-05-24T00:00:00Z' };

const VALID_FEED = {
  festival: { ...TEST_FESTIVAL, notice: { text: 'Rain', expiresAt: null } },
  sitemap: { imagePath: 'plan.png', widthPx: 4096, heightPx: 100, bounds: null },
  events: [createEventRecord({ imagePath: 'posters/a.png', previousStartsAt: null })],
  stages: [{ id: 'main', name: 'Main Stage', placeId: 'field' }],
  places: [{ id: 'field', name: 'Field', category: 'stage', x: 0, y: 1, description: '' }],
  stations: [
    { id: 'A', name: 'Gate', placeId: 'field', points: 100, secret: 's', ...ACTIVE_WINDOW },
  ],
  prizes: [{ id: 'mug', name: 'Mug', cost: 0, stock: 0 }],
  info: [{ id: 'faq', kind: 'faq', title: 'FAQ', body: '', contacts: [{ label: 'Desk' }] }],
};

const toDocuments = feed =>
  Object.entries(feed).map(([kind, value]) => ({ name: `${kind}.json`, value }));

function validateAll(feed) {
  toDocuments(feed).forEach(validateDocument);
  validateFeed(mergeDocuments(toDocuments(feed)));
}

/** Returns the valid feed with `fields` set on the object, or the first record, of `kind`. */
function changeFields(kind, fields) {
  const value = VALID_FEED[kind];
  const changedValue = Array.isArray(value)
    ? [{ ...value[0], ...fields }]
    : { ...value, ...fields };
  return { ...VALID_FEED, [kind]: changedValue };
}

function getErrorMessage(validate) {
  try {
    validate();
    return null;
  } catch (error) {
    return error.message;
  }
}

test('a feed with every kind is valid', () => {
  expect(() => validateAll(VALID_FEED)).not.toThrow();
});

test('a stage may name its place before any place is published', () => {
  expect(() => validateAll({ ...VALID_FEED, places: [] })).not.toThrow();
});

test.each([
  ['events', { title: '' }, 'File "events.json", index 0: title is a required field'],
  ['events', { id: 7 }, 'id must be a `string` type'],
  ['events', { id: '__proto__' }, 'id must be an id that is not a reserved word'],
  ['events', { cancelled: 'false' }, 'cancelled must be a `boolean` type'],
  ['events', { startsAt: '2027-05-21T21:00' }, 'must be an ISO timestamp with an offset'],
  ['events', { endsAt: '2027-05-21T20:59:00+02:00' }, 'before its startsAt'],
  ['events', { imagePath: 'https://cdn.example.org/a.png' }, 'must be a relative path'],
  ['events', { imagePath: '//cdn.example.org/a.png' }, 'must be a relative path'],
  ['festival', { timeZone: 'Warsaw' }, 'timeZone must be an IANA time zone, received "Warsaw"'],
  ['festival', { dayStartsAt: '6:00' }, 'dayStartsAt must be a time as HH:mm'],
  ['festival', { days: ['2027-01-21'] }, 'Feed: dayCount is 121, the limit is 120'],
  ['stages', { placeId: 'moon' }, 'Record "main" has unknown placeId "moon"'],
  ['places', { x: 1.01 }, 'x must be less than or equal to 1'],
  ['stations', { points: 0 }, 'points must be greater than or equal to 1'],
  ['stations', { points: 101 }, 'points must be less than or equal to 100'],
  ['prizes', { cost: -1 }, 'cost must be greater than or equal to 0'],
])('%s with %j is refused', (kind, fields, expectedMessage) => {
  expect(() => validateAll(changeFields(kind, fields))).toThrow(expectedMessage);
});

test('the record limit applies to the files of a kind together', () => {
  const stations = Array.from({ length: 501 }, (_, index) => ({ id: `s${index}` }));

  expect(() => validateFeed({ ...VALID_FEED, stations })).toThrow(
    'Feed: stationCount is 501, the limit is 500',
  );
});

test.each([
  [{ version: '3' }, 'version must be a `number` type'],
  [{ updatedAt: 'today' }, 'updatedAt must be an ISO timestamp'],
  [{ staffPinHash: '1234' }, 'staffPinHash must be a lowercase hex SHA-256 or empty'],
  [{ files: [{ name: 'events.json', hash: 'abc' }] }, 'hash must be a lowercase hex SHA-256'],
  [{ files: [manifest.files[0], manifest.files[0]] }, 'Duplicate manifest file name'],
])('a manifest with %j is refused', (fields, expectedMessage) => {
  expect(() => validateManifest({ ...manifest, ...fields })).toThrow(expectedMessage);
});

describe('validateDocumentInBatches', () => {
  const createEventsFile = (count, ...lastRecords) => ({
    name: 'events.json',
    value: [...Array(count).fill(createEventRecord()), ...lastRecords],
  });

  test.each([
    [64, 0],
    [200, 3],
  ])('with %i records yields %i times', async (recordCount, expectedCount) => {
    const yieldToEventLoop = jest.fn();

    await validateDocumentInBatches(createEventsFile(recordCount), yieldToEventLoop);

    expect(yieldToEventLoop).toHaveBeenCalledTimes(expectedCount);
  });

  test('rejects for a record of the last batch', async () => {
    await expect(validateDocumentInBatches(createEventsFile(130, null), jest.fn())).rejects.toThrow(
      'File "events.json", index 130',
    );
  });
});

describe('arbitrary JSON', () => {
  const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 };
  const MESSAGE_PATTERN = /^(File "|Manifest:|Feed:|Record "|Event "|Duplicate |Festival days )/;
  const kinds = fc.constantFrom(...DOCUMENT_KINDS);
  const timestamps = fc
    .date({ min: new Date('0100-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map(date => date.toISOString());

  /** A feed is refused with a message of ours, or the app can build its model from it. */
  function expectRefusalOrContent(feed) {
    const message = getErrorMessage(() => validateAll(feed));
    if (message !== null) {
      expect(message).toMatch(MESSAGE_PATTERN);
      return;
    }
    const documents = toDocuments(feed).map(({ name, value }) => createDocument(name, value));
    const { days, events } = createContent({ manifest, documents, seedFestival: TEST_FESTIVAL });
    expect(new Set(days.flatMap(day => day.events))).toEqual(new Set(events));
  }

  test('as a manifest is refused with a message', () => {
    const property = fc.property(fc.jsonValue(), value => {
      expect(() => validateManifest(value)).toThrow(MESSAGE_PATTERN);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('as a whole file is refused or usable', () => {
    const property = fc.property(kinds, fc.jsonValue(), (kind, value) =>
      expectRefusalOrContent({ ...VALID_FEED, [kind]: value }),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('in one field is refused or usable', () => {
    const fields = DOCUMENT_KINDS.flatMap(kind =>
      Object.keys([VALID_FEED[kind]].flat()[0]).map(field => [kind, field]),
    );
    const values = fc.oneof(fc.jsonValue(), timestamps);
    const property = fc.property(fc.constantFrom(...fields), values, ([kind, field], value) =>
      expectRefusalOrContent(changeFields(kind, { [field]: value })),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('with an event in any year is refused or usable', () => {
    const property = fc.property(timestamps, startsAt =>
      expectRefusalOrContent({
        ...changeFields('events', { startsAt, endsAt: startsAt }),
        festival: {},
      }),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
