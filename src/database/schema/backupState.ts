import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** One row that says how well these books are backed up. It is not part of a backup. */
export const backupState = sqliteTable('backup_state', {
  id: integer('id').primaryKey(),
  lastBackupAt: text('last_backup_at'),
  /** The time of the oldest change that no backup contains. */
  firstChangeAt: text('first_change_at'),
  /** The time of the write that last set `lastBackupAt`, which is not a change to the books. */
  recordedAt: text('recorded_at'),
});
