import type {PickedFile} from './documentPicker';

export interface IncomingFiles {
  /**
   * Reports each file that another app opens in or shares with this one, including the file that
   * launched it. Returns the function that ends the subscription.
   */
  subscribe(onFile: (file: PickedFile) => void, onError: (error: unknown) => void): () => void;
}
