const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PRODUCTION_PATHS = ['App.js', 'index.js', 'src'];
const UNIT_TEST_FILES = ['**/*.test.js', '**/__tests__/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'coverage/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      // Default exports of CommonJS libraries (axios, i18next, dayjs) repeat their named exports.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: UNIT_TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: PRODUCTION_PATHS,
              from: ['dev', 'test'],
              message: 'Production code receives fakes through the services prop of App.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'test/**', ...UNIT_TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
