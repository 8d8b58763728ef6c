import type {Session} from '../../database/database';
import {backupState} from '../../database/schema';
import {IsoDate, countDaysBetween, getLocalDate} from '../../utils/dates';

const REMINDER_AGE_DAYS = 30;

export interface BackupStatus {
  lastBackupDate: IsoDate | null;
  hasNewChanges: boolean;
  /** Whether a change older than 30 days is in no backup. */
  isReminderDue: boolean;
}

function convertToLocalDate(timestamp: string | null | undefined): IsoDate | null {
  return timestamp ? getLocalDate(new Date(timestamp)) : null;
}

export async function getBackupStatus({db, today}: Session): Promise<BackupStatus> {
  const state = await db.select().from(backupState).get();
  const firstChangeDate = convertToLocalDate(state?.firstChangeAt);
  return {
    lastBackupDate: convertToLocalDate(state?.lastBackupAt),
    hasNewChanges: firstChangeDate !== null,
    isReminderDue:
      firstChangeDate !== null && countDaysBetween(firstChangeDate, today) > REMINDER_AGE_DAYS,
  };
}

/** Records that the backup made at `lastBackupAt` contains the books as they are. */
export async function recordBackup({db, now}: Session, lastBackupAt = now): Promise<void> {
  const state = {lastBackupAt, firstChangeAt: null, recordedAt: now};
  await db
    .insert(backupState)
    .values({id: 1, ...state})
    .onConflictDoUpdate({target: backupState.id, set: state});
}
