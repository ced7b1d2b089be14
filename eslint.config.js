import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/src/testing/**'];

const developmentImports = {
  regex: '(^|/)(dev|testing)(/|$)',
  message: 'Production code receives fakes from an entry point.',
};
const screenImports = {
  regex: '^(\\./|(\\.\\./)+(?!components/)\\w+/)\\w+Screen$',
  message: 'Only navigation imports screens.',
};
const unthemedText = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use Text and useConfirm from components.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/*generated.ts', 'apps/server/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc checks named and default imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Both traverse RTK Query's and React Native's types at each use, for seconds per file. The
      // app declares no enum, and its only class is the error boundary.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unsafe-enum-assignment': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['apps/mobile/src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [unthemedText], patterns: [developmentImports, screenImports] },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{api,components,hooks,i18n,services,theme}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            developmentImports,
            { regex: '/features/', message: 'Shared code knows no feature.' },
          ],
        },
      ],
    },
  },
);
