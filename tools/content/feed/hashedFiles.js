import path from 'node:path';
import { computeSha256 } from '../utils/computeSha256';
import { readFileIfExists } from '../utils/files';

const NAME_HASH_LENGTH = 12;
const HASHED_NAME_PATTERN = new RegExp(`^[a-z-]+\\.([0-9a-f]{${NAME_HASH_LENGTH}})\\.(json|webp)$`);

/** Names a file after its content, so that the name can be cached forever. */
export function createHashedFile(baseName, extension, bytes) {
  const hash = computeSha256(bytes);
  return { name: `${baseName}.${hash.slice(0, NAME_HASH_LENGTH)}.${extension}`, hash, bytes };
}

export function isHashedFileName(name) {
  return HASHED_NAME_PATTERN.test(name);
}

/** Returns null unless `directory` holds a file whose content has the hash in its `name`. */
export function readHashedFile(directory, name) {
  const [, nameHash] = HASHED_NAME_PATTERN.exec(name) ?? [];
  const bytes = nameHash && readFileIfExists(path.join(directory, name));
  const hash = bytes && computeSha256(bytes);
  return hash?.startsWith(nameHash) ? { name, hash, bytes } : null;
}
