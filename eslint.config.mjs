import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP_FILES = ['index.js', 'App.tsx', 'src/**'];

function restrictImports(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  {
    ignores: [
      'android',
      'build',
      'coverage',
      'screenshots',
      'server/dist',
      'test-results',
      '.expo',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      ...reactHooks.configs.recommended.rules,
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query types an endpoint without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js', 'jest.setup.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: false, jest: false } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.test.{ts,tsx}'], ignores: ['e2e/**'], ...jest.configs['flat/recommended'] },
  { files: [...APP_FILES, 'packages/**'], rules: { 'no-console': 'error' } },
  restrictImports(
    APP_FILES,
    ['**/dev/**', '**/server/**', 'node:*', 'react-dom', 'react-native-web'],
    'The app imports only its own modules, core and phone libraries.',
  ),
  restrictImports(
    ['packages/core/**'],
    ['**/dev/**', '**/server/**', '**/src/**', 'node:*', 'react', 'react-native*'],
    'core imports no host, React or I/O module.',
  ),
  restrictImports(
    ['server/**'],
    ['**/dev/**', '**/src/**', 'react', 'react-native*'],
    'The server imports only its own modules, core and Node libraries.',
  ),
);
