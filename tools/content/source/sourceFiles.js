import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';
import { LIMITS } from '../../../src/api/limits';
import { InputError } from '../diagnostics';
import { listFileNames } from '../utils/files';

const UNSUPPORTED_EXTENSIONS = /\.(xls|xlsm|ods|numbers|docx?|odt|rtf|txt|pdf|tiff?|heic|gif)$/;

/**
 * Returns the name of the file called `baseName` (in any case) with one of `extensions`, or null.
 * A file of that name in another format is an error, since ignoring it would unpublish its content.
 */
export function findSourceFile(directory, baseName, extensions) {
  const candidates = listFileNames(directory).filter(name =>
    name.toLowerCase().startsWith(`${baseName}.`),
  );
  const expectedNames = extensions.map(extension => baseName + extension);
  const matches = candidates.filter(name => expectedNames.includes(name.toLowerCase()));
  if (matches.length > 1) {
    throw new InputError(`Found ${matches.join(' and ')}. Keep only one of them.`);
  }
  const misnamedFile = candidates.find(
    name =>
      UNSUPPORTED_EXTENSIONS.test(name.toLowerCase()) ||
      extensions.includes(path.extname(name).toLowerCase()),
  );
  if (matches.length === 0 && misnamedFile) {
    throw new InputError(`Cannot read ${misnamedFile}. Save it as ${expectedNames.join(' or ')}.`);
  }
  return matches[0] ?? null;
}

export function readSourceBytes(filePath) {
  const { size } = fs.statSync(filePath);
  if (size > LIMITS.totalBytes) {
    throw new InputError(`The file has ${size} bytes, the limit is ${LIMITS.totalBytes}.`);
  }
  return fs.readFileSync(filePath);
}

/** Reads UTF-8 text, without a byte-order mark and with "\n" line ends. */
export function readSourceText(filePath) {
  const bytes = readSourceBytes(filePath);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new InputError(
      'The file is not UTF-8 text. Save it as UTF-8; in a spreadsheet, as "CSV UTF-8" or .xlsx.',
    );
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}
