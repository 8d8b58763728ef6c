import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {useStageState} from './aiQueries';

/** Shows the progress of the background categorisation, and nothing while it is idle. */
export function ModelProgress(): ReactNode {
  const {localAi, remoteAi} = useStageState().progress;
  const progress = localAi ?? remoteAi;
  if (!progress) {
    return null;
  }
  const {completedCount, totalCount} = progress;
  const title = localAi ? 'Finding categories' : 'Asking remote AI';
  return (
    <Card style={styles.card}>
      <IconAvatar icon={localAi ? 'creation-outline' : 'cloud-outline'} color={PALETTE.blue} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">
            {completedCount.toLocaleString('en')} of {formatCount(totalCount, 'payee')}
          </AppText>
        </View>
        <ProgressBar label={title} fraction={completedCount / totalCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  content: {flex: 1, gap: 8},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
