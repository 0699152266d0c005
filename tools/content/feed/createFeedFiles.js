import { assertWithinLimit } from '../../../src/api/limits';
import { validateDocument, validateFeed } from '../../../src/api/validateFeed';
import { groupBy } from '../utils/collections';
import { createHashedFile } from './hashedFiles';

const omitSourceId = ({ sourceId, ...record }) => record;

/** Events are split by stage, so that moving one act makes phones download one small file. */
function listDocuments(feed) {
  const eventsByStage = groupBy(feed.events, event => event.stageId);
  const recordDocuments = [
    ...['stages', 'places', 'stations', 'prizes', 'info'].map(kind => [kind, feed[kind]]),
    ...feed.stages.map(stage => ['events', eventsByStage.get(stage.id)]),
  ];
  return [
    ['festival', feed.festival],
    ...(feed.sitemap ? [['sitemap', feed.sitemap]] : []),
    ...recordDocuments
      .filter(([, records]) => records.length > 0)
      .map(([kind, records]) => [kind, records.map(omitSourceId)]),
  ];
}

function createDocumentFile([kind, value], trustedNames) {
  const file = createHashedFile(kind, 'json', Buffer.from(JSON.stringify(value)));
  if (!trustedNames.has(file.name)) {
    validateDocument({ name: file.name, value });
  }
  return file;
}

export function listEventImagePaths(feed) {
  return [...new Set(feed.events.map(event => event.imagePath).filter(Boolean))].sort();
}

/**
 * Serializes `feed` and checks it as the app will. `manifestFiles` download during a sync and
 * `eventImageFiles` after it. Files named in `trustedNames` passed the schemas in an earlier build.
 */
export function createFeedFiles(feed, imageStore, trustedNames) {
  validateFeed(feed);
  const manifestFiles = [
    ...listDocuments(feed).map(document => createDocumentFile(document, trustedNames)),
    imageStore.getFile(feed.sitemap?.imagePath),
  ].filter(Boolean);
  assertWithinLimit('manifestFileCount', manifestFiles.length, 'Feed (one file a stage)');
  for (const { name, bytes } of manifestFiles) {
    assertWithinLimit('fileBytes', bytes.length, `File "${name}"`);
  }
  const totalBytes = manifestFiles.reduce((sum, file) => sum + file.bytes.length, 0);
  assertWithinLimit('totalBytes', totalBytes, 'Feed');
  return { manifestFiles, eventImageFiles: listEventImagePaths(feed).map(imageStore.getFile) };
}
