export interface ZipExtractor {
  /** Returns the total size in bytes that the archive's entries declare. */
  getExtractedSize(archivePath: string): Promise<number>;
  /** Extracts an archive between two FileStore paths. No entry is written outside the directory. */
  extract(archivePath: string, outputDirectory: string): Promise<void>;
}
