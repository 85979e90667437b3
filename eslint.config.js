const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A layer imports only from itself and from the layers after it. */
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'stores'],
  ['services', 'config'],
  ['schemas', 'utils', 'constants', 'types'],
];

const restrictedImports = [
  { regex: '^[./]+/(dev|test|e2e|server)/', message: 'The release app must build without this directory.' },
  {
    regex: '^(date-fns|lodash|@expo/vector-icons|@expo-google-fonts/\\w+)$',
    message: 'Import by path: Metro bundles the whole of a package index.',
  },
];

const layerRules = layers.map((directories, index) => ({
  files: directories.map((directory) => `src/${directory}/**`),
  ignores: testFiles,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...restrictedImports,
          { regex: '^\\.\\./', message: 'Use an @/ import.' },
          ...layers
            .slice(0, index)
            .flat()
            .map((higher) => ({ regex: `^@/${higher}/`, message: `${higher} is a higher layer.` })),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  // TypeScript checks these in the source, and they parse every imported package.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['index.ts', 'src/*'], rules: { 'no-restricted-imports': ['error', { patterns: restrictedImports }] } },
  ...layerRules,
  {
    files: ['src/**'],
    ignores: [...testFiles, 'src/constants/theme.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from the theme.' },
      ],
    },
  },
]);
