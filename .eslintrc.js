const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    {name: 'URL', message: "React Native's URL misparses custom schemes."},
    ...['document', 'localStorage', 'window', '__DEV__'].map(name => ({
      name,
      message: 'Pass a service in from the entry point instead.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Intl', property: 'Segmenter'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
    ].map(entry => ({...entry, message: HERMES_MESSAGE})),
    {property: 'matchAll', message: 'Hermes omits groups; use exec or match.'},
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
    {files: ['dev/preview/**', 'test/e2e/**'], env: {browser: true}},
    {
      files: ['__tests__/**', 'bench/**', 'dev/*.js', 'scripts/**', 'test/**'],
      env: {node: true, jest: true},
    },
  ],
};
