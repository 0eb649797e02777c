import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const FOLDERS = ['api', 'components', 'hooks', 'screens', 'dev', 'test', 'bench'];

/** Lets a folder of src import itself, lib and the folders named. */
const layer = (folder, allowed = [], extraPatterns = []) => {
  const barred = FOLDERS.filter(name => name !== folder && !allowed.includes(name));
  const direction = {
    regex: `^(\\.\\./)+(${barred.join('|')})/`,
    message: 'See the import table in docs/architecture.md.',
  };
  return {
    files: [`src/${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [direction, ...extraPatterns] }] },
  };
};

export default defineConfig(
  { ignores: ['build', 'ios', 'test-results', 'vendor'] },
  js.configs.recommended,
  ts.configs.recommended,
  { ...reactHooks.configs.flat.recommended, files: ['src/**', 'dev/**'] },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['*.config.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // A worklet captures its helpers where it is declared, so they must stand above it.
    files: ['src/lib/{audio,export}/**'],
    rules: { '@typescript-eslint/no-use-before-define': 'error' },
  },
  layer('lib', [], [{ regex: '^@?react', message: 'src/lib is plain TypeScript.' }]),
  layer('api'),
  layer('hooks'),
  layer('components'),
  layer('screens', ['hooks', 'components']),
  {
    files: ['src/App.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['./api/*', '../*'] }] },
  },
);
