import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyStore} from '../aiCapabilities';

const SERVICE = 'ledgerwren.remote-ai';
const ACCOUNT_NAME = 'provider';
/** The iOS keychain outlives the app and AsyncStorage does not, so this detects a reinstallation. */
const INSTALLATION_MARKER = 'keyStoreInitialised';

async function removeSecret(): Promise<void> {
  await resetGenericPassword({service: SERVICE});
}

async function removeEarlierInstallation(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER)) === null) {
    await removeSecret();
    await AsyncStorage.setItem(INSTALLATION_MARKER, 'true');
  }
}

export const nativeKeyStore: KeyStore = {
  async readSecret() {
    try {
      await removeEarlierInstallation();
      const credentials = await getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    } catch {
      // A locked iPhone, or an Android entry that lost its Keystore key, has no usable secret.
      return null;
    }
  },
  async writeSecret(secret) {
    await removeEarlierInstallation();
    const options = {service: SERVICE, accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY};
    if (!(await setGenericPassword(ACCOUNT_NAME, secret, options))) {
      throw new Error(`The keychain did not store the entry of service ${SERVICE}`);
    }
  },
  removeSecret,
};
