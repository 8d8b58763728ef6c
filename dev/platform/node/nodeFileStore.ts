import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {ByteRange, FileStore} from '../../../src/platform/files';

/** Stores files below `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), {recursive: true});
    return resolvePath(path);
  }

  /** iOS refuses to move or copy onto an existing file. */
  async function prepareNewDestination(path: string): Promise<string> {
    if (existsSync(resolvePath(path))) {
      throw new Error(`destinationPath must not exist, received ${path}`);
    }
    return prepareDestination(path);
  }

  async function readBuffer(path: string, range?: ByteRange): Promise<Buffer> {
    if (!range) {
      return fs.readFile(resolvePath(path));
    }
    const file = await fs.open(resolvePath(path));
    try {
      const {buffer, bytesRead} = await file.read(
        Buffer.alloc(range.length),
        0,
        range.length,
        range.offset,
      );
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  return {
    exists: async path => existsSync(resolvePath(path)),
    getSize: async path => (await fs.stat(resolvePath(path))).size,
    listDirectory: async path =>
      existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [],
    readBytes: async (path, range) => new Uint8Array(await readBuffer(path, range)),
    readBase64: async (path, range) => (await readBuffer(path, range)).toString('base64'),
    write: async (path, content) => fs.writeFile(await prepareDestination(path), content),
    append: async (path, content) => fs.appendFile(await prepareDestination(path), content),
    async overwrite(path, offset, text) {
      const file = await fs.open(resolvePath(path), 'r+');
      await file.write(text, offset).finally(() => file.close());
    },
    writeBase64: async (path, base64) =>
      fs.writeFile(await prepareDestination(path), base64, 'base64'),
    async makeDirectory(path) {
      await fs.mkdir(resolvePath(path), {recursive: true});
    },
    move: async (source, destination) =>
      fs.rename(resolvePath(source), await prepareNewDestination(destination)),
    copy: async (source, destination) =>
      fs.copyFile(resolvePath(source), await prepareNewDestination(destination)),
    copyFromUri: async (uri, destination) =>
      fs.copyFile(fileURLToPath(uri), await prepareNewDestination(destination)),
    remove: path => fs.rm(resolvePath(path), {recursive: true, force: true}),
    async hashFile(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(path)), hash);
      return hash.digest('hex');
    },
    getUri: path => pathToFileURL(resolvePath(path)).href,
  };
}
