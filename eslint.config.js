const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each directory of `src`, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'components', 'context', 'rules', 'theme'],
  screens: ['hooks', 'components', 'context', 'rules', 'search', 'theme'],
  hooks: ['components', 'context', 'rules', 'search', 'services', 'storage'],
  components: ['rules', 'search', 'theme'],
  context: ['rules', 'search', 'storage', 'services'],
  storage: ['rules', 'services'],
  search: ['rules'],
  device: ['services', 'rules'],
  services: ['rules'],
  rules: [],
  theme: [],
};

const ROUTE_TYPE_CONSUMERS = ['screens', 'hooks'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    layer,
    ...allowedLayers,
    ...(ROUTE_TYPE_CONSUMERS.includes(layer) ? ['navigation/routes.ts'] : []),
  ],
}));

const developmentZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './test', './e2e', './bench'],
};

const UNSUPPORTED_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((entry) => ({ ...entry, message: 'Not available in React Native on Hermes.' }));

const JEST_GLOBALS = 'jest describe test expect beforeAll beforeEach afterAll afterEach'.split(' ');

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results', 'playwright-report', 'coverage']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'process', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_ON_PHONES,
        { property: 'localeCompare', message: 'Constructs an Intl.Collator on every call.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Intl.NumberFormat on iOS does not support this option.',
        },
      ],
    },
  },
  {
    files: ['src/{rules,search,storage,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|bignumber\\.js$|moment($|/))',
              message: 'Platform-independent layers import only bignumber.js and moment.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, 'readonly'])),
    },
  },
]);
