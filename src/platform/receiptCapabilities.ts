import type {ComponentType, Ref} from 'react';
import type {Box, Size} from '../utils/geometry';

export interface CameraHandle {
  /** Takes a photo, and resolves the URI of its temporary file. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the camera can take a photo. */
  onReady: (features: {hasTorch: boolean}) => void;
  /** Called when the device has no camera, or the camera fails. */
  onError: (error: Error) => void;
}

export interface Camera {
  /** Resolves whether the app may use the camera, and never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it, and resolves whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The viewfinder. It fills its parent. */
  View: ComponentType<CameraViewProps>;
}

export interface ImagePicker {
  /** Shows the photo library. Resolves the URI of a temporary file, or null on cancellation. */
  pickImage(): Promise<string | null>;
}

/** Applied in this order, after the rotation that the file's EXIF data specifies. */
export interface ImageEdit {
  /** Clockwise quarter turns, 0 to 3. */
  quarterTurns?: number;
  /** In pixels of the rotated image. */
  crop?: Box;
  /** A larger image is scaled down to this many pixels, keeping its aspect ratio. */
  maxPixelCount: number;
  format: 'jpeg' | 'png';
  /** JPEG quality, 0 to 1. */
  quality?: number;
}

export interface RgbaImage extends Size {
  /** Red, green, blue and alpha of each pixel, row by row. */
  data: Uint8Array | Uint8ClampedArray;
}

export interface ImageEditor {
  /**
   * Writes an upright copy of `sourceUri` without metadata to `destinationPath`, a path of the
   * FileStore that must not exist. Rejects when the source is not an image.
   */
  editImage(sourceUri: string, edit: ImageEdit, destinationPath: string): Promise<Size>;
  /** Decodes a file that `editImage` wrote, scaled to `size`. */
  readPixels(path: string, size: Size): Promise<RgbaImage>;
}

export interface RecognisedWord {
  text: string;
  box: Box;
}

export interface RecognisedLine extends RecognisedWord {
  words?: RecognisedWord[];
}

export interface TextRecogniser {
  /** Reads the text of a file that `editImage` wrote, on the device. */
  recogniseText(path: string): Promise<RecognisedLine[]>;
}

export interface ReceiptCapabilities {
  camera: Camera;
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  textRecogniser: TextRecogniser;
}
