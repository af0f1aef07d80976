const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP_CODE = ['app/**', 'components/**', 'lib/**', 'index.ts'];
const TESTS = ['**/*.spec.ts', 'tests/**'];

const FOLDERS = ['app', 'components', 'scripts', 'tests', 'plugins'].concat(
  ['glucose', 'format', 'health', 'storage', 'device', 'sync', 'state', 'ui'].map((name) => `lib/${name}`),
);

/** What each folder may import besides itself: freely (`uses`), or only types and CONSTANTS (`names`). */
const LAYERS = {
  'lib/format': { pure: true },
  'lib/glucose': { pure: true, uses: ['lib/format'] },
  'lib/health': { names: ['lib/glucose'] },
  'lib/storage': { uses: ['lib/glucose', 'lib/format'] },
  'lib/device': {},
  'lib/sync': {
    pure: true,
    uses: ['lib/glucose', 'lib/format'],
    names: ['lib/health', 'lib/storage', 'lib/device'],
    // None holds a platform's code: error classes, and a queue.
    also: ['lib/health/types', 'lib/storage/errors', 'lib/storage/turns'],
  },
  'lib/state': { uses: FOLDERS.filter((folder) => folder.startsWith('lib/')) },
  'lib/ui': {},
  components: { uses: ['lib/ui', 'lib/format'], names: ['lib/glucose'] },
  app: { uses: ['components', 'lib/state', 'lib/ui', 'lib/format'] },
};

function importRule(folder, { uses = [], names = [], also = [], pure }) {
  const barred = FOLDERS.filter((other) => ![folder, ...uses, ...names].includes(other));
  const patterns = [
    { regex: '^\\.\\./', message: 'Reach other folders through @/.' },
    {
      regex: `^@/(${barred.join('|')})/`,
      message: `${folder} may not import this; see docs/architecture.md.`,
    },
    { regex: '^(node:|axios|expo/fetch|expo-updates)', message: 'The app has no network and no Node.' },
    ...names.map((other) => ({
      regex: `^@/(?!${also.join('|') || '$'})${other}/`,
      allowTypeImports: true,
      allowImportNamePattern: '^[A-Z][A-Z_]+$',
      message: `${folder} may import only types and constants from ${other}.`,
    })),
    ...(pure
      ? [{ regex: '^(?!@/|\\.|date-fns)', message: `${folder} imports no library but date-fns.` }]
      : []),
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon'];
const STAYS_ON_THE_PHONE = 'Nothing leaves the phone, so the app makes no network call.';

module.exports = defineConfig([
  { ignores: ['.preview', '.expo', 'dist', 'ios', 'android', 'test-results'] },
  expo,
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The type checker resolves imports, platform files included.
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  ...Object.entries(LAYERS).map(([folder, layer]) => importRule(folder, layer)),
  {
    files: APP_CODE,
    ignores: TESTS,
    rules: {
      // With no logging at all, no glucose value can be logged.
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: STAYS_ON_THE_PHONE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK.map((property) => ({ property, message: STAYS_ON_THE_PHONE })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes does not have this.' })),
      ],
    },
  },
]);
