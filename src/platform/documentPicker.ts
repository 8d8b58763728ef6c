import {CACHE_DIRECTORY, FileStore} from './files';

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

export const PICKED_DIRECTORY = `${CACHE_DIRECTORY}/picked`;

/** Copies the file at `uri` into the cache. Its `name` comes from outside, so it is not in the path. */
export async function copyToPickedFile(
  files: FileStore,
  uri: string,
  name: string,
): Promise<PickedFile> {
  const path = `${PICKED_DIRECTORY}/${Date.now()}-${Math.random().toString(36).slice(2)}`;
  await files.copyFromUri(uri, path);
  return {name, path, size: await files.getSize(path)};
}
