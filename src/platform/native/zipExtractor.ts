import {getUncompressedSize, unzip} from 'react-native-zip-archive';
import type {ZipExtractor} from '../zipExtractor';
import {getAbsolutePath} from './fileStore';

export const nativeZipExtractor: ZipExtractor = {
  getExtractedSize: archivePath => getUncompressedSize(getAbsolutePath(archivePath)),
  async extract(archivePath, outputDirectory) {
    await unzip(getAbsolutePath(archivePath), getAbsolutePath(outputDirectory));
  },
};
