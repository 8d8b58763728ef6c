import {BOOKS_ROOT} from '../../database/booksDirectory';
import {PICKED_DIRECTORY} from '../../platform/documentPicker';
import {CACHE_DIRECTORY, FileStore} from '../../platform/files';

/** Holds the books that a restore builds, until they become the current ones. */
export const STAGING_DIRECTORY = `${BOOKS_ROOT}/staging`;
/** Holds the database snapshot and the parts of an export or a restore in progress. */
export const WORKING_DIRECTORY = 'working';
/** Holds the latest export of the books, which another app may still be reading. */
export const EXPORT_DIRECTORY = `${CACHE_DIRECTORY}/books-export`;
/** Holds the books between the step that deletes them and the removal of their files. */
export const DELETED_DIRECTORY = 'deleted';

/** Removes what earlier runs of the app left behind. A file that cannot be removed stays. */
export async function removeTemporaryFiles(files: FileStore): Promise<void> {
  const directories = [
    STAGING_DIRECTORY,
    WORKING_DIRECTORY,
    EXPORT_DIRECTORY,
    DELETED_DIRECTORY,
    PICKED_DIRECTORY,
  ];
  await Promise.allSettled(directories.map(directory => files.remove(directory)));
}
