import { findDevelopmentSources, findUnlinkedPackages, getLinkedPackages } from './releaseRules';

const CLI_CONFIG = {
  dependencies: {
    camera: {
      name: 'camera',
      root: '/app/node_modules/camera',
      platforms: { android: {}, ios: {} },
    },
    scanner: {
      name: 'scanner',
      root: '/app/node_modules/scanner',
      platforms: { android: {}, ios: null },
    },
  },
};

describe('findDevelopmentSources', () => {
  it.each(['bench', 'dev', 'test', 'tools'])('reports a file under %s/', directory => {
    const sourcePaths = ['/app/index.js', `/app/${directory}/fake.js`];

    expect(findDevelopmentSources(sourcePaths, '/app')).toEqual([`${directory}/fake.js`]);
  });

  it('accepts a library directory with the same name', () => {
    expect(findDevelopmentSources(['/app/node_modules/yup/dev/index.js'], '/app')).toEqual([]);
  });

  it('accepts a project that is itself inside a dev directory', () => {
    expect(findDevelopmentSources(['/dev/app/src/config.js'], '/dev/app')).toEqual([]);
  });
});

describe('getLinkedPackages', () => {
  it('omits a package that is excluded on the platform', () => {
    expect(getLinkedPackages(CLI_CONFIG, 'ios')).toEqual(['camera']);
  });
});

describe('findUnlinkedPackages', () => {
  it('reports a bundled package that is excluded on the platform', () => {
    const sourcePaths = ['/app/node_modules/camera/index.js', '/app/node_modules/scanner/index.js'];

    expect(findUnlinkedPackages(sourcePaths, CLI_CONFIG, 'ios')).toEqual(['scanner']);
  });

  it('accepts an excluded package that is not bundled', () => {
    const sourcePaths = ['/app/node_modules/scanner-utils/index.js'];

    expect(findUnlinkedPackages(sourcePaths, CLI_CONFIG, 'ios')).toEqual([]);
  });
});
