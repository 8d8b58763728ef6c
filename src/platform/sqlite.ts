export type SqlValue = string | number | boolean | ArrayBuffer | null;

/** The result shape of react-native-nitro-sqlite: unordered rows, and each column's index. */
export interface SqlResult {
  results: Record<string, SqlValue>[];
  metadata?: Record<string, {index: number}>;
}

export interface SqliteConnection {
  /** Runs one statement. Selected columns must have distinct names. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlResult>;
  /** Writes a consistent copy of the database to `path`, a path of the FileStore. */
  writeSnapshot(path: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the file at `path`, a path of the FileStore, and creates it when it does not exist. */
  open(path: string): Promise<SqliteConnection>;
}
