import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {MoneyText} from '../../components/MoneyText';
import {Toggle} from '../../components/Toggle';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {describeRejection} from '../../services/imports/describeRejection';
import type {PreviewRow} from '../../services/imports/preview';
import type {RejectedRow, RejectionReason} from '../../services/imports/statement';
import {sizes} from '../../theme/tokens';
import {formatPayee} from '../transactions/wording';
import {describeCategory, describeFlag, describeLink} from './describeRow';

interface PreviewListRowProps {
  row: PreviewRow;
  isIncluded: boolean;
  acceptedLink: PreviewRow['link'];
  onToggle: (isIncluded: boolean) => void;
  onPress: () => void;
}

/** Lines that are left out although nothing is wrong with them. */
const HARMLESS_REASONS: RejectionReason[] = [
  'balanceLine',
  'notTransaction',
  'pending',
  'cancelled',
  'zeroAmount',
];

export function PreviewListRow({
  row,
  isIncluded,
  acceptedLink,
  onToggle,
  onPress,
}: PreviewListRowProps): ReactNode {
  const formatter = useFormatter();
  const reference = useReferenceData();
  const isLargeText = useIsLargeText();
  const {date, amount} = row.source;
  const displayPayee = formatPayee(row.names.displayPayee);
  const dateText = formatter.formatDate(
    date,
    useToday().slice(0, 4) === date.slice(0, 4) ? 'short' : 'medium',
  );
  const flag = describeFlag(row, formatter);
  const outcome = acceptedLink
    ? describeLink(row, acceptedLink, reference)
    : describeCategory(row, reference);
  return (
    <View style={styles.row}>
      <Toggle
        label={`Include ${displayPayee}, ${dateText}`}
        value={isIncluded}
        isDisabled={row.isLocked}
        onChange={onToggle}
      />
      <Touchable onPress={() => onPress()} style={styles.content}>
        <View style={isLargeText ? styles.stack : styles.line}>
          <View style={!isLargeText && styles.text}>
            <AppText variant="label" color={isIncluded ? 'text' : 'secondary'} numberOfLines={2}>
              {displayPayee}
            </AppText>
            {(isIncluded || !flag) && (
              <AppText variant="caption" numberOfLines={2}>
                {outcome ? `${dateText} · ${outcome}` : dateText}
              </AppText>
            )}
          </View>
          <MoneyText isSigned amount={amount} {...(!isIncluded && {color: 'secondary'})} />
        </View>
        {flag && <Chip label={flag.label} tone={flag.tone} />}
      </Touchable>
    </View>
  );
}

export function RejectedListRow({row}: {row: RejectedRow}): ReactNode {
  const isHarmless = HARMLESS_REASONS.includes(row.reason);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={isHarmless ? 'minus-circle-outline' : 'alert-circle-outline'}
          color={isHarmless ? 'secondary' : 'error'}
        />
      </View>
      <View style={styles.content}>
        <AppText variant="label">Line {row.lineNumber} left out</AppText>
        <AppText variant="caption">{describeRejection(row)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12},
  icon: {width: sizes.touchTarget, alignItems: 'center'},
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.rowHeight,
    paddingVertical: 10,
    paddingRight: sizes.cardPadding,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  stack: {alignItems: 'flex-start'},
  text: {flex: 1, gap: 1},
});
