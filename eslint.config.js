import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'app', 'web', 'server', 'station', 'dev', 'test', 'bench'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Bans importing any other workspace than the allowed ones, by name or by relative path. */
function mayImport(workspace, allowed, alsoBanned = []) {
  const banned = WORKSPACES.filter((name) => name !== workspace && !allowed.includes(name)).join(
    '|',
  );
  const message = `${workspace} may import ${allowed.join(', ') || 'no other workspace'}.`;
  const patterns = [
    { regex: `^(@roomtide/(${banned})(/|$)|(\\.\\./)+(${banned})/.+/)`, message },
    ...alsoBanned,
  ];
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.state/', 'test-results/']),
  {
    files: ['app/**', 'web/src/**', 'dev/app/**', 'test/app/**'],
    extends: [expo],
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{core,app,web,server,station,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{server,station}/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  { files: ['app/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayImport('core', [], [{ regex: '^node:', message: 'core does no I/O.' }]),
  mayImport(
    'app',
    ['core'],
    [
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'Import icons one by one; the root adds 1.9 MB.',
      },
    ],
  ),
  mayImport('server', ['core']),
  mayImport('station', ['core']),
  mayImport('web', ['core', 'app']),
  mayImport('dev', ['core', 'app', 'web', 'server', 'station']),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
);
