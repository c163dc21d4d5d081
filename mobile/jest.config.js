const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@stripe',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  testEnvironment: '<rootDir>/tests/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/startServer.js',
  globalTeardown: '<rootDir>/tests/support/stopServer.js',
  testTimeout: 90_000,
  forceExit: true,
};
