import type {UseQueryResult} from '@tanstack/react-query';
import {useBooksQuery} from '../../context/useBooksQuery';
import {BackupStatus, getBackupStatus} from '../../services/backup/backupStatus';
import {IsoDate, countDaysBetween} from '../../utils/dates';
import {formatCount} from '../../utils/text';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useBooksQuery(['backupStatus'], getBackupStatus);
}

/** Returns "Never", "Today", "Yesterday" or "3 days ago". */
export function describeBackupAge({lastBackupDate}: BackupStatus, today: IsoDate): string {
  if (lastBackupDate === null) {
    return 'Never';
  }
  const dayCount = Math.max(0, countDaysBetween(lastBackupDate, today));
  return ['Today', 'Yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
}
