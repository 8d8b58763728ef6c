/** Paths below this directory are temporary: the system may delete them, and can share them. */
export const CACHE_DIRECTORY = 'cache';

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's private storage. Paths are relative and separated by "/". Writing, moving and copying
 * create the destination's parent directories. Strings are written as UTF-8.
 */
export interface FileStore {
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** Returns the names in a directory; none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Reads the whole file, or the part of `range` that lies within it. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, content: string | Uint8Array): Promise<void>;
  /** Replaces the bytes at `offset` of an existing file with `text`. */
  overwrite(path: string, offset: number, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  makeDirectory(path: string): Promise<void>;
  /** Renames a file or directory in one step. `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies a file. `destinationPath` must not exist. */
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies the file at `uri`, which a picker, the camera or another library produced. */
  copyFromUri(uri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; does nothing when it does not exist. */
  remove(path: string): Promise<void>;
  /** Returns the file's SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Returns a URI through which Image and native libraries can read the file. */
  getUri(path: string): string;
}
