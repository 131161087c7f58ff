const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const fs = require('node:fs');

const TEST_FILES = ['**/*.test.js', 'test/**'];
const SCREEN_DIRECTORIES = fs
  .readdirSync(`${__dirname}/src/screens`)
  .filter(name => name !== 'navigation');

const createLayerZone = (layer, allowedLayers) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map(name => `./${name}`),
});

// The layer table of docs/architecture.md.
const LAYER_ZONES = [
  createLayerZone('utils', []),
  createLayerZone('services', ['utils']),
  createLayerZone('components', ['utils']),
  createLayerZone('modules', ['utils']),
  createLayerZone('screens', ['components', 'modules', 'utils']),
  ...SCREEN_DIRECTORIES.map(name => ({
    target: `./src/screens/${name}`,
    from: './src/screens',
    except: [...new Set([`./${name}`, './shared'])],
  })),
  { target: './src/App.js', from: './src/services' },
  { target: './src', from: ['./dev', './test', './scripts'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'generated/', '.cache/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.android.js', '.ios.js', '.json'] } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', require: 'readonly' },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityHint',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['fetch', 'WebSocket', 'localStorage', 'navigator'].map(name => ({
          name,
          message: 'The app makes no network request and no browser call.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'Sort by a precomputed key.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        { name: 'lodash', message: 'Import lodash/<name>.' },
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use components/Text and useOverlays, which follow the theme.',
        },
      ],
    },
  },
  { files: ['src/components/Text.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['*.config.js', '**/*.mjs', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['dev/**', 'test/browser/**', 'scripts/screenshots/**'],
    languageOptions: { globals: globals.browser },
  },
];
