const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PHONE_FILES = ['index.tsx', 'src/**', 'contracts/**', 'content/**'];
const UNIT_TEST_FILES = ['**/__tests__/**'];

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
  },
  { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
];
const DATA_ACCESS_IMPORTS = {
  group: ['firebase', 'firebase/*', '@react-native-async-storage/*', 'expo-sqlite'],
  message: 'Firebase, SQLite and AsyncStorage calls belong in a data/ directory.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native.*|expo.*|zustand|@tanstack/.*)(/.*)?$',
  message: 'domain/ and contracts/ hold only types and pure functions.',
};

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'Segmenter',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' }));

const LAYER_ZONES = [
  {
    target: ['./index.tsx', './src', './contracts', './content', './functions', './scripts'],
    from: './dev',
    message: 'The release must work with dev/ deleted.',
  },
  { target: ['./contracts', './functions'], from: './src' },
  { target: ['./contracts', './src'], from: './functions' },
  {
    target: ['./src/components', './src/core', './src/theme', './src/store'],
    from: ['./src/features', './src/shell'],
    message: 'Shared code knows no feature.',
  },
  { target: './src/features', from: ['./src/app', './src/shell'] },
  {
    target: ['./src/**/domain/**', './src/**/data/**'],
    from: ['./src/**/presentation/**', './src/components/**'],
    message: 'Imports run from presentation to data to domain.',
  },
  {
    target: './src/**/domain/**',
    from: './src/**/data/**',
    message: 'Imports run from data to domain.',
  },
];

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
  };
}

module.exports = defineConfig([
  { ignores: ['**/out/', '**/.expo/', 'functions/lib/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules', '\\.(json|db)$'],
    },
    rules: {
      ...restrictImports(),
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@emmaus/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PHONE_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: UNIT_TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-globals': [
        'error',
        'crypto',
        'Buffer',
        'window',
        'document',
        'localStorage',
        '__DEV__',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the RegExp v flag.' },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/{app,components,shell}/**/*.{ts,tsx}', 'src/**/presentation/**/*.{ts,tsx}'],
    ignores: UNIT_TEST_FILES,
    rules: restrictImports(DATA_ACCESS_IMPORTS),
  },
  {
    files: ['contracts/**/*.ts', 'src/**/domain/**/*.ts'],
    rules: restrictImports(DATA_ACCESS_IMPORTS, FRAMEWORK_IMPORTS),
  },
  {
    // Mock factories and tools that discover modules load them at run time.
    files: ['{test,bench,dev/launcher}/**/*.{ts,tsx}', '**/__tests__/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
