import fs from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { MANIFEST_FILE_NAME } from '../../../src/api/feedFiles';
import { listFileNames } from '../utils/files';
import { isHashedFileName, readHashedFile } from './hashedFiles';

// A phone in mid-sync, or behind a stale cache, still asks for the files of an older manifest.
const RETAINED_VERSION_COUNT = 10;

export function listMissingFiles(outputDirectory, files) {
  return files.filter(file => !readHashedFile(outputDirectory, file.name));
}

export async function writeFeedFiles(outputDirectory, files) {
  fs.mkdirSync(outputDirectory, { recursive: true });
  await Promise.all(
    files.map(({ name, bytes }) => writeFileAtomic(path.join(outputDirectory, name), bytes)),
  );
}

export function writeManifest(outputDirectory, manifest) {
  writeFileAtomic.sync(path.join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}

/** Maps each of the tool's files that `version` does not use to the version that retired it. */
export function listRetiredFiles(outputDirectory, files, previousRetiredFiles, version) {
  const usedNames = new Set(files.map(file => file.name));
  return Object.fromEntries(
    listFileNames(outputDirectory)
      .filter(name => isHashedFileName(name) && !usedNames.has(name))
      .map(name => [name, previousRetiredFiles[name] ?? version]),
  );
}

export function deleteExpiredFiles(outputDirectory, retiredFiles, version) {
  for (const [name, retiredVersion] of Object.entries(retiredFiles)) {
    if (version - retiredVersion >= RETAINED_VERSION_COUNT) {
      fs.rmSync(path.join(outputDirectory, name));
    }
  }
}
