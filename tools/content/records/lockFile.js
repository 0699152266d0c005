import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { mergeDocuments, parseJsonFile } from '../../../src/api/feedFiles';
import { indexById } from '../../../src/utils/indexById';
import { readFileIfExists } from '../utils/files';

export const LOCK_FILE_NAME = 'content.lock.json';

const FORMAT_VERSION = 1;
const IDENTIFIED_KINDS = ['events', 'stages', 'places', 'stations', 'prizes'];

const mapKinds = getRecords =>
  Object.fromEntries(IDENTIFIED_KINDS.map(kind => [kind, getRecords(kind)]));

/**
 * The lock is the tool's memory between builds:
 * - `formatVersion`: the version of this structure.
 * - `published`: the feed of `version`; a record's `sourceId` is the value of its id column.
 * - `removed`: records that left the feed, which get their id back if they return.
 * - `images`: converted images by source hash.
 * - `retiredFiles`: the version at which each outdated feed file was first unused.
 */
export function createEmptyLock(festivalId) {
  return {
    formatVersion: FORMAT_VERSION,
    festivalId,
    version: 0,
    published: mergeDocuments([]),
    removed: mapKinds(() => []),
    images: {},
    retiredFiles: {},
  };
}

function isLock(value) {
  const hasRecords = group => IDENTIFIED_KINDS.every(kind => Array.isArray(group?.[kind]));
  return (
    Number.isInteger(value?.version) &&
    hasRecords(value.published) &&
    hasRecords(value.removed) &&
    Boolean(value.images && value.retiredFiles)
  );
}

function parseLock(fileName, text) {
  try {
    const lock = parseJsonFile(fileName, text);
    if (!isLock(lock)) {
      throw new Error(`File "${fileName}" lacks the version or the records`);
    }
    return lock;
  } catch (error) {
    throw new Error(
      `${error.message}. Restore it from a backup, or delete it and build into the output ` +
        'directory of the published feed.',
    );
  }
}

/** An earlier edition's lock is kept, so that undoing a mistyped festival id loses no secret. */
export function getArchivedLockFileName(festivalId) {
  return `content.lock.${encodeURIComponent(festivalId)}.json`;
}

/** Returns null if there is no such lock file. */
export function readLockFile(sourceDirectory, fileName = LOCK_FILE_NAME) {
  const bytes = readFileIfExists(path.join(sourceDirectory, fileName));
  const lock = bytes && parseLock(fileName, bytes.toString());
  if (lock?.formatVersion > FORMAT_VERSION) {
    throw new Error(
      `File "${fileName}" has formatVersion ${lock.formatVersion}, and this tool reads up to ` +
        `${FORMAT_VERSION}. Update Stagehop.`,
    );
  }
  return lock;
}

export function writeLockFile(sourceDirectory, lock, fileName = LOCK_FILE_NAME) {
  const filePath = path.join(sourceDirectory, fileName);
  const text = `${JSON.stringify(lock, null, 2)}\n`;
  if (readFileIfExists(filePath)?.toString() !== text) {
    writeFileAtomic.sync(filePath, text);
  }
}

/** Returns `lock` after `feed` was published as `version`. */
export function advanceLock(lock, feed, version) {
  const removed = mapKinds(kind => {
    const currentRecords = indexById(feed[kind]);
    return [...lock.published[kind], ...lock.removed[kind]].filter(
      record => !currentRecords.has(record.id),
    );
  });
  return { ...lock, version, published: feed, removed };
}
