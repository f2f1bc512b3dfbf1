const ES_MODULE_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'i18n-js',
  'immer',
  'make-plural',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/server/node_modules', '<rootDir>/server/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{packages/core/test,test/unit}/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      // The preset's component mocks record every render, which keeps each tree in memory.
      clearMocks: true,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
      testMatch: ['<rootDir>/test/{acceptance,adapters,screens}/**/*.test.{js,jsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/test/support/buildServer.js',
      testMatch: ['<rootDir>/test/{contract,e2e,simulation}/**/*.test.js'],
    },
  ],
};
