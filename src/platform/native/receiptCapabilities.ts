import TextRecognition from '@react-native-ml-kit/text-recognition';
import {launchImageLibrary} from 'react-native-image-picker';
import type {Camera, ReceiptCapabilities} from '../receiptCapabilities';
import {nativeFileStore} from './fileStore';
import {nativeImageEditor} from './imageEditor';
import {convertRecognitionResult} from './receiptConversions';

async function pickImage(): Promise<string | null> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({mediaType: 'photo'});
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
  }
  return assets?.[0]?.uri ?? null;
}

export function createNativeReceiptCapabilities(): ReceiptCapabilities {
  // The camera library creates its native objects when it is evaluated, so that waits for first use.
  const loadCamera = (): Camera => require('./camera').nativeCamera;
  return {
    camera: {
      hasPermission: () => loadCamera().hasPermission(),
      requestPermission: () => loadCamera().requestPermission(),
      openSettings: () => loadCamera().openSettings(),
      get View() {
        return loadCamera().View;
      },
    },
    imagePicker: {pickImage},
    imageEditor: nativeImageEditor,
    textRecogniser: {
      recogniseText: async path =>
        convertRecognitionResult(await TextRecognition.recognize(nativeFileStore.getUri(path))),
    },
  };
}
