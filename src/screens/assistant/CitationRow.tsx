import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/BusinessContext';
import type {Figure} from '../../services/assistant/answer';
import {formatFigureDetail, formatFigureValue} from '../../services/assistant/formatAnswer';
import {createThemedStyles, sizes} from '../../theme';
import {PALETTE} from '../../utils/palette';

interface CitationRowProps {
  figure: Figure;
  /** The length of a bar under the row, 0 to 1. */
  share?: number;
  onPress: () => void;
}

export function CitationRow({figure, share, onPress}: CitationRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const detail = formatFigureDetail(figure, formatter);
  const value = formatFigureValue(figure, formatter);
  return (
    <Touchable
      aria-label={`${figure.label}, ${detail}, ${value}`}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="section" numberOfLines={2} style={styles.label}>
            {figure.label}
          </AppText>
          <AppText variant="section" style={styles.value}>
            {value}
          </AppText>
        </View>
        <AppText variant="caption">{detail}</AppText>
        {share !== undefined && (
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${100 * Math.max(0, share)}%`}]} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingVertical: 5,
  },
  content: {flex: 1},
  line: {flexDirection: 'row', gap: 12},
  label: {flex: 1, fontWeight: '500'},
  value: {fontVariant: ['tabular-nums']},
  track: {height: 4, marginTop: 4, borderRadius: 2, backgroundColor: colors.input},
  bar: {height: 4, borderRadius: 2, backgroundColor: PALETTE.blue},
}));
