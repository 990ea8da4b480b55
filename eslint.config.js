const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['src/**/*.test.*', 'src/testing/**'];

/** For each directory of `src/`, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  screens: ['navigation'],
  'stamp-queue': ['navigation', 'screens'],
  session: ['navigation', 'screens', 'stamp-queue', 'components'],
  api: ['navigation', 'screens', 'stamp-queue', 'session', 'components'],
  components: ['navigation', 'screens', 'stamp-queue', 'session', 'api'],
  utils: ['navigation', 'screens', 'stamp-queue', 'session', 'api', 'components'],
};

const zones = [
  { target: './src', from: './dev' },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
    target: `./src/${target}`,
    from: sources.map((source) => `./src/${source}`),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.venv/',
    '**/dist/',
    '**/.expo/',
    'screenshots/',
    'test-results/',
    '**/*.d.ts',
  ]),
  expoConfig,
  { rules: { 'react/prop-types': 'error' } },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
