import {Children, PropsWithChildren, ReactNode, isValidElement} from 'react';
import {StyleProp, View, ViewStyle} from 'react-native';
import {createThemedStyles, sizes} from '../theme';

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A padded card. */
export function Card({style, children}: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a divider between each two. */
export function RowCard({style, children}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualised list, where the rows have no common parent. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const SHADOW = '0 1px 2px rgba(0, 0, 0, 0.08)';

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: sizes.radius,
    boxShadow: SHADOW,
    overflow: 'hidden',
  },
  padded: {padding: sizes.cardPadding},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  segment: {backgroundColor: colors.card, overflow: 'hidden'},
  first: {borderTopLeftRadius: sizes.radius, borderTopRightRadius: sizes.radius},
  last: {
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
    boxShadow: SHADOW,
  },
}));
