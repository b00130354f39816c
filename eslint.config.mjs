import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const PRODUCT_FILES = ['index.js', '{src,core,server}/**/*.{ts,tsx}'];

/** A directory may import from its own layer and from the layers after it. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store', 'uploads', 'reminders'],
  ['api', 'device'],
  ['theme', 'i18n'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    except: ['./routes.ts'],
  })),
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  {
    target: ['./index.js', './src', './core', './server'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
  },
];

const DEVICE_IMPORTS = [
  '**/device/native/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-vision-camera*',
];

export default defineConfig(
  { ignores: ['android', 'ios', '**/dist', '**/build', '.dev-data', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // A schema factory's return type is the schema's own structure, which valibot infers.
    files: ['core/src/schemas/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/native/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_IMPORTS }] },
  },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
