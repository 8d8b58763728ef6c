import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../receiptCapabilities';

export const nativeImagePicker: ImagePicker = {
  async pickImage() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({mediaType: 'photo'});
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
    }
    return assets?.[0]?.uri ?? null;
  },
};
