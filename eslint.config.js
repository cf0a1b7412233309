const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = [
  './src/*.js',
  './src/features/**',
  './src/components/**',
  './src/contexts/**',
  './src/infrastructure/**',
];
const REDUX_LAYERS = [
  './redux/*.js',
  './redux/compatibility/**',
  './redux/search/**',
  './redux/builds/**',
  './redux/catalog/**',
];

function createLayerZones(layers) {
  return layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) }));
}

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`],
  message: 'A feature reaches another feature by route. Move shared code to src/components.',
}));

const importZones = [
  ...createLayerZones(LAYERS),
  ...createLayerZones(REDUX_LAYERS),
  ...featureZones,
  { target: ['./src/contexts', './src/infrastructure'], from: './redux' },
  { target: './redux', from: './src', except: ['./infrastructure/api/generated'] },
  { target: ['./index.js', './redux', './src'], from: ['./benchmarks', './dev', './e2e', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'screenshots', 'server', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.js', 'redux/**', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand stand-ins in from dev/index.js.' }],
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Import lodash/<function>: the package index bundles every function.' },
        { name: '@expo/vector-icons', message: 'Use src/components/ui/Icon: the package index bundles every font.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.mjs', '**/*.config.js', 'e2e/**', 'plugins/**'], languageOptions: { globals: globals.node } },
]);
