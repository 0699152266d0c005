import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { bufferToString } from 'react-native-quick-crypto';

/** Paths are relative to the content directory, because iOS moves the app's container on update. */
export function createFileSystem() {
  const resolvePath = path => `${DocumentDirectoryPath}/content/${path}`;

  return {
    computeSha256: path => hash(resolvePath(path), 'sha256'),
    createDirectory: path => mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true }),
    deleteFile: path => unlink(resolvePath(path)),
    getFileUri: path => `file://${resolvePath(path)}`,
    hasFile: path => exists(resolvePath(path)),
    moveFile: (path, destinationPath) => moveFile(resolvePath(path), resolvePath(destinationPath)),

    async listFiles(directory) {
      const entries = await readDir(resolvePath(directory));
      return entries.map(({ name, size }) => ({ name, size }));
    },

    // The library's own UTF-8 mode decodes byte by byte in JavaScript; these conversions are native.
    async readText(path) {
      const base64 = await readFile(resolvePath(path), 'base64');
      return bufferToString(toByteArray(base64).buffer, 'utf8');
    },

    /** `data` is text or a Uint8Array. */
    writeFile: (path, data) =>
      typeof data === 'string'
        ? writeFile(resolvePath(path), data, 'utf8')
        : writeFile(resolvePath(path), fromByteArray(data), 'base64'),
  };
}
