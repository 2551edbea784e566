import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const developmentImports = {
  regex: '/(dev|test|bench|scripts)/',
  message: 'Production code must not import development code.',
};

function restrictImports(files, regex) {
  const upwardImports = { regex, message: 'Imports run one way: routes, service, queries.' };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports, upwardImports] }],
    },
  };
}

export default defineConfig(
  { ignores: ['dist', 'src/db/schema.ts'] },
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports] }] },
  },
  restrictImports(['src/modules/**'], '[rR]outes\\.ts$'),
  restrictImports(['src/modules/**/*[qQ]ueries.ts'], '([rR]outes|[sS]ervice)\\.ts$'),
  {
    // Tests need no type annotations, and response bodies are untyped.
    files: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
  {
    files: ['*.config.{js,ts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
