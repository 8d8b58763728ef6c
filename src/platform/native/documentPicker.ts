import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import {unlink} from '@dr.pogodin/react-native-fs';
import {DocumentPicker, PickedFile, copyToPickedFile} from '../documentPicker';
import {nativeFileStore} from './fileStore';
import {convertUriToPath} from './paths';

/** Copies a file from the picker or another app into the cache. */
export async function receiveFile(uri: string, name: string): Promise<PickedFile> {
  const file = await copyToPickedFile(nativeFileStore, uri, name);
  // iOS delivers a copy in a directory named "…Inbox", which the app has to delete.
  if (/^file:.*Inbox\/[^/]+$/.test(uri)) {
    await unlink(convertUriToPath(uri));
  }
  return file;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // OFX, QFX and QIF have no system file type, so every type is allowed.
      const [{uri, name}] = await pick({mode: 'import'});
      return await receiveFile(uri, name ?? 'file');
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
