import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { appWiring, missingSyntax } from './utils/lint/app-wiring.js';

const tests = ['**/test/**', 'e2e/**'];

const resolveWith = (project) => ({
  'import-x/resolver-next': [createTypeScriptImportResolver({ project })],
});

const missingInHermes = [
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
  { property: 'groupBy' },
].map((api) => ({ ...api, message: 'Hermes lacks this.' }));

const inServer = (folders) => folders.map((folder) => `server/src/${folder}`);
const serverEdges = ['controllers', 'express', 'middleware', 'live', 'jobs', 'stand-ins'];
const oneWay = (target, from) => ({ target, from, message: 'Imports run one way.' });

const serverZones = [
  oneWay(inServer(['services', 'lib']), inServer(serverEdges)),
  oneWay(inServer(['lib']), inServer(['services'])),
  oneWay('contract/src', ['app', 'server', 'utils']),
  { target: 'server/src/lib/db/backfills', from: 'server/src/lib/db/schema' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      ...resolveWith('tsconfig.json'),
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,contract,server}/src/**/*.{ts,tsx}', 'utils/**/*.ts'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    settings: resolveWith('app/tsconfig.json'),
  },
  {
    files: ['{app,contract}/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...missingSyntax],
    },
  },
  {
    files: ['{contract,server}/src/**'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones: serverZones }] },
  },
  ...appWiring,
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.cjs', 'app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
