import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Chip} from './Chip';

interface SectionHeaderProps {
  title: string;
  /** Shown as a badge after the title. */
  count?: number;
  /** A total or a TextButton at the end of the line. */
  trailing?: ReactNode;
}

/** The heading above a card. Put both in one View where the parent has a gap. */
export function SectionHeader({title, count, trailing}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && <Chip label={count.toLocaleString('en')} />}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 36, paddingHorizontal: 4},
  title: {flexShrink: 1},
  // The negative margin lets a 48-point button overlap the gaps, so that all headers are as high.
  trailing: {flexGrow: 1, alignItems: 'flex-end', marginVertical: -6},
});
