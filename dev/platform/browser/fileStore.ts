import {Buffer} from 'buffer';
import {createStore, delMany, entries, setMany} from 'idb-keyval';
import {ByteRange, CACHE_DIRECTORY, FileStore} from '../../../src/platform/files';
import {requireValue} from '../../../src/utils/collections';

/** Keeps files as Blobs, and saves those outside the cache to the IndexedDB database `storeName`. */
export async function createBrowserFileStore(storeName: string): Promise<FileStore> {
  const store = createStore(storeName, 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: string, range?: ByteRange): Blob {
    const blob = requireValue(blobs.get(path), `The file ${path}`);
    return range ? blob.slice(range.offset, range.offset + range.length) : blob;
  }

  function listTree(path: string): string[] {
    return [...blobs.keys()].filter(key => key === path || key.startsWith(`${path}/`));
  }

  async function putBlobs(newEntries: [string, Blob][]): Promise<void> {
    newEntries.forEach(([path, blob]) => blobs.set(path, blob));
    await setMany(
      newEntries.filter(([path]) => !path.startsWith(`${CACHE_DIRECTORY}/`)),
      store,
    );
  }

  function write(path: string, ...parts: (string | Uint8Array | Blob)[]): Promise<void> {
    return putBlobs([[path, new Blob(parts as BlobPart[])]]);
  }

  async function remove(path: string): Promise<void> {
    const paths = listTree(path);
    paths.forEach(key => blobs.delete(key));
    await delMany(paths, store);
  }

  return {
    exists: async path => listTree(path).length > 0,
    getSize: async path => getBlob(path).size,
    listDirectory: async path => [
      ...new Set(listTree(path).map(key => key.slice(path.length + 1).replace(/\/.*/, ''))),
    ],
    readBytes: async (path, range) => new Uint8Array(await getBlob(path, range).arrayBuffer()),
    readBase64: async (path, range) =>
      Buffer.from(await getBlob(path, range).arrayBuffer()).toString('base64'),
    write,
    append: (path, content) => write(path, blobs.get(path) ?? '', content),
    overwrite: (path, offset, text) =>
      write(
        path,
        getBlob(path).slice(0, offset),
        text,
        getBlob(path).slice(offset + new Blob([text]).size),
      ),
    writeBase64: (path, base64) => write(path, Buffer.from(base64, 'base64')),
    // A directory exists for as long as it holds a file.
    makeDirectory: async () => {},
    async move(source, destination) {
      await putBlobs(
        listTree(source).map(key => [destination + key.slice(source.length), getBlob(key)]),
      );
      await remove(source);
    },
    copy: (source, destination) => write(destination, getBlob(source)),
    copyFromUri: async (uri, destination) =>
      write(destination, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    remove,
    async hashFile(path) {
      return Buffer.from(
        await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer()),
      ).toString('hex');
    },
    getUri(path) {
      const blob = blobs.get(path) ?? new Blob();
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
  };
}
