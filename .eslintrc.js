// Groups use gitignore syntax: '**/theme' matches the directory's index and its
// files, whereas '**/theme/**' would not match the index.
const DEV_IMPORTS = {
  group: ['**/dev'],
  message: 'Production code must not import dev/.',
};
const ADAPTER_IMPORTS = {
  group: [
    '**/adapters',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/geolocation',
    'react-native-calendar-events',
  ],
  message: 'Depend on an interface in src/services.',
};
const UI_IMPORTS = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    '@react-navigation/*',
    '**/components',
    '**/contexts',
    '**/hooks',
    '**/navigation',
    '**/theme',
  ],
  message: 'This layer must not depend on React or React Native.',
};
const STORE_IMPORTS = {
  group: ['**/store', '**/contexts', '**/hooks'],
  message: 'This layer receives state through parameters or props.',
};
const FEATURE_IMPORTS = {
  group: ['**/features'],
  message: 'Only src/navigation imports features.',
};
const BARREL_IMPORTS = ['@fortawesome/free-solid-svg-icons', 'date-fns'].map(
  name => ({ name, message: 'Import by subpath: Metro does not tree-shake.' }),
);
const FEATURE_NAMES = [
  'calendar',
  'commute',
  'events',
  'guidedPrep',
  'paywall',
  'routines',
  'settings',
  'templates',
];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictFeatureImports(featureName) {
  const otherFeatureImports = {
    group: FEATURE_NAMES.filter(name => name !== featureName).flatMap(name => [
      `../${name}`,
      `../../${name}`,
      `../../../${name}`,
    ]),
    message: 'A feature must not import another feature.',
  };
  return restrictImports(
    [`src/features/${featureName}/**`],
    [ADAPTER_IMPORTS, FEATURE_IMPORTS, otherFeatureImports],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'ios/', 'android/'],
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true, browser: true, es2022: true },
      parser: '@typescript-eslint/parser',
    },
    { files: ['dev/testing/**'], env: { jest: true } },
    restrictImports(['index.js'], []),
    restrictImports(['App.tsx', 'src/navigation/**'], [ADAPTER_IMPORTS]),
    restrictImports(
      ['src/contexts/**', 'src/hooks/**'],
      [ADAPTER_IMPORTS, FEATURE_IMPORTS],
    ),
    restrictImports(
      ['src/components/**', 'src/theme/**'],
      [ADAPTER_IMPORTS, FEATURE_IMPORTS, STORE_IMPORTS],
    ),
    restrictImports(
      ['src/store/**'],
      [ADAPTER_IMPORTS, FEATURE_IMPORTS, UI_IMPORTS],
    ),
    restrictImports(['src/adapters/**'], [FEATURE_IMPORTS, STORE_IMPORTS]),
    restrictImports(
      ['src/{core,data,services,utils}/**'],
      [ADAPTER_IMPORTS, FEATURE_IMPORTS, STORE_IMPORTS, UI_IMPORTS],
    ),
    ...FEATURE_NAMES.map(restrictFeatureImports),
  ],
};
