import type {FileStore} from '../../../src/platform/files';
import type {ReceiptCapabilities} from '../../../src/platform/receiptCapabilities';
import {browserCamera} from './camera';
import {chooseFile} from './chooseFile';
import {createBrowserImageEditor} from './imageEditor';
import {createBrowserTextRecogniser} from './textRecogniser';

async function pickImage(): Promise<string | null> {
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
}

export function createBrowserReceiptCapabilities(files: FileStore): ReceiptCapabilities {
  return {
    camera: browserCamera,
    imagePicker: {pickImage},
    imageEditor: createBrowserImageEditor(files),
    textRecogniser: createBrowserTextRecogniser(files),
  };
}
