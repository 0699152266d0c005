import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

/* A mock of @dr.pogodin/react-native-fs on a temporary directory, emptied after each test. */

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'stagehop-disk-'));

export const DocumentDirectoryPath = rootDirectory;
export const CachesDirectoryPath = rootDirectory;

export const exists = async filePath => existsSync(filePath);
export const mkdir = jest.fn(directory => fs.mkdir(directory, { recursive: true }));
export const readFile = (filePath, encoding = 'utf8') => fs.readFile(filePath, encoding);
export const unlink = filePath => fs.rm(filePath, { recursive: true });

export async function hash(filePath, algorithm) {
  return createHash(algorithm)
    .update(await fs.readFile(filePath))
    .digest('hex');
}

export async function moveFile(filePath, destinationPath) {
  if (Platform.OS === 'ios' && existsSync(destinationPath)) {
    throw new Error(`An item with the name "${destinationPath}" already exists`);
  }
  await fs.rename(filePath, destinationPath);
}

export async function readDir(directory) {
  const readEntry = async name => {
    const entryPath = path.join(directory, name);
    return { name, path: entryPath, size: (await fs.stat(entryPath)).size };
  };
  return Promise.all((await fs.readdir(directory)).map(readEntry));
}

export async function writeFile(filePath, content, encoding = 'utf8') {
  if (typeof content !== 'string') {
    throw new TypeError(`Parameter "content" must be a string, received ${typeof content}`);
  }
  await fs.writeFile(filePath, content, encoding);
}

afterEach(async () => {
  await fs.rm(rootDirectory, { recursive: true, maxRetries: 3 });
  await fs.mkdir(rootDirectory);
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));
