import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {Notice} from '../../components/Notice';
import {useBackupStatus} from './useBackupStatus';

/** Shown when a change older than 30 days is in no backup. */
export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const {data: status} = useBackupStatus();
  return status?.isReminderDue ? (
    <Notice
      tone="warning"
      icon="archive-alert-outline"
      text="Over a month of your work is only on this phone."
      action={{title: 'Back up', onPress: () => navigation.navigate('ExportAndBackup')}}
    />
  ) : null;
}
