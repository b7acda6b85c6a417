// Lint rules, including the direction in which imports may flow. `npm run lint` finds cycles with oxlint.
import { builtinModules } from 'node:module';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each layer may import only the layers after it. Folders in one inner list are peers. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['workflows'],
  ['stores'],
  ['api'],
  ['device'],
  ['theme', 'routes'],
];
const SERVER_LAYERS = [['commands'], ['routes'], ['services'], ['db', 'providers']];

const STORAGE_LAYERS = [
  ['check'],
  ['upkeep'],
  ['restore'],
  ['ai', 'archive', 'backup', 'sync'],
  ['records'],
  ['imports', 'undo'],
  ['trash'],
  ['editing', 'notes', 'planning'],
  ['practice'],
  ['library'],
  ['media'],
  ['database'],
  ['derived'],
  ['schema'],
  ['codecs'],
  ['core'],
];

const downwardOnly = (root, layers) =>
  layers.slice(1).flatMap((layer, above) =>
    layer.map((folder) => ({
      target: `${root}/${folder}`,
      from: layers
        .slice(0, above + 1)
        .flat()
        .map((higher) => `${root}/${higher}`),
      message: `Imports flow ${layers.flat().join(' → ')}.`,
    })),
  );

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.js',
    'apps/mobile/{android,ios,public}/',
    'test-results/',
    'data/',
  ]),
  expo,
  {
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      // The type checker proves these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...downwardOnly('apps/mobile/src', APP_LAYERS),
            ...downwardOnly('apps/server/src', SERVER_LAYERS),
            ...downwardOnly('packages/storage/src', STORAGE_LAYERS),
            {
              target: 'apps/mobile/src/components/kit',
              from: ['packages/storage', 'apps/mobile/src/workflows', 'apps/mobile/src/stores/database.ts'],
              message: 'The kit knows nothing of storage.',
            },
            { target: 'apps/mobile/src/components/kit', from: 'apps/mobile/src/components', except: ['kit'] },
            { target: 'packages', from: 'apps' },
            { target: 'packages/domain/src', from: ['packages/storage', 'packages/formats'] },
            { target: 'apps/mobile/src', from: 'apps/server' },
            { target: 'apps/server/src', from: 'apps/mobile' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              regex: '^(node:|react|expo|@expo)',
              message:
                'Packages run on the phone, in the browser and on the server, so they use none of these.',
            },
          ],
        },
      ],
    },
  },
  // A test sets its scene with whatever layer it needs.
  { files: ['packages/storage/src/**/*.test.ts'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  // Metro inlines environment variables one by one; Node does not.
  { ignores: ['apps/mobile/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    // Jest runs a mock's factory before the file's imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
