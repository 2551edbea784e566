const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const SCREEN_LAYER = ['./src/App.tsx', './src/screens'];
const REACT_LAYER = ['./src/components', './src/context', './src/lib/hooks'];
const IO_LAYER = ['./src/lib/api', './src/lib/chat', './src/lib/services', './src/lib/session'];
const PURE_LAYER = ['./src/lib/utils', './src/constants'];

// Each zone forbids files in `target` to import from `from`.
const IMPORT_ZONES = [
  { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e', './server'] },
  { target: REACT_LAYER, from: SCREEN_LAYER },
  { target: [...IO_LAYER, ...PURE_LAYER], from: [...SCREEN_LAYER, ...REACT_LAYER] },
  { target: PURE_LAYER, from: ['./src/lib/chat', './src/lib/services'] },
  { target: PURE_LAYER, from: './src/lib/api', except: ['./models.ts'] },
];

// Metro does not remove unused exports, and Zod 4 imports its messages in every language.
const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3.' },
  { name: '@hookform/resolvers/zod', message: 'Import @hookform/resolvers/standard-schema.' },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'coverage', 'src/lib/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // React Navigation and i18next are typed by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript performs these checks without parsing every imported package a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
