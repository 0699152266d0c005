import { getDocumentKind, parseJsonFile } from '../../api/feedFiles';

/** Returns the seed's `{text}` or `{imageSource}` with the hash of `file`, or null. */
export function findSeedFile(seed, file) {
  const seedFile = seed.manifest.files.find(({ hash }) => hash === file.hash);
  return seedFile
    ? { text: seed.texts[seedFile.name], imageSource: seed.images[seedFile.name] }
    : null;
}

export function readSeedFestival(seed) {
  const { name } = seed.manifest.files.find(file => getDocumentKind(file.name) === 'festival');
  return parseJsonFile(name, seed.texts[name]);
}
