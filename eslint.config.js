import stylistic from '@stylistic/eslint-plugin';
import expo from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP_LAYERS = ['routes', 'components', 'hooks', 'utils', 'db', 'openapi-client'];

const banImports = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', {
      paths: [{name: 'date-fns', message: 'Import from date-fns/<function>, or Metro bundles and runs all of it.'}],
      patterns: [{group, message}, {group: ['../../../*'], message: 'Use @/ or a package name.'}],
    }],
  },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/openapi-client', 'app/public', 'app/ios', 'app/android', 'app/db/migrations', 'data', 'demo-data']),
  expo,
  stylistic.configs.customize({semi: true, braceStyle: '1tbs', arrowParens: true, blockSpacing: false, quoteProps: 'consistent-as-needed'}),
  {
    settings: {
      'import/resolver': {typescript: {project: 'tsconfig.json'}},
      'import/ignore': ['node_modules'],
      'react': {version: '19.2'},
    },
    rules: {
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/max-len': ['error', 150],
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/object-curly-spacing': ['error', 'never'],
      '@stylistic/operator-linebreak': ['error', 'before', {overrides: {'=': 'after'}}],
      '@stylistic/quotes': ['error', 'single', {avoidEscape: true}],
      'curly': ['error', 'multi-line'],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      // tsc already checks these two, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  {files: ['e2e/**'], rules: {'no-empty-pattern': 'off'}},
  banImports(['core/**'], ['@journal/*', '@/*', 'react*', 'expo*', 'node:*'], 'core holds rules only: no app, server, React or I/O.'),
  banImports(['server/**'], ['@journal/app/*', '@/*', '../app/*', '../../app/*'], 'The server does not use the app.'),
  ...APP_LAYERS.map((layer, depth) => banImports(
    [`app/${layer}/**`],
    ['@journal/server/*', ...APP_LAYERS.slice(0, depth).map((above) => `@/${above}/*`)],
    `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  )),
]);
