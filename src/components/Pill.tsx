import {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, sizes} from '../theme';
import {AppText} from './AppText';
import {Icon, IconName} from './Icon';
import {Touchable} from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows an arrow, for a pill that opens a list of choices. */
  hasMenu?: boolean;
}

/** A filter or a choice. It is 36 points high inside a 48-point target. */
export function Pill({label, onPress, isSelected, icon, hasMenu}: PillProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'accent';
  return (
    <Touchable
      accessibilityState={{selected: isSelected}}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="section" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="menu-down" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

/** Pills on one line, which scrolls sideways to the edges of the screen. */
export function PillScroller({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {children}
    </ScrollView>
  );
}

/** Pills that wrap onto further lines. */
export function PillGroup({
  isCentred,
  children,
}: PropsWithChildren<{isCentred?: boolean}>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.group, isCentred && styles.centred]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center', flexShrink: 1},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1, fontWeight: '500'},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -6},
  scrollerContent: {gap: 8, paddingHorizontal: sizes.screenMargin},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  centred: {justifyContent: 'center'},
}));
