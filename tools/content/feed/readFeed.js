import path from 'node:path';
import {
  getDocumentKind,
  MANIFEST_FILE_NAME,
  mergeDocuments,
  parseJsonFile,
} from '../../../src/api/feedFiles';
import { validateDocument, validateFeed, validateManifest } from '../../../src/api/validateFeed';
import { computeSha256 } from '../utils/computeSha256';
import { readFileIfExists } from '../utils/files';

/** Returns the validated manifest of `feedDirectory`, or null if it has none. */
export function readManifest(feedDirectory) {
  const manifestPath = path.join(feedDirectory, MANIFEST_FILE_NAME);
  const bytes = readFileIfExists(manifestPath);
  if (!bytes) {
    return null;
  }
  try {
    const manifest = parseJsonFile(MANIFEST_FILE_NAME, bytes.toString());
    validateManifest(manifest);
    return manifest;
  } catch (error) {
    throw new Error(
      `"${manifestPath}" is not a feed manifest (${error.message}). ` +
        'Delete it or choose another directory.',
    );
  }
}

export function readFeedFile(feedDirectory, name) {
  const bytes = readFileIfExists(path.join(feedDirectory, name));
  if (!bytes) {
    throw new Error(`File "${name}" is missing from the feed in "${feedDirectory}"`);
  }
  return { name, hash: computeSha256(bytes), bytes };
}

/** Reads the files of `manifest`, and checks their hashes, schemas and references. */
export function readFeed(feedDirectory, manifest) {
  const files = manifest.files.map(({ name, hash: expectedHash }) => {
    const file = readFeedFile(feedDirectory, name);
    if (file.hash !== expectedHash) {
      throw new Error(
        `Hash mismatch for file "${name}": expected ${expectedHash}, received ${file.hash}`,
      );
    }
    return file;
  });
  const documents = files
    .filter(({ name }) => getDocumentKind(name))
    .map(({ name, bytes }) => ({ name, value: parseJsonFile(name, bytes.toString()) }));
  documents.forEach(validateDocument);
  const feed = mergeDocuments(documents);
  validateFeed(feed);
  return { feed, files };
}
