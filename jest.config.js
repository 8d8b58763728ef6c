const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@wuba',
  '@exodus',
  'echarts',
  'zrender',
  'standard-navigation',
];
const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/model/node_modules', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  globalSetup: './dev/testing/createTemporaryRoot.ts',
  globalTeardown: './dev/testing/removeTemporaryRoot.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,model}/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setUpScreenTests.js'],
      testMatch: ['<rootDir>/{src,__tests__}/**/*.test.tsx'],
    },
  ],
};
