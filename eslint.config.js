const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each may import only from those before it. */
const API_LAYERS = [
  'result.ts',
  'collections.ts',
  'services.ts',
  'units',
  'i18n',
  'geometry',
  'lumber',
  'irc',
  'cutting',
  'pricing',
  'settings',
  'project',
  'model',
  'estimate',
  'suggestions',
  'drawing',
  'mesh',
  'editor',
  'export',
  'storage',
  'subscription',
  'platform',
].map((name) => `./src/api/${name}`);
const APP_LAYERS = ['api', 'context', 'hooks', 'components', 'App.tsx'].map(
  (name) => `./src/${name}`,
);

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function createLayerZones(layers) {
  return layers.slice(0, -1).map((target, index) => ({
    target,
    from: layers.slice(index + 1),
    message: 'A layer imports only from the layers before it.',
  }));
}

const HERMES_MESSAGE = 'Hermes does not have it.';

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'ios/', 'android/']),
  expoConfig,
  { linterOptions: { noInlineConfig: true } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createLayerZones(API_LAYERS),
            ...createLayerZones(APP_LAYERS),
            {
              target: APP_LAYERS.slice(1),
              from: './src/api/platform',
              message: 'Only an entry point imports a platform adapter; call useServices.',
            },
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './scripts'],
              message: 'The release must work without dev/, test/ and scripts/.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' },
        ...[
          'Buffer',
          'crypto',
          'document',
          'Iterator',
          'localStorage',
          'navigator',
          'WebAssembly',
          'window',
        ].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: "React Native's AbortSignal does not have it." },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
          message: HERMES_MESSAGE,
        },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
        {
          selector:
            "BinaryExpression > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: 'What the browser preview needs belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/api/**/*.ts'],
    ignores: [...TEST_FILES, 'src/api/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@gorhom|@shopify)([-/]|$)|^zustand$',
              message: 'In api/, only platform/ imports React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
);
