/**
 * ESLint override that rejects the APIs missing from Hermes, the JavaScript
 * engine on phones. Node and browsers have them, so no test would fail.
 */

const message = 'Hermes does not implement this API on every platform.';

const MISSING_GLOBALS = [
  'Buffer',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'URL',
  'URLSearchParams',
  'window',
];

const MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted'];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

/** Intl.NumberFormat options that iOS ignores. */
const MISSING_OPTION_SELECTOR =
  'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]';

const restrictedGlobals = MISSING_GLOBALS.map(name => ({name, message}));

const hermesOverride = {
  files: ['{domain,src}/**/*.{ts,tsx}'],
  excludedFiles: ['**/__tests__/**', 'src/device/browser/**'],
  rules: {
    'no-restricted-globals': ['error', ...restrictedGlobals],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map(property => ({property, message})),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(
        ([object, properties]) =>
          properties.map(property => ({object, property, message})),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {selector: MISSING_OPTION_SELECTOR, message},
    ],
  },
};

module.exports = {hermesOverride, restrictedGlobals};
