import { createFeedClient } from '../../api/feedClient';
import { getDocumentKind, mergeDocuments, parseJsonFile } from '../../api/feedFiles';
import { assertWithinLimit } from '../../api/limits';
import { validateDocumentInBatches, validateFeed } from '../../api/validateFeed';
import { forEachConcurrently } from '../../utils/concurrency';
import { createContentFileStore, getStoredName } from './contentFileStore';
import { createDocument } from './contentModel';
import { buildContent, createStoredSnapshot, listDocuments } from './contentSnapshot';
import { getDocumentFiles, getImageFiles } from './manifestRules';
import { findSeedFile } from './seedContent';

// With the one background image request, at most four requests run in parallel.
const CONCURRENCY = 3;

/** The distinct files of `manifest` that belong on disk. The seed's images stay in the bundle. */
function getFilesToStore(manifest, seed) {
  const files = [
    ...getDocumentFiles(manifest),
    ...getImageFiles(manifest).filter(file => !findSeedFile(seed, file)?.imageSource),
  ];
  return [...new Map(files.map(file => [getStoredName(file), file])).values()];
}

/** Writes `file` to `path`, checks its hash and resolves to its size. */
async function downloadFile(services, file, path) {
  const { fileSystem, seed } = services;
  // Seed text is copied to disk, because the seed of a later release may not hold it.
  const data = findSeedFile(seed, file)?.text ?? (await createFeedClient(services).fetchFile(file));
  await fileSystem.writeFile(path, data);
  const hash = await fileSystem.computeSha256(path);
  if (hash !== file.hash) {
    throw new Error(
      `Hash mismatch for file "${file.name}": expected ${file.hash}, received ${hash}`,
    );
  }
  return data.length;
}

async function readDocument({ clock, fileSystem }, { name }, path) {
  const value = parseJsonFile(name, await fileSystem.readText(path));
  await validateDocumentInBatches({ name, value }, clock.yieldToEventLoop);
  return createDocument(name, value);
}

/**
 * Gets the files of `manifest` that are not on disk, validates the whole feed, swaps it in and
 * resolves to its snapshot. Any failure before the swap leaves the stored version as it was.
 */
export async function downloadSnapshot(services, { manifest, etag, currentDocuments, onProgress }) {
  const fileStore = createContentFileStore(services);
  await fileStore.createDirectories();
  const sizesByPath = await fileStore.listSizesByPath();

  async function ensureLocalCopy(file) {
    const downloadPath = fileStore.getDownloadPath(file);
    for (const path of [fileStore.getLivePath(file), downloadPath]) {
      if (sizesByPath.has(path) && (await fileStore.isFileIntact(path, file.hash))) {
        return { path, size: sizesByPath.get(path) };
      }
    }
    return { path: downloadPath, size: await downloadFile(services, file, downloadPath) };
  }

  const files = getFilesToStore(manifest, services.seed);
  const documents = new Map();
  const downloadedFiles = [];
  let totalBytes = 0;
  let completedCount = 0;

  onProgress(0);
  await forEachConcurrently(files, CONCURRENCY, async file => {
    const { path, size } = await ensureLocalCopy(file);
    totalBytes += size;
    assertWithinLimit('totalBytes', totalBytes, 'Feed');
    if (getDocumentKind(file.name)) {
      const name = getStoredName(file);
      documents.set(name, currentDocuments.get(name) ?? (await readDocument(services, file, path)));
    }
    completedCount += 1;
    if (path === fileStore.getDownloadPath(file)) {
      downloadedFiles.push(file);
      onProgress(completedCount / files.length);
    }
  });

  validateFeed(mergeDocuments(listDocuments(manifest, documents)));
  const content = buildContent(services.seed, manifest, documents);
  await fileStore.swapManifest({ manifest, etag }, downloadedFiles);
  return createStoredSnapshot(services, { content, documents, etag });
}
