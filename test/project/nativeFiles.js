import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../tools/release/reactNativeCli';

export const resolveProjectPath = (...segments) => path.join(PROJECT_DIRECTORY, ...segments);

export const readProjectFile = relativePath =>
  readFileSync(resolveProjectPath(relativePath), 'utf8');

/** Returns the source of every service as one string, without the tests. */
export function readServiceSources() {
  return readdirSync(resolveProjectPath('src/services'), { recursive: true })
    .filter(fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map(fileName => readProjectFile(`src/services/${fileName}`))
    .join('\n');
}

/** Returns the sorted values of the libraries in `valuesByLibrary` that a service imports. */
export function getValuesForImportedLibraries(valuesByLibrary) {
  const serviceSources = readServiceSources();
  return Object.entries(valuesByLibrary)
    .filter(([libraryName]) => serviceSources.includes(`from '${libraryName}'`))
    .flatMap(([, values]) => values)
    .sort();
}
