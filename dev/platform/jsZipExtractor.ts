import type JSZip from 'jszip';
import type {FileStore} from '../../src/platform/files';
import type {ZipExtractor} from '../../src/platform/zipExtractor';
import {loadJsZip} from '../../src/services/backup/loadJsZip';

/** Extracts in memory, where the phone streams. JSZip removes ".." from the names that it reads. */
export function createJsZipExtractor(files: FileStore): ZipExtractor {
  async function listEntries(archivePath: string): Promise<JSZip.JSZipObject[]> {
    const archive = await loadJsZip().loadAsync(await files.readBytes(archivePath), {
      checkCRC32: true,
    });
    return Object.values(archive.files).filter(entry => !entry.dir);
  }

  return {
    async getExtractedSize(archivePath) {
      let size = 0;
      for (const entry of await listEntries(archivePath)) {
        size += (await entry.async('uint8array')).length;
      }
      return size;
    },
    async extract(archivePath, outputDirectory) {
      for (const entry of await listEntries(archivePath)) {
        await files.write(`${outputDirectory}/${entry.name}`, await entry.async('uint8array'));
      }
    },
  };
}
