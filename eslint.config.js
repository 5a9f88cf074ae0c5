import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/*.spec.ts'];

/** Forbids imports that match a pattern. */
const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layers = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run routes → components → store, sync → data, services → domain.',
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/{android,ios}',
    '**/expo-env.d.ts',
    'data',
    'test-results',
  ]),
  { files: ['apps/mobile/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-empty-pattern': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|webp)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 320],
    },
  },
  {
    files: ['apps/mobile/**'],
    // The type checker covers these, many times faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.js', 'apps/mobile/src/testing/**', 'apps/mobile/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/domain/src/**'],
    ignores: ['**/*.web.{ts,tsx}', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
        'crypto',
        'structuredClone',
        'Buffer',
      ],
    },
  },

  forbid(['packages/domain/src/**'], {
    regex: '^(?!\\.|zod|date-fns|@date-fns/)',
    message: 'The domain package is pure: no React, storage or Node.',
  }),
  forbid(['apps/mobile/app/**'], layers('store', 'sync', 'data', 'services')),
  forbid(
    ['apps/mobile/src/components/ui/**'],
    layers('components', 'store', 'sync', 'data', 'services'),
  ),
  forbid(['apps/mobile/src/{store,sync}/**'], layers('components')),
  forbid(['apps/mobile/src/{data,services,theme}/**'], layers('components', 'store', 'sync')),
  forbid(['apps/server/src/modules/*/*.ts'], {
    regex: '^\\.\\./[^./]+/.*\\.(queries|routes|feature)$',
    message: "Call another module's service, never its queries.",
  }),
);
