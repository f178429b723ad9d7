const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@exodus/bytes',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/dev/testing/jestEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  testTimeout: 60_000,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
