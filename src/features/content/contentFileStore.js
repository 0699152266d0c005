import { getDocumentKind } from '../../api/feedFiles';

const DOWNLOADS = 'downloads';
const FILES = 'files';
const IMAGES = 'images';
const MANIFESTS = 'manifests';
const DIRECTORIES = [DOWNLOADS, FILES, IMAGES, MANIFESTS];

/** The name under which a manifest file is stored: its hash, then its kind or image extension. */
export function getStoredName({ name, hash }) {
  const kind = getDocumentKind(name);
  return kind ? `${hash}.${kind}.json` : `${hash}.${name.split('.').pop()}`;
}

/**
 * The downloaded content on disk:
 *   downloads/  files of a sync in progress, kept for the next attempt if it fails
 *   files/      live manifest files, by `getStoredName`
 *   manifests/  `<sequence>.json` holding `{manifest, etag}`; the highest sequence is live
 *   images/     images that the manifest does not list
 */
export function createContentFileStore({ fileSystem, crypto }) {
  async function listSizeEntries(directory) {
    const entries = await fileSystem.listFiles(directory);
    return entries.map(({ name, size }) => [`${directory}/${name}`, size]);
  }

  async function getLastSequence() {
    const entries = await fileSystem.listFiles(MANIFESTS);
    return Math.max(0, ...entries.map(({ name }) => parseInt(name, 10) || 0));
  }

  async function deleteFilesExcept(directory, retainedNames) {
    for (const { name } of await fileSystem.listFiles(directory)) {
      if (!retainedNames.has(name)) {
        await fileSystem.deleteFile(`${directory}/${name}`);
      }
    }
  }

  // A phone cannot move onto an existing path, which here would be a damaged or unused copy.
  async function moveDownload(name, directory) {
    const destinationPath = `${directory}/${name}`;
    if (await fileSystem.hasFile(destinationPath)) {
      await fileSystem.deleteFile(destinationPath);
    }
    await fileSystem.moveFile(`${DOWNLOADS}/${name}`, destinationPath);
  }

  // Editions can reuse an image path for another image, so the name includes the edition.
  function getImagePrefix(festivalId) {
    return `${crypto.computeSha256(festivalId).slice(0, 8)}~`;
  }

  const encodeImagePath = imagePath => imagePath.replace(/\//g, '~');

  return {
    getLivePath: file => `${FILES}/${getStoredName(file)}`,
    getDownloadPath: file => `${DOWNLOADS}/${getStoredName(file)}`,
    createDirectories: () => Promise.all(DIRECTORIES.map(fileSystem.createDirectory)),

    /** Resolves to the size of each live and downloaded manifest file. */
    listSizesByPath: async () =>
      new Map([...(await listSizeEntries(FILES)), ...(await listSizeEntries(DOWNLOADS))]),

    /** Resolves to false if the file at `path` is missing, unreadable or has another hash. */
    isFileIntact: (path, hash) =>
      fileSystem.computeSha256(path).then(
        actualHash => actualHash === hash,
        () => false,
      ),

    /** Resolves to `{manifest, etag}`, or to null before the first sync. */
    async readLiveManifest() {
      const sequence = await getLastSequence();
      return sequence === 0
        ? null
        : JSON.parse(await fileSystem.readText(`${MANIFESTS}/${sequence}.json`));
    },

    /** Makes `manifest` live. The last rename is the swap: before it, the old version is whole. */
    async swapManifest({ manifest, etag }, downloadedFiles) {
      for (const file of downloadedFiles) {
        await moveDownload(getStoredName(file), FILES);
      }
      const temporaryPath = `${DOWNLOADS}/manifest.json`;
      await fileSystem.writeFile(temporaryPath, JSON.stringify({ manifest, etag }));
      await fileSystem.moveFile(
        temporaryPath,
        `${MANIFESTS}/${(await getLastSequence()) + 1}.json`,
      );
    },

    async deleteUnusedFiles(manifest, imagePaths) {
      const prefix = getImagePrefix(manifest.festivalId);
      const imageNames = imagePaths.map(imagePath => prefix + encodeImagePath(imagePath));
      await deleteFilesExcept(MANIFESTS, new Set([`${await getLastSequence()}.json`]));
      await deleteFilesExcept(FILES, new Set(manifest.files.map(getStoredName)));
      await deleteFilesExcept(IMAGES, new Set(imageNames));
      await deleteFilesExcept(DOWNLOADS, new Set());
    },

    /** Resolves to the `Image` sources of one edition's downloaded images, by image path. */
    async listImageSources(festivalId) {
      const prefix = getImagePrefix(festivalId);
      const entries = await fileSystem.listFiles(IMAGES);
      return Object.fromEntries(
        entries
          .filter(({ name }) => name.startsWith(prefix))
          .map(({ name }) => [
            name.slice(prefix.length).replace(/~/g, '/'),
            { uri: fileSystem.getFileUri(`${IMAGES}/${name}`) },
          ]),
      );
    },

    /** Stores an image atomically and resolves to its `Image` source. */
    async saveImage(festivalId, imagePath, bytes) {
      const name = getImagePrefix(festivalId) + encodeImagePath(imagePath);
      await fileSystem.writeFile(`${DOWNLOADS}/${name}`, bytes);
      await moveDownload(name, IMAGES);
      return { uri: fileSystem.getFileUri(`${IMAGES}/${name}`) };
    },
  };
}
