const HERMES_MESSAGE = 'Hermes and React Native do not implement this API.';
const MISSING_GLOBALS = [
  'Atomics',
  'crypto',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
];
const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const MISSING_METHODS = [
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toSorted',
];
/** Matches map.values().filter, but neither Object.values(x).filter nor next. */
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
    {name: 'URL', message: "React Native's URL misparses custom schemes."},
    ...[
      'document',
      'localStorage',
      'navigator',
      'process',
      'window',
      '__DEV__',
    ].map(name => ({
      name,
      message: 'Pass a service in from the entry point instead.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(
      ([object, properties]) =>
        properties.map(property => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
    ),
    ...MISSING_METHODS.map(property => ({property, message: HERMES_MESSAGE})),
    {property: 'matchAll', message: 'Hermes omits groups; use exec or match.'},
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: ITERATOR_HELPER_SELECTOR,
      message: 'Hermes has no iterator helpers; use Array.from first.',
    },
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes has no v flag; use the u flag.',
    },
  ],
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message: 'Import lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [
          {
            group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom'],
            message: 'Release code cannot import development code.',
          },
          ...patterns,
        ],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['/server/', '/build/', '/vendor/', 'Pods/', '*.d.ts'],
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {'no-console': 'error', ...hermesRules, ...restrictImports()},
    },
    {
      files: ['src/components/**', 'src/screens/**'],
      rules: restrictImports({
        group: ['**/api/**', '**/services/**', '**/storage/**'],
        message: 'Components reach the API and storage through the stores.',
      }),
    },
    {
      files: ['src/{api,records,storage,stores,sync,widgets}/**'],
      rules: restrictImports({
        group: ['**/components/**', '**/screens/**', 'react-native'],
        message: 'Stores and sync code cannot import user interface code.',
      }),
    },
    {files: ['dev/index.js', 'dev/fakes/**'], rules: hermesRules},
    {files: ['dev/preview/**', 'test/e2e/**'], env: {browser: true}},
    {
      files: ['__tests__/**', 'bench/**', 'dev/*.js', 'scripts/**', 'test/**'],
      env: {node: true, jest: true},
    },
  ],
};
