// Published as ES modules or JSX, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const TEST_TIMEOUT_MS = 120_000;

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,dev,test/acceptance}/**/*.test.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['./test/setup/mockUiLibraries.js', './test/setup/failOnConsoleOutput.js'],
  };
}

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // A worker grows by each React Native suite; a large one can miss Jest's 500 ms exit deadline.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{tools,test/project}/**/*.test.js'],
      setupFilesAfterEnv: ['./test/setup/failOnConsoleOutput.js'],
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      globalSetup: './test/browser/globalSetup.js',
      globalTeardown: './test/browser/globalTeardown.js',
    },
  ],
};
