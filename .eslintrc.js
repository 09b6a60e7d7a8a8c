const {hermesOverride} = require('./scripts/eslintHermes');
const {layerOverrides} = require('./scripts/eslintLayers');

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['**/__tests__/**', 'e2e/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['__mocks__/**', 'jest.setup.js'], env: {jest: true}},
    hermesOverride,
    ...layerOverrides,
  ],
};
