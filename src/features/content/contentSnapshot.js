import { getDocumentKind, parseJsonFile } from '../../api/feedFiles';
import { createContentFileStore, getStoredName } from './contentFileStore';
import { createContent, createDocument } from './contentModel';
import { getKnownFiles, isSeedNewer } from './manifestRules';
import { findSeedFile, readSeedFestival } from './seedContent';

/*
 * A snapshot is one whole version of the content:
 *   content       the model that selectors read
 *   imageSources  `Image` sources by image path
 *   storedFiles   the verified files on disk by stored name, each a `{document}` or `{imageSource}`
 *   etag          of the manifest, or null
 *   isStoredWhole false for the seed and when an image is missing: the next sync checks every file
 * It is frozen so that Immer does not walk thousands of events when it enters the store.
 */

export function getDocuments(manifest, storedFiles) {
  return manifest.files
    .filter(file => getDocumentKind(file.name))
    .map(file => storedFiles.get(getStoredName(file)).document);
}

export async function createStoredSnapshot(services, { manifest, etag, storedFiles }) {
  const { seed } = services;
  const listedImages = getKnownFiles(manifest)
    .filter(file => !getDocumentKind(file.name))
    .map(file => [
      file.name,
      storedFiles.get(getStoredName(file))?.imageSource ?? findSeedFile(seed, file)?.imageSource,
    ]);

  return Object.freeze({
    content: createContent({
      manifest,
      documents: getDocuments(manifest, storedFiles),
      seedFestival: readSeedFestival(seed),
    }),
    imageSources: {
      ...(manifest.festivalId === seed.manifest.festivalId ? seed.images : {}),
      ...(await createContentFileStore(services).listImageSources(manifest.festivalId)),
      ...Object.fromEntries(listedImages),
    },
    storedFiles,
    etag,
    isStoredWhole: listedImages.every(([, imageSource]) => imageSource),
  });
}

function createSeedSnapshot(seed) {
  const documents = seed.manifest.files
    .filter(({ name }) => getDocumentKind(name))
    .map(({ name }) => createDocument(name, parseJsonFile(name, seed.texts[name])));

  return Object.freeze({
    content: createContent({
      manifest: seed.manifest,
      documents,
      seedFestival: readSeedFestival(seed),
    }),
    imageSources: seed.images,
    storedFiles: new Map(),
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

  const liveNames = await fileStore.listLiveFiles();
  const storedFiles = new Map();

  // A matching hash proves that the file passed validation when it was downloaded.
  async function loadFile(file) {
    const path = fileStore.getLivePath(file);
    const isIntact =
      liveNames.has(getStoredName(file)) && (await fileSystem.computeSha256(path)) === file.hash;
    if (getDocumentKind(file.name)) {
      if (!isIntact) {
        throw new Error(`Stored file "${file.name}" is missing or damaged`);
      }
      const value = parseJsonFile(file.name, await fileSystem.readText(path));
      storedFiles.set(getStoredName(file), { document: createDocument(file.name, value) });
    } else if (isIntact) {
      storedFiles.set(getStoredName(file), { imageSource: { uri: fileSystem.getFileUri(path) } });
    }
  }

  await Promise.all(getKnownFiles(live.manifest).map(loadFile));
  return createStoredSnapshot(services, { ...live, storedFiles });
}

/** Resolves to the stored content, or to the seed if that is absent, older or damaged. */
export async function loadLocalSnapshot(services) {
  const storedSnapshot = await loadStoredSnapshot(services).catch(() => null);
  return storedSnapshot ?? createSeedSnapshot(services.seed);
}
