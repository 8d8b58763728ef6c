import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useFormatter} from '../../context/BusinessContext';
import type {BooksSummary} from '../../services/backup/booksSummary';
import {sizes} from '../../theme';

interface BooksComparisonProps {
  columns: {title: string; summary: BooksSummary}[];
}

/** The contents of one or two sets of books, side by side. */
export function BooksComparison({columns}: BooksComparisonProps): ReactNode {
  const {formatDate} = useFormatter();
  // Large text leaves no room for a label beside two values, so the label takes a line of its own.
  const labelStyle = useIsLargeText() ? styles.stackedLabel : styles.cell;
  const rows: [string, (summary: BooksSummary) => string][] = [
    ['Business', summary => summary.businessName],
    ['Transactions', summary => summary.transactionCount.toLocaleString('en')],
    [
      'Latest',
      ({lastTransactionDate}) => (lastTransactionDate ? formatDate(lastTransactionDate) : 'None'),
    ],
    ['Invoices', summary => summary.invoiceCount.toLocaleString('en')],
    ['Receipts', summary => summary.receiptCount.toLocaleString('en')],
  ];
  return (
    <RowCard>
      <View style={styles.row}>
        <View style={labelStyle} />
        {columns.map(({title}) => (
          <AppText key={title} variant="section" color="accent" align="right" style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      {rows.map(([label, getValue]) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption" style={labelStyle}>
            {label}
          </AppText>
          {columns.map(({title, summary}) => (
            <AppText
              key={title}
              variant="section"
              align="right"
              numberOfLines={3}
              style={styles.cell}>
              {getValue(summary)}
            </AppText>
          ))}
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 8,
  },
  cell: {flex: 1},
  stackedLabel: {width: '100%'},
});
