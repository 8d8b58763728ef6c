import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {IconAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {useToday} from '../../context/PlatformContext';
import {PALETTE} from '../../utils/palette';
import {describeBackupAge, useBackupStatus} from './useBackupStatus';

export function ExportAndBackupRow(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const {data: status} = useBackupStatus();
  return (
    <ListRow
      title="Export and backup"
      leading={<IconAvatar icon="archive-arrow-down-outline" color={PALETTE.green} />}
      trailing={status && describeBackupAge(status, today)}
      hasChevron
      onPress={() => navigation.navigate('ExportAndBackup')}
    />
  );
}

export function DeleteAllDataRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Delete all data"
      titleColor="error"
      leading={<IconAvatar icon="trash-can-outline" color={PALETTE.pink} />}
      hasChevron
      onPress={() => navigation.navigate('DeleteAllData')}
    />
  );
}
