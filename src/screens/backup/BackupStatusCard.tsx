import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {QueryView} from '../../components/QueryView';
import {SkeletonRows} from '../../components/SkeletonRows';
import {useToday} from '../../context/PlatformContext';
import {describeBackupAge, useBackupStatus} from './useBackupStatus';

export function BackupStatusCard(): ReactNode {
  const today = useToday();
  return (
    <QueryView query={useBackupStatus()} placeholder={<SkeletonRows rowCount={2} />}>
      {status => (
        <Card style={styles.card}>
          <AppText variant="caption">Last backup</AppText>
          <AppText variant="title">{describeBackupAge(status, today)}</AppText>
          {status.hasNewChanges ? (
            <Chip
              tone="warning"
              icon="alert-outline"
              label={
                status.lastBackupDate ? 'Changed since then' : 'Your books are only on this phone'
              }
            />
          ) : (
            <Chip tone="success" icon="check" label="Everything is backed up" />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4},
});
