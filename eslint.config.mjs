import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const ENTRY_RULE = 'An entry point passes stand-ins as arguments; see docs/architecture.md.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: ENTRY_RULE }],
      'no-restricted-properties': [
        'error',
        { object: 'jest', property: 'mock', message: ENTRY_RULE },
        { object: 'vi', property: 'mock', message: ENTRY_RULE },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // RTK Query declares an endpoint without an argument as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{core,server,mobile,web}/**/*.{ts,tsx}'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{mobile,web,dev/app,dev/phone}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
