import type {FileStore} from '../../platform/files';
import {sumBy} from '../../utils/collections';
import {ProgressOptions, reportProgress} from '../../utils/progress';
import {loadJsZip} from './loadJsZip';

const CHUNK_SIZE = 512 * 1024;
/** JSZip cannot write ZIP64. The size leaves room for the entries' headers below 4 GiB. */
const MAX_CONTENT_SIZE = 4_250_000_000;
const MAX_ENTRY_COUNT = 65_535;

export interface ZipEntry {
  name: string;
  /** The FileStore path of its content. */
  path: string;
}

export class ZipTooLargeError extends Error {
  constructor(entryCount: number, contentSize: number) {
    super(`A ZIP cannot hold entryCount ${entryCount} with contentSize ${contentSize}`);
  }
}

/** Returns the part of a Node.js stream that JSZip reads. `produce` starts when JSZip reaches it. */
function createLazyStream(
  produce: (emit: (chunk: Uint8Array) => void) => Promise<void>,
): NodeJS.ReadableStream {
  const listeners: Record<string, (value?: unknown) => void> = {};
  let isStarted = false;
  const stream = {
    on(event: string, listener: (value?: unknown) => void) {
      listeners[event] = listener;
      return stream;
    },
    pause() {},
    resume() {
      if (!isStarted) {
        isStarted = true;
        produce(chunk => listeners.data?.(chunk)).then(listeners.end, listeners.error);
      }
    },
  };
  return stream as unknown as NodeJS.ReadableStream;
}

/** Writes an uncompressed archive while holding only one entry in memory. */
export async function writeZip(
  files: FileStore,
  entries: ZipEntry[],
  path: string,
  options: ProgressOptions,
): Promise<void> {
  const sizes = await Promise.all(entries.map(entry => files.getSize(entry.path)));
  const contentSize = sumBy(sizes, size => size);
  if (entries.length > MAX_ENTRY_COUNT || contentSize > MAX_CONTENT_SIZE) {
    throw new ZipTooLargeError(entries.length, contentSize);
  }

  const pendingOutput: Uint8Array[] = [];
  async function flushOutput(): Promise<void> {
    for (const chunk of pendingOutput.splice(0)) {
      await files.append(path, chunk);
    }
  }

  let readSize = 0;
  const JSZip = loadJsZip();
  const zip = new JSZip();
  entries.forEach((entry, index) => {
    const stream = createLazyStream(async emit => {
      // The previous entry is written before this one is read, which bounds the memory.
      await flushOutput();
      for (let offset = 0; offset < (sizes[index] ?? 0); offset += CHUNK_SIZE) {
        const chunk = await files.readBytes(entry.path, {offset, length: CHUNK_SIZE});
        emit(chunk);
        readSize += chunk.length;
        await reportProgress(options, readSize / contentSize);
      }
    });
    zip.file(entry.name, stream, {binary: true, createFolders: false});
  });

  await files.write(path, '');
  await new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({type: 'uint8array', compression: 'STORE'})
      .on('data', chunk => pendingOutput.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await flushOutput();
}
