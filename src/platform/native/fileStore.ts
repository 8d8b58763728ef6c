import * as fs from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {ByteRange, CACHE_DIRECTORY, FileStore} from '../files';
import {
  RootDirectories,
  convertPathToUri,
  convertUriToPath,
  getParentPath,
  resolvePath,
} from './paths';

/** The app's directory below the one in which react-native-nitro-sqlite keeps its files. */
export const DATA_DIRECTORY_NAME = 'ledgerwren';

/** On iOS, RNNitroSQLite_DatabaseLocation in Info.plist selects Application Support. */
const SQLITE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${fs.LibraryDirectoryPath}/Application Support`
    : fs.DocumentDirectoryPath;

const ROOTS: RootDirectories = {
  data: `${SQLITE_DIRECTORY}/${DATA_DIRECTORY_NAME}`,
  cache: fs.CachesDirectoryPath,
};

/** On Android, react-native-fs truncates a read's offset to 32 bits. */
const MAX_READ_OFFSET = 2 ** 31 - 1;

/** Converts a FileStore path to the absolute path that a native library needs. */
export function getAbsolutePath(path: string): string {
  return resolvePath(ROOTS, path);
}

async function makeDirectory(absolutePath: string): Promise<void> {
  await fs.mkdir(ROOTS.data, {NSURLIsExcludedFromBackupKey: true});
  await fs.mkdir(absolutePath);
}

async function prepareDestination(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await makeDirectory(getParentPath(absolutePath));
  return absolutePath;
}

function exists(path: string): Promise<boolean> {
  return fs.exists(getAbsolutePath(path));
}

async function getSize(path: string): Promise<number> {
  return Number((await fs.stat(getAbsolutePath(path))).size);
}

async function readBase64(path: string, range?: ByteRange): Promise<string> {
  if (!range) {
    return fs.readFile(getAbsolutePath(path), 'base64');
  }
  // Android mishandles a read past the end, and iOS reads the whole file for a length of 0.
  const length = Math.min(range.length, (await getSize(path)) - range.offset);
  if (length <= 0) {
    return '';
  }
  if (range.offset <= MAX_READ_OFFSET) {
    return fs.read(getAbsolutePath(path), length, range.offset, 'base64');
  }
  const slicePath = await prepareDestination(`${CACHE_DIRECTORY}/slice-${range.offset}`);
  await BlobUtil.fs.slice(getAbsolutePath(path), slicePath, range.offset, range.offset + length);
  return fs.readFile(slicePath, 'base64').finally(() => fs.unlink(slicePath));
}

/** Hermes has TextEncoder and btoa natively, whereas react-native-fs encodes in JavaScript. */
function encodeBase64(content: string | Uint8Array): string {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const isAscii = typeof content === 'string' && bytes.length === content.length;
  return isAscii
    ? btoa(content)
    : Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64');
}

async function writeBase64(path: string, base64: string): Promise<void> {
  await fs.writeFile(await prepareDestination(path), base64, 'base64');
}

export const nativeFileStore: FileStore = {
  exists,
  getSize,
  listDirectory: async path => ((await exists(path)) ? fs.readdir(getAbsolutePath(path)) : []),
  async readBytes(path, range) {
    const buffer = Buffer.from(await readBase64(path, range), 'base64');
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  },
  readBase64,
  write: (path, content) => writeBase64(path, encodeBase64(content)),
  append: async (path, content) =>
    fs.appendFile(await prepareDestination(path), encodeBase64(content), 'base64'),
  overwrite: (path, offset, text) => fs.write(getAbsolutePath(path), text, offset, 'utf8'),
  writeBase64,
  makeDirectory: path => makeDirectory(getAbsolutePath(path)),
  move: async (source, destination) =>
    fs.moveFile(getAbsolutePath(source), await prepareDestination(destination)),
  copy: async (source, destination) =>
    fs.copyFile(getAbsolutePath(source), await prepareDestination(destination)),
  copyFromUri: async (uri, destination) =>
    fs.copyFile(convertUriToPath(uri), await prepareDestination(destination)),
  async remove(path) {
    if (await exists(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  },
  hashFile: path => fs.hash(getAbsolutePath(path), 'sha256'),
  getUri: path => convertPathToUri(getAbsolutePath(path)),
};

/** Moves a temporary file that a native library produced to `path`, replacing any file there. */
export async function moveFromUri(uri: string, path: string): Promise<void> {
  await nativeFileStore.remove(path);
  await fs.moveFile(convertUriToPath(uri), await prepareDestination(path));
}
