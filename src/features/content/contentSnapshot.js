import { parseJsonFile } from '../../api/feedFiles';
import { createContentFileStore, getStoredName } from './contentFileStore';
import { createContent, createDocument } from './contentModel';
import { getDocumentFiles, getImageFiles, isSeedNewer } from './manifestRules';
import { findSeedFile, readSeedFestival } from './seedContent';

/*
 * A snapshot is one whole version of the content:
 *   content        the model that selectors read
 *   documents      the parsed JSON files by stored name, which the next sync reuses
 *   imageSources   `Image` sources by image path
 *   etag           of the manifest, or null
 *   isStoredWhole  false for the seed and when an image is missing: the next sync checks every file
 * It is frozen so that Immer does not walk thousands of events when it enters the store.
 */

/** Returns the values of `documents` in the order of `manifest`. */
export function listDocuments(manifest, documents) {
  return getDocumentFiles(manifest).map(file => documents.get(getStoredName(file)));
}

export function buildContent(seed, manifest, documents) {
  return createContent({
    manifest,
    documents: listDocuments(manifest, documents),
    seedFestival: readSeedFestival(seed),
  });
}

/** Resolves to the snapshot of `content`, whose manifest is live on disk. */
export async function createStoredSnapshot(services, { content, documents, etag }) {
  const { fileSystem, seed } = services;
  const { manifest } = content;
  const fileStore = createContentFileStore(services);

  async function findImageSource(file) {
    const path = fileStore.getLivePath(file);
    return (await fileStore.isFileIntact(path, file.hash))
      ? { uri: fileSystem.getFileUri(path) }
      : findSeedFile(seed, file)?.imageSource;
  }

  const listedImages = await Promise.all(
    getImageFiles(manifest).map(async file => [file.name, await findImageSource(file)]),
  );
  return Object.freeze({
    content,
    documents,
    imageSources: {
      ...(manifest.festivalId === seed.manifest.festivalId ? seed.images : {}),
      ...(await fileStore.listImageSources(manifest.festivalId)),
      ...Object.fromEntries(listedImages),
    },
    etag,
    isStoredWhole: listedImages.every(([, imageSource]) => imageSource),
  });
}

function createDocumentEntry(file, text) {
  return [getStoredName(file), createDocument(file.name, parseJsonFile(file.name, text))];
}

function createSeedSnapshot(seed) {
  const documents = new Map(
    getDocumentFiles(seed.manifest).map(file => createDocumentEntry(file, seed.texts[file.name])),
  );
  return Object.freeze({
    content: buildContent(seed, seed.manifest, documents),
    documents,
    imageSources: seed.images,
    etag: null,
    isStoredWhole: false,
  });
}

async function loadStoredSnapshot(services) {
  const { fileSystem, seed } = services;
  const fileStore = createContentFileStore(services);
  await fileStore.createDirectories();
  const live = await fileStore.readLiveManifest();
  if (!live || isSeedNewer(seed.manifest, live.manifest)) {
    return null;
  }

  // A matching hash proves that the file passed validation when it was downloaded.
  async function readDocumentEntry(file) {
    const path = fileStore.getLivePath(file);
    if (!(await fileStore.isFileIntact(path, file.hash))) {
      throw new Error(`Stored file "${file.name}" is missing or damaged`);
    }
    return createDocumentEntry(file, await fileSystem.readText(path));
  }

  const documents = new Map(
    await Promise.all(getDocumentFiles(live.manifest).map(readDocumentEntry)),
  );
  const content = buildContent(seed, live.manifest, documents);
  return createStoredSnapshot(services, { content, documents, etag: live.etag });
}

/** Resolves to the stored content, or to the seed if that is absent, older or damaged. */
export async function loadLocalSnapshot(services) {
  const storedSnapshot = await loadStoredSnapshot(services).catch(() => null);
  return storedSnapshot ?? createSeedSnapshot(services.seed);
}
