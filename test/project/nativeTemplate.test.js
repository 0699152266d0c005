import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readProjectFile, resolveProjectPath } from './nativeFiles';

const TEMPLATE_NAME_PATTERN = /hello ?world|hello app|org\.reactjs|powered by react native/i;

// Present only after a local native build.
const BUILD_DIRECTORY_NAMES = ['.cxx', '.gradle', 'Pods', 'build'];

function listSourceFiles(directory) {
  return readdirSync(resolveProjectPath(directory), { withFileTypes: true })
    .filter(entry => !BUILD_DIRECTORY_NAMES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });
}

it.each(['android', 'ios'])('%s/ has no template name in a path or a file', directory => {
  const matchingPaths = listSourceFiles(directory).filter(filePath =>
    TEMPLATE_NAME_PATTERN.test(`${filePath}\n${readProjectFile(filePath)}`),
  );

  expect(matchingPaths).toEqual([]);
});
