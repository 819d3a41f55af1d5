const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A feature imports only from features in earlier layers. */
const FEATURE_LAYERS = [
  ['rates', 'vehicles', 'receipt-reading'],
  ['receipts'],
  ['events'],
  ['claims'],
  ['mileage'],
  ['audit-pack', 'backup'],
  ['event-overview', 'onboarding'],
  ['settings'],
  ['app-shell'],
];

const FEATURE_ZONES = FEATURE_LAYERS.flatMap((features, layerIndex) => {
  const earlierFeatures = FEATURE_LAYERS.slice(0, layerIndex).flat();

  return features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...earlierFeatures].map((name) => `./${name}`),
  }));
});

const DIRECTORY_ZONES = [
  { target: './src', from: ['./dev', './test', './e2e'] },
  { target: './src/features', from: './src/app' },
  { target: './src/components', from: ['./src/app', './src/features'] },
  {
    target: ['./src/lib', './src/config'],
    from: ['./src/app', './src/features', './src/components'],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'symmetricDifference' },
  { property: 'difference' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'union', allowObjects: ['z'] },
  { property: 'intersection', allowObjects: ['z'] },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

const LARGE_BARREL_MODULES = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'output', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These rules parse every imported package, and TypeScript reports the same faults.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...DIRECTORY_ZONES, ...FEATURE_ZONES] }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: LARGE_BARREL_MODULES.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the subpath: the barrel adds the whole package to the bundle.',
          })),
        },
      ],
    },
  },
]);
