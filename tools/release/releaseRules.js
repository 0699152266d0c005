import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test', 'tools'];

/** Returns the project-relative paths among a source map's `sources` that must not ship. */
export function findDevelopmentSources(sourcePaths, projectDirectory) {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, path.resolve(projectDirectory, sourcePath)))
    .filter(relativePath => DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
}

/** Returns the packages in the output of `react-native config` that `platform` links. */
export function getLinkedPackages(cliConfig, platform) {
  return Object.values(cliConfig.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);
}

/**
 * Returns the native packages that have code in the bundle but are not linked on `platform`.
 * Importing one of them throws on a phone.
 */
export function findUnlinkedPackages(sourcePaths, cliConfig, platform) {
  const isBundled = ({ root }) =>
    sourcePaths.some(sourcePath => sourcePath.startsWith(`${root}${path.sep}`));

  return Object.values(cliConfig.dependencies)
    .filter(dependency => !dependency.platforms[platform] && isBundled(dependency))
    .map(dependency => dependency.name);
}
