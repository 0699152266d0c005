import { createContent, createDocument } from '../../src/features/content/contentModel';
import { createEventRecord, createTestFeed, TEST_FESTIVAL } from './testFeed';

/** Returns the app's content model for the options of `createTestFeed`. */
export function createTestContent(options) {
  const { manifest, texts } = createTestFeed(options);
  const documents = Object.entries(texts).map(([name, text]) =>
    createDocument(name, JSON.parse(text)),
  );
  return createContent({ manifest, documents, seedFestival: TEST_FESTIVAL });
}

/** Returns the app's form of an event, for the options of `createEventRecord`. */
export function createTestEvent(options) {
  return createDocument('events.json', [createEventRecord(options)]).value[0];
}

/** Returns the options for an event on Friday 21 May, from times such as "20:00". */
export function createFridayTimes(startTime, endTime) {
  return { start: `2027-05-21 ${startTime}`, end: `2027-05-21 ${endTime}` };
}
