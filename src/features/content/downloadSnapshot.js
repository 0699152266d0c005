import { createFeedClient } from '../../api/feedClient';
import { getDocumentKind, mergeDocuments, parseJsonFile } from '../../api/feedFiles';
import { assertWithinLimit } from '../../api/limits';
import { validateDocument, validateFeed } from '../../api/validateFeed';
import { forEachConcurrently } from '../../utils/concurrency';
import { createContentFileStore, getStoredName } from './contentFileStore';
import { createDocument } from './contentModel';
import { createStoredSnapshot, getDocuments } from './contentSnapshot';
import { getKnownFiles } from './manifestRules';
import { findSeedFile } from './seedContent';

// With the one background image request, at most four requests run in parallel.
const CONCURRENCY = 3;

function getUniqueFiles(manifest) {
  return [...new Map(getKnownFiles(manifest).map(file => [getStoredName(file), file])).values()];
}

/**
 * Gets the files of `manifest` that `currentFiles` lacks, validates the whole feed, swaps it in on
 * disk and resolves to its snapshot. A rejection leaves the stored version as it was.
 */
export async function downloadSnapshot(services, { manifest, etag, currentFiles, onProgress }) {
  const { fileSystem, seed } = services;
  const feedClient = createFeedClient(services);
  const fileStore = createContentFileStore(services);
  await fileStore.createDirectories();
  const liveSizes = await fileStore.listLiveFiles();
  const downloadSizes = await fileStore.listDownloads();

  const storedFiles = new Map();
  const downloadedFiles = [];
  let totalBytes = 0;

  function countBytes(byteCount) {
    totalBytes += byteCount;
    assertWithinLimit('totalBytes', totalBytes, 'Feed');
  }

  async function hasIntactCopy(file, path, sizes) {
    const size = sizes.get(getStoredName(file));
    const isIntact = size !== undefined && (await fileSystem.computeSha256(path)) === file.hash;
    countBytes(isIntact ? size : 0);
    return isIntact;
  }

  async function downloadFile(file, path) {
    // Seed text is copied to disk, because the seed of a later release may not hold it.
    const data = findSeedFile(seed, file)?.text ?? (await feedClient.fetchFile(file.name)).bytes;
    countBytes(data.length);
    await fileSystem.writeFile(path, data);
    const hash = await fileSystem.computeSha256(path);
    if (hash !== file.hash) {
      throw new Error(
        `Hash mismatch for file "${file.name}": expected ${file.hash}, received ${hash}`,
      );
    }
  }

  /** Resolves to the path of a copy of `file` with the expected hash. */
  async function ensureLocalCopy(file) {
    if (await hasIntactCopy(file, fileStore.getLivePath(file), liveSizes)) {
      return fileStore.getLivePath(file);
    }
    const path = fileStore.getDownloadPath(file);
    if (!(await hasIntactCopy(file, path, downloadSizes))) {
      await downloadFile(file, path);
    }
    downloadedFiles.push(file);
    return path;
  }

  async function readDocument({ name }, path) {
    const value = parseJsonFile(name, await fileSystem.readText(path));
    validateDocument({ name, value });
    return createDocument(name, value);
  }

  const missingFiles = [];
  for (const file of getUniqueFiles(manifest)) {
    const storedName = getStoredName(file);
    if (currentFiles.has(storedName) && liveSizes.has(storedName)) {
      storedFiles.set(storedName, currentFiles.get(storedName));
      countBytes(liveSizes.get(storedName));
    } else if (!findSeedFile(seed, file)?.imageSource) {
      missingFiles.push(file);
    }
  }

  let completedCount = 0;
  onProgress(0);
  await forEachConcurrently(missingFiles, CONCURRENCY, async file => {
    const path = await ensureLocalCopy(file);
    if (getDocumentKind(file.name)) {
      storedFiles.set(getStoredName(file), { document: await readDocument(file, path) });
    }
    completedCount += 1;
    onProgress(completedCount / missingFiles.length);
  });
  validateFeed(mergeDocuments(getDocuments(manifest, storedFiles)));

  await fileStore.swapManifest({ manifest, etag }, downloadedFiles);
  for (const file of missingFiles.filter(({ name }) => !getDocumentKind(name))) {
    const uri = fileSystem.getFileUri(fileStore.getLivePath(file));
    storedFiles.set(getStoredName(file), { imageSource: { uri } });
  }
  return createStoredSnapshot(services, { manifest, etag, storedFiles });
}
