const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from itself and the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'types'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesApis = [
  { property: 'toSorted' },
  { object: 'RegExp', property: 'escape' },
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const packageRoots = [
  'lucide-react-native',
  '@expo-google-fonts/literata',
  '@expo-google-fonts/roboto',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one icon or font by its subpath; the package root adds megabytes.',
}));

const rawText = { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' };

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.ci/node/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{src,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './scripts'] },
            {
              target: ['./src/!(services)/**', './src/services/!(device)/**'],
              from: './src/services/device',
              message: 'Only an entry point imports device services.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: [...packageRoots, rawText] }],
      'no-restricted-properties': ['error', ...missingHermesApis],
    },
  },
  {
    files: ['src/components/ui/AppText.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: packageRoots }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours are defined only in src/services/theme/tokens.json.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Each weight is its own fontFamily; fontWeight breaks it on Android.',
        },
      ],
    },
  },
]);
