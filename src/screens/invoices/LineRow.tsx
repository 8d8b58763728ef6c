import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import {sizes} from '../../theme';
import type {DocumentLine} from '../../types/invoices';

/** One line of a document, with its whole description. */
export function LineRow({line}: {line: DocumentLine}): ReactNode {
  const {formatDecimalInput, formatMoney} = useFormatter();
  const price = `${formatDecimalInput(line.qty)} × ${formatMoney(line.unitPrice)}`;
  const taxName = line.taxName.replaceAll(' ', '\u00a0');
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color={line.description ? 'text' : 'secondary'}>
          {line.description || 'New item'}
        </AppText>
        <AppText variant="caption">{taxName ? `${price} · ${taxName}` : price}</AppText>
      </View>
      <MoneyText amount={line.lineNet} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 1},
});
