import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MoneyText} from '../../components/MoneyText';
import {calculateTotals, groupLinesByTax} from '../../services/invoices/pricing';
import {sizes} from '../../theme';
import type {DocumentLine} from '../../types/invoices';

function TotalRow(props: {label: string; amount: number; isTotal?: boolean}): ReactNode {
  const textProps = props.isTotal
    ? ({variant: 'strong'} as const)
    : ({variant: 'body', color: 'secondary'} as const);
  return (
    <View accessible style={styles.row}>
      <AppText {...textProps} style={styles.label}>
        {props.label}
      </AppText>
      <MoneyText {...textProps} amount={props.amount} />
    </View>
  );
}

/** The subtotal, the tax of each code, and the total. */
export function TotalsTable({lines}: {lines: DocumentLine[]}): ReactNode {
  const {subtotal, total} = calculateTotals(lines);
  const taxGroups = groupLinesByTax(lines).filter(group => group.taxCodeId !== null);
  return (
    <View style={styles.table}>
      {taxGroups.length > 0 && <TotalRow label="Subtotal" amount={subtotal} />}
      {taxGroups.map(group => (
        <TotalRow key={group.taxCodeId} label={group.taxName} amount={group.tax} />
      ))}
      <TotalRow isTotal label="Total" amount={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: 6, padding: sizes.cardPadding},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
});
