import { getDocumentKind } from '../../api/feedFiles';

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/i;

/** The JSON files of a known kind. Files that are neither these nor images are ignored. */
export function getDocumentFiles(manifest) {
  return manifest.files.filter(({ name }) => getDocumentKind(name));
}

export function getImageFiles(manifest) {
  return manifest.files.filter(({ name }) => IMAGE_EXTENSION_PATTERN.test(name));
}

/** Keeps the known fields of a remote manifest. An absent `festivalId` means the seed's. */
function normalizeManifest(manifest, seedManifest) {
  return {
    festivalId: manifest.festivalId ?? seedManifest.festivalId,
    version: manifest.version,
    updatedAt: manifest.updatedAt,
    staffPinHash: manifest.staffPinHash ?? '',
    files: manifest.files.map(({ name, hash }) => ({ name, hash })),
  };
}

export function areManifestsEqual(a, b) {
  return JSON.stringify(normalizeManifest(a, a)) === JSON.stringify(normalizeManifest(b, b));
}

/** True for an earlier version of the same festival, such as a stale CDN serves. */
export function isOlderVersion(manifest, otherManifest) {
  return (
    manifest.festivalId === otherManifest.festivalId && manifest.version < otherManifest.version
  );
}

/** The manifest to use for `remoteManifest`: itself, or the seed's if that is a later version. */
export function resolveManifest(remoteManifest, seedManifest) {
  const manifest = normalizeManifest(remoteManifest, seedManifest);
  return isOlderVersion(manifest, seedManifest) ? seedManifest : manifest;
}

export function isSeedNewer(seedManifest, storedManifest) {
  return seedManifest.festivalId === storedManifest.festivalId
    ? isOlderVersion(storedManifest, seedManifest)
    : Date.parse(seedManifest.updatedAt) > Date.parse(storedManifest.updatedAt);
}
