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
/** SWC is many times faster than Babel, which only code with Flow types or worklets needs. */
const SWC = ['@swc/jest', {jsc: {target: 'es2022'}}];
const sharedOptions = {
  // Looking a global up in Jest's sandbox is slow, and Drizzle does so for every value.
  sandboxInjectedGlobals: ['Object', 'Array', 'Math', 'JSON', 'Number', 'String', 'Map', 'Set'],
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
      transform: {'\\.[jt]s$': SWC},
      testMatch: ['<rootDir>/{src,dev,model}/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      transform: {
        '(node_modules/(echarts|zrender|@exodus)|src/(services|database|utils))/.*\\.[jt]s$': SWC,
      },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setUpScreenTests.js'],
      testMatch: ['<rootDir>/{src,__tests__}/**/*.test.tsx'],
    },
  ],
};
