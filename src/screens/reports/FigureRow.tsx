import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import type {IconName} from '../../components/Icon';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import type {ReportRow} from '../../services/reports/report';
import {createThemedStyles, sizes} from '../../theme';
import {PALETTE} from '../../utils/palette';

interface FigureRowProps {
  row: ReportRow;
  isTotal: boolean;
  /** The share that fills the whole bar. */
  largestShare: number;
  onPress?: () => void;
}

function formatShare(share: number): string {
  return share > 0 && share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;
}

/** A row of a section that has one column. */
export function FigureRow({row, isTotal, largestShare, onPress}: FigureRowProps): ReactNode {
  const styles = useStyles();
  const {label, detail, icon, color = PALETTE.grey, share, figures} = row;
  const barPercent = share ? 100 * Math.min(1, share / largestShare) : 0;
  return (
    <Touchable feedback="highlight" disabled={!onPress} onPress={onPress} style={styles.row}>
      {icon !== undefined && <IconAvatar icon={icon as IconName} color={color} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant={isTotal ? 'strong' : 'label'} numberOfLines={3}>
            {label}
          </AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
          {share !== undefined && (
            <View style={styles.track}>
              <View style={[styles.fill, {width: `${barPercent}%`, backgroundColor: color}]} />
            </View>
          )}
        </View>
        <View style={[styles.amounts, share !== undefined && styles.alignedAmounts]}>
          <MoneyText
            variant={isTotal || share !== undefined ? 'strong' : 'label'}
            amount={figures[0]?.amount ?? 0}
          />
          {share !== undefined && <AppText variant="caption">{formatShare(share)}</AppText>}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  // The amount moves below the label when large text leaves no room beside it.
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12},
  line: {flexGrow: 1, flexBasis: 76},
  track: {
    height: 6,
    marginTop: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  fill: {height: 6, borderRadius: 3},
  amounts: {marginLeft: 'auto', alignItems: 'flex-end'},
  alignedAmounts: {minWidth: 88},
}));
