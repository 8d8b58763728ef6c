import TextRecognition from '@react-native-ml-kit/text-recognition';
import type {TextRecogniser} from '../receiptCapabilities';
import {nativeFileStore} from './fileStore';
import {convertRecognitionResult} from './receiptConversions';

export const nativeTextRecogniser: TextRecogniser = {
  recogniseText: async path =>
    convertRecognitionResult(await TextRecognition.recognize(nativeFileStore.getUri(path))),
};
