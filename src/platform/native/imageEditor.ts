import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {Images} from 'react-native-nitro-image';
import {limitPixelCount} from '../../utils/geometry';
import type {ImageEditor} from '../receiptCapabilities';
import {getAbsolutePath, moveFromUri} from './fileStore';
import {convertToRgba} from './receiptConversions';

export const nativeImageEditor: ImageEditor = {
  // The manipulator applies the EXIF rotation when it loads a file, and saves no metadata.
  async editImage(sourceUri, edit, destinationPath) {
    const context = ImageManipulator.manipulate(sourceUri);
    if (edit.quarterTurns) {
      context.rotate(90 * edit.quarterTurns);
    }
    if (edit.crop) {
      const [originX, originY, width, height] = edit.crop;
      context.crop({originX, originY, width, height});
    }
    const fullImage = await context.renderAsync();
    const image = await context
      .resize(limitPixelCount(fullImage, edit.maxPixelCount))
      .renderAsync();
    const {uri, width, height} = await image.saveAsync({
      format: edit.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: edit.quality ?? 1,
    });
    [image, fullImage, context].forEach(sharedObject => sharedObject.release());
    await moveFromUri(uri, destinationPath);
    return {width, height};
  },

  async readPixels(path, {width, height}) {
    let image = await Images.loadFromFileAsync(getAbsolutePath(path));
    // Android's filter reads four source pixels for each result, so a larger step skips pixels.
    while (image.width > 2 * width) {
      image = await image.resizeAsync(Math.ceil(image.width / 2), Math.ceil(image.height / 2));
    }
    image = await image.resizeAsync(width, height);
    return convertToRgba(await image.toRawPixelDataAsync());
  },
};
