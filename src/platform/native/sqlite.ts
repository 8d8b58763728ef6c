import {open} from 'react-native-nitro-sqlite';
import type {SqliteDriver} from '../sqlite';
import {DATA_DIRECTORY_NAME, getAbsolutePath} from './fileStore';

export const nativeSqlite: SqliteDriver = {
  async open(path) {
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
