import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Forbids imports that match `patterns` in the non-test `files`. */
function restrictImports(files, patterns, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
  };
}

const DEV_PATTERNS = ['@quadhop/dev/*', '**/dev/*'];
const OUTSIDE_FRONTEND_PATTERNS = [...DEV_PATTERNS, '@quadhop/backend/*', '**/backend/*'];
const FIREBASE_PATTERNS = ['firebase', 'firebase/*', 'firebase-admin/*', 'firebase-functions/*'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/screenshots/', 'e2e/test-results/']),
  { files: ['{frontend,dev}/**/*.{ts,tsx}'], extends: [expoConfig] },
  { files: ['**/*.{js,mjs}'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // tsc reports these faster and with fewer false results.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  restrictImports(
    ['domain/**/*.ts'],
    ['@quadhop/*', 'react', 'react-native', 'expo*', 'node:*', ...FIREBASE_PATTERNS],
    'domain/ has no React, Firebase or I/O.',
  ),
  restrictImports(
    ['backend/**/*.ts'],
    [...DEV_PATTERNS, '@quadhop/frontend/*', '**/frontend/*'],
    'backend/ imports only domain/.',
  ),
  restrictImports(
    ['frontend/**/*.{ts,tsx}'],
    OUTSIDE_FRONTEND_PATTERNS,
    'frontend/ imports only domain/.',
  ),
  restrictImports(
    ['frontend/{hooks,stores}/**/*.{ts,tsx}'],
    [...OUTSIDE_FRONTEND_PATTERNS, ...FIREBASE_PATTERNS, '**/screens/*', '**/components/*'],
    'Hooks and stores import only stores, services and domain/.',
  ),
  {
    files: ['frontend/{screens,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: OUTSIDE_FRONTEND_PATTERNS, message: 'frontend/ imports only domain/.' },
            {
              group: [...FIREBASE_PATTERNS, '**/stores/*', '**/services/*'],
              allowTypeImports: true,
              message: 'Screens and components reach stores and services through hooks.',
            },
          ],
        },
      ],
    },
  },
);
