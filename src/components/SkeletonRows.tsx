import {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, sizes} from '../theme';
import {RowCard} from './Card';

/** Grey rows in the shape of a list that is loading. */
export function SkeletonRows({rowCount = 5}: {rowCount?: number}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowCard>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.avatar} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: sizes.rowHeight,
    paddingHorizontal: sizes.cardPadding,
  },
  avatar: {width: 38, height: 38, borderRadius: 19, backgroundColor: colors.input},
  lines: {flex: 1, gap: 8},
  line: {height: 10, borderRadius: 5, backgroundColor: colors.input},
  title: {width: '60%'},
  subtitle: {width: '35%'},
}));
