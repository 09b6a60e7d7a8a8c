const {availableParallelism} = require('node:os');

/** Dependencies published only as ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  '@noble',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'unicode-properties',
  'unicode-trie',
  'uuid',
];

const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'victory',
];

/** Packages without Flow or native component specs, so they do not need Babel. */
const SWC_PACKAGES = [
  ...ESM_PACKAGES,
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-native-paper',
  'react-redux',
  'victory',
];

const swcTransformer = [
  '@swc/jest',
  {jsc: {transform: {react: {runtime: 'automatic'}}}},
];

function ignoreAllExcept(packageNames) {
  return [`node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')}))`];
}

module.exports = {
  testTimeout: 30000,
  // Jest's default leaves a two-core machine with a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      // *.test.ts: domain, server, sync and other code without React Native.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,src,dev}/**/*.test.ts'],
      transform: {'\\.(ts|js|mjs)$': '@swc/jest'},
      transformIgnorePatterns: ignoreAllExcept(ESM_PACKAGES),
    },
    {
      // *.test.tsx: screens and phone adapters, under the React Native preset.
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{__tests__,src,dev}/**/*.test.tsx'],
      // SWC is much faster. The preset's Babel transform takes the remaining files.
      transform: {
        '^(?!.*node_modules).+\\.tsx?$': swcTransformer,
        [`node_modules/(${SWC_PACKAGES.join('|')}).+\\.[jt]sx?$`]:
          swcTransformer,
      },
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      transformIgnorePatterns: ignoreAllExcept([
        ...ESM_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
