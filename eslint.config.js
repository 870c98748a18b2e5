const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A floor may import from itself and from the floors below it.
const floors = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['theme', 'i18n'],
  ['store'],
  ['routes.ts'],
  ['storage', 'speech', 'device', 'typing'].map((name) => `services/${name}`),
  ['services/questions'],
  ['services/forms'],
  ['services/measures'],
  ['sums', 'time', 'dates', 'methods', 'words'].map((name) => `services/${name}`),
  ['services/numbers'],
  ['types'],
].map((floor) => floor.map((folder) => `./src/${folder}`));

const zones = floors.slice(1).map((floor, above) => ({
  target: floor,
  from: floors.slice(0, above + 1).flat(),
  message: 'Imports run down the floors listed in eslint.config.js.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  // The benchmark installs these for itself.
  {
    files: ['dev/bench/*.ts'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^math(js|steps)$'] }] },
  },
  {
    files: ['*.js', '**/metro.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './src', from: ['./test', './e2e', './dev'] }] },
      ],
    },
  },
  {
    files: ['src/services/**/*.ts'],
    ignores: ['src/services/{storage,speech,device}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'The engine is plain TypeScript.' }] },
      ],
    },
  },
]);
