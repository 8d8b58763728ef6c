import type {FileStore} from '../../../src/platform/files';
import type {ImageEditor} from '../../../src/platform/receiptCapabilities';
import {requireValue} from '../../../src/utils/collections';
import {Size, limitPixelCount} from '../../../src/utils/geometry';

/** The browser applies the EXIF rotation. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function createContext({width, height}: Size): OffscreenCanvasRenderingContext2D {
  const context = requireValue(new OffscreenCanvas(width, height).getContext('2d'), 'The context');
  context.imageSmoothingQuality = 'high';
  return context;
}

function rotateImage(image: HTMLImageElement, quarterTurns: number): OffscreenCanvas {
  const {width, height} = image;
  const context = createContext(quarterTurns % 2 === 0 ? image : {width: height, height: width});
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.drawImage(image, -width / 2, -height / 2);
  return context.canvas;
}

export function createBrowserImageEditor(files: FileStore): ImageEditor {
  return {
    async editImage(sourceUri, edit, destinationPath) {
      const source = rotateImage(await loadImage(sourceUri), edit.quarterTurns ?? 0);
      const [x, y, width, height] = edit.crop ?? [0, 0, source.width, source.height];
      const size = limitPixelCount({width, height}, edit.maxPixelCount);
      const context = createContext(size);
      context.drawImage(source, x, y, width, height, 0, 0, size.width, size.height);
      const blob = await context.canvas.convertToBlob({
        type: `image/${edit.format}`,
        quality: edit.quality,
      });
      await files.write(destinationPath, new Uint8Array(await blob.arrayBuffer()));
      return size;
    },

    async readPixels(path, {width, height}) {
      const context = createContext({width, height});
      context.drawImage(await loadImage(files.getUri(path)), 0, 0, width, height);
      return context.getImageData(0, 0, width, height);
    },
  };
}
