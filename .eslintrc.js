// Metro does no tree shaking, so these entry points would add their whole package.
const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'chrono-node',
    allowTypeImports: true,
    message: 'Import chrono-node/en.',
  },
];

const STAND_INS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'App code receives stand-ins through its dependencies.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@env',
    '@hitotsu/os-backup',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-voice/*',
    'axios',
    'react-native-device-info',
    'react-native-permissions',
    'react-native-share',
    'react-native-sqlite-storage',
    'react-native-view-shot',
  ],
  message: 'Only src/services imports a device library.',
};

const DATABASE = {
  group: ['**/db/**', 'drizzle-orm'],
  message: 'Read and write the database through a thunk.',
};

const IMPURE_MODULES = {
  group: [
    'react',
    'react-*',
    '@react*/*',
    '@reduxjs/*',
    '**/redux/**',
    '**/services/**',
    '**/components/**',
  ],
  message: 'src/domain imports no React, Redux or I/O.',
};

const NOT_IN_HERMES = 'Hermes lacks this API, although Node may have it.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder', 'WebAssembly'].map(
      name => ({ name, message: NOT_IN_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_IN_HERMES },
    { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
    { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
    { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
      message: NOT_IN_HERMES,
    },
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes lacks the regular expression flag v.',
    },
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['drizzle/', 'server/', 'src/services/api/schema.d.ts'],
  rules: { 'no-empty': 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] },
        ],
      },
    },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx', 'App.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: HERMES_RULES,
    },
    restrictImports(
      ['src/**/*.ts', 'src/**/*.tsx', 'App.tsx'],
      [STAND_INS, DEVICE_LIBRARIES, DATABASE],
    ),
    restrictImports(
      ['src/db/**/*.ts', 'src/redux/**/*.ts'],
      [STAND_INS, DEVICE_LIBRARIES],
    ),
    restrictImports(
      ['src/services/**/*.ts', 'src/services/**/*.tsx'],
      [STAND_INS, DATABASE],
    ),
    restrictImports(
      ['src/domain/**/*.ts'],
      [STAND_INS, DEVICE_LIBRARIES, DATABASE, IMPURE_MODULES],
    ),
  ],
};
