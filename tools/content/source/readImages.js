import { availableParallelism } from 'node:os';
import path from 'node:path';
import createLimiter from 'p-limit';
import { normalizeText } from '../../../src/utils/normalizeText';
import { InputError } from '../diagnostics';
import { groupBy } from '../utils/collections';
import { listFileNames } from '../utils/files';
import { findSourceFile, readSourceBytes } from './sourceFiles';

const IMAGE_EXTENSIONS = ['.png', '.jpg', '.jpeg', '.webp', '.svg'];
const IMAGE_DIRECTORY_NAME = 'images';

/** Looks names up in the directory listing, so a cell can never name a file outside images/. */
function createImageFinder(imageDirectory) {
  const fileNames = listFileNames(imageDirectory);
  const fileNamesByKey = groupBy(fileNames, normalizeText);
  return text => {
    const name = text.replace(/^(\.[\\/])?images[\\/]/i, '');
    const matches = ['', ...IMAGE_EXTENSIONS].flatMap(
      extension => fileNamesByKey.get(normalizeText(name + extension)) ?? [],
    );
    if (matches.length === 0) {
      throw new InputError(`No such file in ${IMAGE_DIRECTORY_NAME}/. Add it or clear the cell.`);
    }
    if (matches.length > 1 && !matches.includes(name)) {
      throw new InputError(`Could mean ${matches.join(' or ')}. Write the exact file name.`);
    }
    return matches.length > 1 ? name : matches[0];
  };
}

/** Converts each image that the rows name, and returns a Map from row to published path. */
export async function readEventImages(rows, { sourceDirectory, imageStore, onImageProgress }) {
  const imageDirectory = path.join(sourceDirectory, IMAGE_DIRECTORY_NAME);
  const findImage = createImageFinder(imageDirectory);
  const rowsByFileName = groupBy(rows, row => row.readOptional('image', findImage));
  rowsByFileName.delete(undefined);

  const imagePaths = new Map();
  let completedCount = 0;
  async function convertImage([fileName, imageRows]) {
    try {
      const sourceBytes = readSourceBytes(path.join(imageDirectory, fileName));
      const { name } = await imageStore.addEventImage(sourceBytes);
      imageRows.forEach(row => imagePaths.set(row, name));
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      imageRows.forEach(row => row.reportError('image', error.message));
    }
    completedCount += 1;
    onImageProgress?.({ completedCount, totalCount: rowsByFileName.size });
  }

  const limitConcurrency = createLimiter(availableParallelism());
  await Promise.all([...rowsByFileName].map(entry => limitConcurrency(convertImage, entry)));
  return imagePaths;
}

/** Returns the converted plan, undefined if there is none, or null if it cannot be read. */
export function readSitePlan({ sourceDirectory, imageStore, diagnostics }) {
  return diagnostics.collectError({ file: 'site-plan' }, () => {
    const file = findSourceFile(sourceDirectory, 'site-plan', IMAGE_EXTENSIONS);
    if (!file) {
      return undefined;
    }
    return diagnostics.collectError({ file }, () =>
      imageStore.addSitePlan(readSourceBytes(path.join(sourceDirectory, file))),
    );
  });
}
