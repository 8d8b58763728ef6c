/* eslint-env jest */
// Applies each library's own Jest setup. None of the app's modules is mocked.
global.self = global;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({asyncUtilTimeout: 30_000});

// Queries resolve between a test's steps, as they do on a phone, so updates outside act() are expected.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
