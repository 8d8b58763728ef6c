/** The environment in which the Expo CLI uses no network and changes no configuration. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
