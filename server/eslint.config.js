import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.ts', 'test/**'];

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'src/ must build without dev/, test/, bench/ and scripts/.',
};
const foreignRepositoryImports = {
  regex: '^\\.\\./(\\.\\./)*\\w+/(\\w+/)*\\w*repository\\.js$',
  message: 'Reach another feature through its service.',
};
const routeImports = { regex: 'routes\\.js$', message: 'Imports run routes → service → repository.' };
const serviceImports = { regex: 'service\\.js$', message: 'Imports run routes → service → repository.' };

const restrictImports = (files, patterns) => ({
  files,
  ignores: testFiles,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['dist', '**/*.generated.ts'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/features/**/*{service,Service,repository,Repository}.ts', 'src/features/assistant/handlers/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Promise',
          property: 'all',
          message: 'Use runPipelined, which hides the errors that a failed statement causes.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [toolingImports]),
  restrictImports(['src/features/*/**'], [toolingImports, foreignRepositoryImports, routeImports]),
  restrictImports(
    ['src/features/**/*[rR]epository.ts'],
    [toolingImports, foreignRepositoryImports, routeImports, serviceImports],
  ),
);
