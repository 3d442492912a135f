const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'axios',
  'lucide-react-native',
  'mobx.*',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  testTimeout: 30000,
  fakeTimers: {
    enableGlobally: true,
    now: new Date(2027, 0, 8, 12).getTime(),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest_setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
