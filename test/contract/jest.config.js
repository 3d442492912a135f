/** Runs the contract suite in Node, with real timers, against the Django server. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  testTimeout: 60000,
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
