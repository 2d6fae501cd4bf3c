const js = require('@eslint/js');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Directories of src/, from the top layer down. A layer may import its own directories and those below it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['agent', 'storage', 'api'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(directory => `src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `src/${directory}`),
  // Record types are generated from the OpenAPI file.
  except: ['./schema.d.ts'],
}));

module.exports = defineConfig(
  {
    ignores: [
      '.cache',
      'assets',
      '**/build',
      'server',
      'test-results',
      'vendor',
      'ios',
      'android',
      'src/api/schema.d.ts',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.worker },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    extends: [typescript.configs.recommended, reactHooks.configs['recommended-latest']],
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.d.ts', '.js', '.json'] })],
    },
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src', from: ['dev', 'test', 'bench'] },
            { target: ['App.tsx', 'src/!(platform)/**', 'src/platform/*'], from: 'src/platform/native' },
            { target: 'src/{services,agent,storage,api,domain}/**', from: 'src/navigation' },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
);
