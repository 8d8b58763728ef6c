/** A file that the user chose. `path` is a copy in the FileStore's cache. */
export interface PickedFile {
  name: string;
  path: string;
  size: number;
}

export interface DocumentPicker {
  /** Shows the system's file picker. Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
