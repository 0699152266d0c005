import fs from 'node:fs';
import path from 'node:path';

/** Lists the visible files of `directory`; an absent directory has none. */
export function listFileNames(directory) {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory)
    .filter(name => !name.startsWith('.') && fs.statSync(path.join(directory, name)).isFile())
    .sort();
}

export function readFileIfExists(filePath) {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath) : null;
}

export function writeFileWithDirectory(filePath, bytes) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, bytes);
}

/** Keeps a mistyped output path from replacing a file of another type, such as a source table. */
export function assertExtension(outputFile, extension) {
  if (path.extname(outputFile).toLowerCase() !== extension) {
    throw new Error(`The output file must end in ${extension}, received "${outputFile}"`);
  }
}
