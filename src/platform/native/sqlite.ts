import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import type {SqliteDriver} from '../sqlite';
import {DATA_DIRECTORY_NAME, getAbsolutePath} from './fileStore';

const openedPaths = new Set<string>();

/** A native connection outlives a reload of the JavaScript, and would make `open` throw. */
function closeStaleConnection(path: string): void {
  if (!openedPaths.has(path)) {
    openedPaths.add(path);
    try {
      NitroSQLite.native.close(path);
    } catch {
      // No connection has this name.
    }
  }
}

export const nativeSqlite: SqliteDriver = {
  async open(path) {
    closeStaleConnection(path);
    // The library identifies a connection by its name alone, so the name is the whole path.
    const connection = open({name: path, location: DATA_DIRECTORY_NAME});
    return {
      async execute(statement, parameters) {
        const {results, metadata} = await connection.executeAsync(statement, parameters);
        return {results, metadata};
      },
      async writeSnapshot(snapshotPath) {
        await connection.executeAsync('VACUUM INTO ?', [getAbsolutePath(snapshotPath)]);
      },
      close: async () => connection.close(),
    };
  },
};
