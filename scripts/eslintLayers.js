/** ESLint overrides that enforce the import boundaries between layers. */

const {restrictedGlobals} = require('./eslintHermes');

const TEST_FILES = ['**/__tests__/**'];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'expo',
  'expo-*',
  'react-native-blob-util',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-phone-call',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

const FORBIDDEN_DIRECTORIES = {
  domain: ['src', 'server', 'web', 'dev', 'bench'],
  src: ['server', 'web', 'dev', 'bench'],
  server: ['src', 'web', 'dev', 'bench'],
  web: ['server', 'dev', 'bench', 'src/device/phone'],
  'index.js': ['server', 'dev', 'bench', 'src/device/browser'],
  'src/screens': ['src/device/phone', 'src/device/browser'],
  'src/components': ['src/device/phone', 'src/device/browser'],
};

const zones = Object.entries(FORBIDDEN_DIRECTORIES).map(([target, from]) => ({
  target,
  from,
}));

function restrictPackages(group, message) {
  return ['error', {patterns: [{group, message}]}];
}

const layerOverrides = [
  {
    files: ['*.js', '*.ts', '*.tsx'],
    excludedFiles: TEST_FILES,
    rules: {'import/no-restricted-paths': ['error', {zones}]},
  },
  {
    files: ['domain/**/*.ts'],
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictPackages(
        ['react', 'react-*', 'node:*', 'axios', 'pg', 'kysely'],
        'domain/ performs no I/O and imports no UI library.',
      ),
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictPackages(
        ['axios', ...NATIVE_ONLY_PACKAGES],
        'Use the Device or Api interface.',
      ),
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        ...restrictedGlobals,
      ],
    },
  },
];

module.exports = {layerOverrides};
