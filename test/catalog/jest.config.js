const { transformIgnorePatterns } = require('../../jest.config');

// Tests of the full catalog and of third-party reference data. They need no React Native runtime.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/catalog'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  testTimeout: 120000,
  transformIgnorePatterns,
};
