import { computeSha256 } from './fakeCrypto';

const DIRECTORY = 'directory';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** As strict as iOS, the stricter platform. `entries` maps each path to its bytes, or marks it as a directory. */
export function createFakeFileSystem(entries = new Map()) {
  function getBytes(path) {
    if (!entries.has(path) || entries.get(path) === DIRECTORY) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return entries.get(path);
  }

  function assertDirectoryExists(path) {
    if (entries.get(path) !== DIRECTORY) {
      throw new Error(`ENOENT: no such directory "${path}"`);
    }
  }

  return {
    entries,
    computeSha256: async path => computeSha256(getBytes(path)),
    hasFile: async path => entries.has(path),
    readText: async path => new TextDecoder('utf-8', { ignoreBOM: true }).decode(getBytes(path)),

    getFileUri(path) {
      const binaryText = Array.from(getBytes(path), byte => String.fromCharCode(byte)).join('');
      return `data:image/${path.split('.').pop()};base64,${btoa(binaryText)}`;
    },

    async createDirectory(path) {
      entries.set(path, DIRECTORY);
    },

    async deleteFile(path) {
      getBytes(path);
      entries.delete(path);
    },

    async listFiles(directory) {
      assertDirectoryExists(directory);
      return [...entries]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({ name: path.slice(directory.length + 1), size: bytes.length }));
    },

    async moveFile(path, destinationPath) {
      assertDirectoryExists(getParentPath(destinationPath));
      if (entries.has(destinationPath)) {
        throw new Error(`EEXIST: "${destinationPath}" already exists`);
      }
      entries.set(destinationPath, getBytes(path));
      entries.delete(path);
    },

    async writeFile(path, data) {
      assertDirectoryExists(getParentPath(path));
      entries.set(path, typeof data === 'string' ? new TextEncoder().encode(data) : data);
    },
  };
}
