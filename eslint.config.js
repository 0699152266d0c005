const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const importPlugin = require('eslint-plugin-import');

// A feature may import only the features before it.
const FEATURE_ORDER = [
  'content',
  'stars',
  'reminders',
  'schedule',
  'game',
  'map',
  'info',
  'settings',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

const IMPORT_BOUNDARIES = [
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './tools', './bench'] },
  {
    target: ['./App.js', './dev', './src/!(services)/**'],
    from: './src/services',
  },
  {
    target: ['./src/api', './src/components', './src/services', './src/theme', './src/utils'],
    from: ['./src/features', './src/store'],
  },
  { target: './src/!(navigation)/**', from: './src/navigation' },
  { target: './src/features', from: './src/store' },
  { target: ['./src/api', './src/theme', './src/utils'], from: './src/components' },
  { target: './tools', from: './src', except: ['./api', './theme', './utils'] },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map(laterFeature => `./src/features/${laterFeature}`),
  })),
];

const HERMES_MESSAGE = 'Not available on Hermes or in React Native 0.86.';

const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
].map(name => ({ name, message: HERMES_MESSAGE }));

const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"]',
  message: `Iterator helper: ${HERMES_MESSAGE}`,
};

const WEB_BRANCH_SYNTAX = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'App code has no web branch; pass a service from dev/ instead.',
};

const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Color literals belong in src/theme.',
};

const APP_FILES = ['src/**/*.js', 'App.js', 'index.js'];
const TEST_FILES = ['**/*.test.js', '**/testing/*.js', 'test/**/*.js'];

module.exports = [
  { ignores: ['.generated/', 'android/', 'ios/', 'coverage/', 'src/assets/seed/'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.ios.js', '.json'] } },
    },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'no-empty': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['bench/**', 'dev/**', 'test/**', 'tools/**', '**/*.test.js', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: [...APP_FILES, 'dev/**/*.js', 'tools/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }] },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-imports': ['error', ...DEVICE_LIBRARIES],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        WEB_BRANCH_SYNTAX,
        COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  { files: ['src/services/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, WEB_BRANCH_SYNTAX] },
  },
];
