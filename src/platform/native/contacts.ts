import {PermissionsAndroid, Platform} from 'react-native';
import AddressBook from 'react-native-contacts';
import type {Contacts} from '../contacts';
import {convertContact} from './convertContact';

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // The library's own request never settles on Android.
    return (await PermissionsAndroid.request('android.permission.READ_CONTACTS')) === 'granted';
  }
  return ['authorized', 'limited'].includes(await AddressBook.requestPermission());
}

export const nativeContacts: Contacts = {
  async listContacts() {
    return (await requestPermission())
      ? (await AddressBook.getAllWithoutPhotos()).map(convertContact)
      : null;
  },
};
